import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createStylesHook, radii } from '../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MIN_CAPTIONED_HEIGHT = 60;

interface ThumbnailProps {
  /** A FileStore path, or null for a record without a photo. */
  path: string | null | undefined;
  width: number;
  height: number;
  placeholder?: ReactNode;
}

export function Thumbnail({ path, width, height, placeholder }: ThumbnailProps) {
  const styles = useStyles();
  const { files } = useServices();
  // Holds the path rather than a flag, because lists recycle this component between rows.
  const [failedPath, setFailedPath] = useState<string>();

  function renderContent() {
    if (!path) return placeholder;
    if (path === failedPath) {
      return (
        <View accessible role="img" aria-label="Photo is missing" style={styles.missing}>
          <Icon name="image-off-outline" size={20} color="textSecondary" />
          {height >= MIN_CAPTIONED_HEIGHT && (
            <AppText variant="badge" color="textSecondary" allowFontScaling={false}>
              Missing
            </AppText>
          )}
        </View>
      );
    }
    return (
      <Image
        source={{ uri: files.resolveUri(path) }}
        recyclingKey={path}
        cachePolicy="memory"
        contentFit="cover"
        accessibilityLabel=""
        onError={() => setFailedPath(path)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return <View style={[styles.frame, { width, height }]}>{renderContent()}</View>;
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  missing: { alignItems: 'center' },
}));
