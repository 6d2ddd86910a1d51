import { calculateEditedSize } from '@yardbook/core/photos/editGeometry';
import type { ImageSize } from '@yardbook/core/photos/imageProcessor';
import type { PhotoEdit } from '@yardbook/core/photos/schema';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook } from '../../theme';
import { Fill } from '../../ui/Stack';
import { useMeasuredSize } from './useMeasuredSize';

const GRID_LINE_OFFSETS = ['33.33%', '66.67%'] as const;

interface EditPreviewProps {
  originalPath: string;
  edit: PhotoEdit;
  onError: () => void;
}

/** Shows the original through a frame with the geometry that `editPhoto` renders. */
export function EditPreview({ originalPath, edit, onError }: EditPreviewProps) {
  const styles = useStyles();
  const { files } = useServices();
  const { size: availableSize, onLayout } = useMeasuredSize();
  const [loadedSize, setLoadedSize] = useState<ImageSize>();
  const originalSize = loadedSize ?? availableSize;
  const editedSize = calculateEditedSize(originalSize, edit);
  const frameSize = fitContainer(editedSize.width / editedSize.height, availableSize);
  const pointsPerPixel = frameSize.width / editedSize.width;
  // Only the transform follows the edit, because resizing an image view reloads its image.
  const imageSize = fitContainer(originalSize.width / originalSize.height, availableSize);
  const transform = [
    { rotate: `${edit.rotation + edit.straightenDeg}deg` },
    { scale: (originalSize.width * pointsPerPixel) / imageSize.width },
  ];

  return (
    <Fill onLayout={onLayout}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <View
          accessible
          role="img"
          aria-label="Preview"
          style={[styles.centered, styles.frame, frameSize, !loadedSize && styles.hidden]}
        >
          <View style={[imageSize, { transform }]}>
            <Image
              source={{ uri: files.resolveUri(originalPath) }}
              accessibilityLabel=""
              contentFit="contain"
              cachePolicy="none"
              // A downscaled image would report its reduced size on load.
              allowDownscaling={false}
              onLoad={({ source: { width, height } }) => setLoadedSize({ width, height })}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </View>
          {GRID_LINE_OFFSETS.map((left) => (
            <View key={left} style={[styles.gridLine, styles.verticalLine, { left }]} />
          ))}
          {GRID_LINE_OFFSETS.map((top) => (
            <View key={top} style={[styles.gridLine, styles.horizontalLine, { top }]} />
          ))}
        </View>
      </View>
    </Fill>
  );
}

const useStyles = createStylesHook((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden' },
  hidden: { opacity: 0 },
  gridLine: { position: 'absolute', opacity: 0.5, backgroundColor: colors.onPrimary },
  verticalLine: { top: 0, bottom: 0, width: 1 },
  horizontalLine: { left: 0, right: 0, height: 1 },
}));
