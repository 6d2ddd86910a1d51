import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { PhotoGrid } from './photos/PhotoGrid';
import { useFormPhotos, type PhotoValues } from './photos/useEditorPhotos';
import { usePhotoPicker } from './photos/usePhotoPicker';

interface SourceButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function SourceButton({ icon, label, onPress }: SourceButtonProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.sourceButton}>
      <Icon name={icon} size={26} />
      <AppText variant="control" style={styles.sourceLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

function getHint(photoCount: number): string {
  if (photoCount === 0) return 'No photos yet. The first one becomes the cover.';
  if (photoCount === 1) return 'Tap the photo to view, turn or delete it.';
  return 'Tap to view, turn or delete. Hold and drag to reorder.';
}

/** Edits `photos` in the enclosing FormProvider. The editor must also call useEditorPhotos. */
export function PhotoField() {
  const styles = useStyles();
  const navigation = useNavigation();
  const editorKey = useRoute().key;
  const { photos, updatePhotos } = useFormPhotos(useFormContext<PhotoValues>());
  const pickPhotos = usePhotoPicker((addedPhotos) =>
    updatePhotos((currentPhotos) => [...currentPhotos, ...addedPhotos]),
  );

  return (
    <Column gap="sm">
      <SectionHeader title={photos.length > 0 ? `Photos · ${photos.length}` : 'Photos'} />
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onOpen={(photoId) => navigation.navigate('PhotoViewer', { editorKey, photoId })}
          onReorder={(reorderedPhotos) => updatePhotos(() => reorderedPhotos)}
        />
      )}
      <View style={styles.sources}>
        <SourceButton
          icon="camera-outline"
          label="Take photo"
          onPress={() => void pickPhotos('camera')}
        />
        <SourceButton
          icon="image-multiple-outline"
          label="Choose photos"
          onPress={() => void pickPhotos('library')}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {getHint(photos.length)}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  sources: { flexDirection: 'row', gap: spacing.sm },
  sourceButton: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  sourceLabel: { textAlign: 'center' },
}));
