import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { createStylesHook, radii, spacing } from '../../theme';
import { Touchable } from '../../ui/Touchable';

const THUMBNAIL_SIZE = 48;
const TILE_SIZE = 56;

interface ThumbnailStripProps {
  photos: PhotoDraft[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Shows the position among the photos, and is the alternative to swiping. */
export function ThumbnailStrip({ photos, index, onIndexChange }: ThumbnailStripProps) {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);
  const centeredOffset = Math.max(0, spacing.md + (index + 0.5) * TILE_SIZE - windowWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: centeredOffset });
  }, [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, photoIndex) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={`Show photo ${photoIndex + 1}`}
          aria-checked={photoIndex === index}
          onPress={() => onIndexChange(photoIndex)}
          style={[styles.tile, photoIndex === index && styles.selectedTile]}
        >
          <Thumbnail path={photo.thumbnailUri} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedTile: { borderColor: colors.textPrimary },
}));
