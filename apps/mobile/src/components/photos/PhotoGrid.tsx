import { movePhoto } from '@yardbook/core/photos/draftPhotos';
import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { useContentPadding } from '../../ui/ContentColumn';
import { Touchable } from '../../ui/Touchable';
import { createAccessibilityActionProps } from '../accessibilityActions';
import { Thumbnail } from '../Thumbnail';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 150;
const TILE_ASPECT_RATIO = 4 / 3;
const TILE_GAP = spacing.sm;

function useGridLayout() {
  const { left, right } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();
  const gridWidth = useWindowDimensions().width - left - right - 2 * paddingHorizontal;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_TILE_WIDTH));
  return { columnCount, tileWidth: (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount };
}

interface PhotoGridProps {
  photos: PhotoDraft[];
  onOpen: (photoId: string) => void;
  onReorder: (photos: PhotoDraft[]) => void;
}

/**
 * Thumbnails that reorder by dragging, or through accessibility actions. Uses Sortable because
 * ReorderableList, which is faster and serves the lists, has only one column.
 */
export function PhotoGrid({ photos, onOpen, onReorder }: PhotoGridProps) {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const { columnCount, tileWidth } = useGridLayout();

  function renderTile({ item: photo, index }: { item: PhotoDraft; index: number }) {
    const moveActions = [
      { label: 'Move earlier', targetIndex: index - 1 },
      { label: 'Move later', targetIndex: index + 1 },
    ]
      .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < photos.length)
      .map(({ label, targetIndex }) => ({
        label,
        onPress: () => onReorder(movePhoto(photos, photo.id, targetIndex)),
      }));
    return (
      <Touchable
        aria-label={`Photo ${index + 1} of ${photos.length}${index === 0 ? ', cover' : ''}`}
        onPress={() => onOpen(photo.id)}
        {...createAccessibilityActionProps(moveActions)}
      >
        <Thumbnail
          path={photo.thumbnailUri}
          width={tileWidth}
          height={tileWidth / TILE_ASPECT_RATIO}
        />
        {index === 0 && (
          <View style={styles.coverBadge}>
            <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
              Cover
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <Sortable.Grid
      data={photos}
      keyExtractor={(photo) => photo.id}
      renderItem={renderTile}
      columns={columnCount}
      columnGap={TILE_GAP}
      rowGap={TILE_GAP}
      sortEnabled={photos.length > 1}
      onDragStart={() => playHaptic('selection')}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  coverBadge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.featureSurface,
  },
}));
