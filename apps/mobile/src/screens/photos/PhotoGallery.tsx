import type { ImageSize } from '@yardbook/core/photos/imageProcessor';
import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { Fill } from '../../ui/Stack';
import { MissingPhoto } from './MissingPhoto';
import { useMeasuredSize } from './useMeasuredSize';

/** The current photo and its two neighbors; each decoded photo takes up to 26 MB. */
const MOUNTED_PHOTO_COUNT = 3;

interface GalleryImageProps {
  path: string;
  label: string;
  maxSize: ImageSize;
}

function GalleryImage({ path, label, maxSize }: GalleryImageProps) {
  const { files } = useServices();
  const [aspectRatio, setAspectRatio] = useState(maxSize.width / maxSize.height);
  const [isMissing, setIsMissing] = useState(false);
  if (isMissing)
    return <MissingPhoto message="Its file can’t be read. You can delete it under the ⋯ button." />;
  return (
    <Image
      source={{ uri: files.resolveUri(path) }}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      // Keeps the detail for zooming.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setIsMissing(true)}
      // The gallery limits panning to the view, so the view is exactly as large as the picture.
      style={fitContainer(aspectRatio, maxSize)}
    />
  );
}

interface PhotoGalleryProps {
  photos: PhotoDraft[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages through photos by swiping, and zooms by pinching or a double tap. */
export function PhotoGallery({ photos, index, onIndexChange }: PhotoGalleryProps) {
  const { size, onLayout } = useMeasuredSize();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);

  useEffect(() => {
    // After a swipe the gallery is already there, and setIndex would interrupt the next gesture.
    if (index !== galleryIndex.current) galleryRef.current?.setIndex(index);
  }, [index]);

  return (
    <Fill onLayout={onLayout}>
      <Gallery
        // The gallery tracks positions, so it restarts when a photo is edited, moved or deleted.
        key={photos.map(({ fileUri }) => fileUri).join()}
        ref={galleryRef}
        data={photos}
        keyExtractor={({ id }) => id}
        initialIndex={index}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={spacing.lg}
        onIndexChange={(newIndex) => {
          galleryIndex.current = newIndex;
          onIndexChange(newIndex);
        }}
        renderItem={({ fileUri }, itemIndex) => (
          <GalleryImage path={fileUri} label={`Photo ${itemIndex + 1}`} maxSize={size} />
        )}
      />
    </Fill>
  );
}
