import { useNavigation } from '@react-navigation/native';
import { movePhoto } from '@yardbook/core/photos/draftPhotos';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useParentEditorPhotos } from '../../components/photos/useEditorPhotos';
import type { RouteProps } from '../../navigation/screenMap';
import { useServices } from '../../services/ServicesContext';
import type { SheetAction } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Row } from '../../ui/Stack';
import { DarkScreen } from './DarkScreen';
import { PhotoGallery } from './PhotoGallery';
import type { PhotoParams } from './routes';
import { ThumbnailStrip } from './ThumbnailStrip';

export function PhotoViewerScreen({ route }: RouteProps<PhotoParams>) {
  const { editorKey } = route.params;
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { playHaptic } = useServices();
  const { photos, updatePhotos } = useParentEditorPhotos(editorKey);
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = photos.findIndex(({ id }) => id === photoId);

  // The last photo was deleted, and the screen is closing.
  if (index === -1) return <DarkScreen title="Photo">{null}</DarkScreen>;

  const title = `Photo ${index + 1} of ${photos.length}`;
  const selectIndex = (newIndex: number) => setPhotoId(photos[newIndex]?.id ?? photoId);

  function moveToIndex(targetIndex: number) {
    playHaptic('selection');
    updatePhotos((currentPhotos) => movePhoto(currentPhotos, photoId, targetIndex));
  }

  function deletePhoto() {
    const nextPhoto = photos[index + 1] ?? photos[index - 1];
    if (nextPhoto) setPhotoId(nextPhoto.id);
    else navigation.goBack();
    updatePhotos((currentPhotos) => currentPhotos.filter(({ id }) => id !== photoId));
  }

  function confirmDelete() {
    showDialog({
      title: 'Delete this photo?',
      message: 'It is removed for good when you save the record.',
      confirm: { label: 'Delete', isDestructive: true, onPress: deletePhoto },
    });
  }

  const actions: SheetAction[] = [];
  if (index > 0)
    actions.push({
      label: 'Move earlier',
      icon: 'arrow-left',
      onPress: () => moveToIndex(index - 1),
    });
  if (index < photos.length - 1)
    actions.push({
      label: 'Move later',
      icon: 'arrow-right',
      onPress: () => moveToIndex(index + 1),
    });
  actions.push({
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDelete,
  });

  return (
    <DarkScreen title={title} actions={<OverflowMenu title={title} actions={actions} />}>
      <PhotoGallery photos={photos} index={index} onIndexChange={selectIndex} />
      {photos.length > 1 && (
        <ThumbnailStrip photos={photos} index={index} onIndexChange={selectIndex} />
      )}
      <ScreenFooter>
        <Row>
          <Button
            label={index === 0 ? 'Cover' : 'Make cover'}
            icon={index === 0 ? 'check' : undefined}
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => moveToIndex(0)}
            style={styles.button}
          />
          <Button
            label="Edit"
            icon="crop-rotate"
            onPress={() => navigation.navigate('PhotoEditor', { editorKey, photoId })}
            style={styles.button}
          />
        </Row>
      </ScreenFooter>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' } });
