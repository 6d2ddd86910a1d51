import { addQuarterTurn, IDENTITY_EDIT, isSameEdit } from '@yardbook/core/photos/editGeometry';
import { editPhoto } from '@yardbook/core/photos/editPhoto';
import { getOriginalPath } from '@yardbook/core/photos/photoPaths';
import { photoEditSchema, type PhotoDraft, type PhotoEdit } from '@yardbook/core/photos/schema';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useParentEditorPhotos } from '../../components/photos/useEditorPhotos';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { spacing } from '../../theme';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { RoundButton } from '../../ui/RoundButton';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Fill, Row } from '../../ui/Stack';
import { useShowToast } from '../../ui/Toast';
import { DarkScreen } from './DarkScreen';
import { EditPreview } from './EditPreview';
import { MissingPhoto } from './MissingPhoto';
import type { PhotoParams } from './routes';
import { StraightenSlider } from './StraightenSlider';

const TITLE = 'Edit photo';

interface PhotoEditorProps {
  photo: PhotoDraft;
  onEdited: (editedPhoto: PhotoDraft) => void;
}

function PhotoEditor({ photo, onEdited }: PhotoEditorProps) {
  const showToast = useShowToast();
  const [isMissing, setIsMissing] = useState(false);
  const { form, hasChanges, isSaving, submitForm, leaveEditor } = useRecordEditor({
    schema: photoEditSchema,
    initialValues: photoEditSchema.parse(photo),
    saveValues: (context, values) => editPhoto(context, photo, values),
  });
  const [rotation, straightenDeg] = useWatch({
    control: form.control,
    name: ['rotation', 'straightenDeg'],
  });
  const edit = { rotation, straightenDeg };

  function setEdit(newEdit: PhotoEdit) {
    // The file being written must match the preview.
    if (!isSaving) form.reset(newEdit, { keepDefaultValues: true });
  }

  function closeAfterSave(_edit: PhotoEdit, editedPhoto: PhotoDraft) {
    onEdited(editedPhoto);
    showToast('Photo changed. Save the record to keep it.');
    leaveEditor();
  }

  if (isMissing) {
    return (
      <DarkScreen title={TITLE}>
        <Fill style={styles.missing}>
          <MissingPhoto message="Its original file can’t be read, so it can’t be edited." />
          <Button
            label="Go back"
            variant="secondary"
            onPress={() => leaveEditor()}
            style={styles.backButton}
          />
        </Fill>
      </DarkScreen>
    );
  }

  return (
    <DarkScreen title={TITLE}>
      <EditPreview
        originalPath={getOriginalPath(photo)}
        edit={edit}
        onError={() => setIsMissing(true)}
      />
      <ContentColumn style={styles.controls}>
        <StraightenSlider
          degrees={straightenDeg}
          onChange={(degrees) => setEdit({ rotation, straightenDeg: degrees })}
        />
        <Row gap="xl" style={styles.turnButtons}>
          <RoundButton
            icon="rotate-left"
            label="Rotate left"
            onPress={() => setEdit(addQuarterTurn(edit, 'left'))}
          />
          <Button
            label="Reset"
            variant="link"
            isDisabled={isSameEdit(edit, IDENTITY_EDIT)}
            onPress={() => setEdit(IDENTITY_EDIT)}
          />
          <RoundButton
            icon="rotate-right"
            label="Rotate right"
            onPress={() => setEdit(addQuarterTurn(edit, 'right'))}
          />
        </Row>
      </ContentColumn>
      <ScreenFooter>
        <Row gap="md">
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => leaveEditor()}
            style={styles.button}
          />
          <Button
            label="Save"
            isBusy={isSaving}
            onPress={() => (hasChanges ? submitForm(closeAfterSave) : leaveEditor())}
            style={styles.button}
          />
        </Row>
      </ScreenFooter>
    </DarkScreen>
  );
}

export function PhotoEditorScreen({ route }: RouteProps<PhotoParams>) {
  const { editorKey, photoId } = route.params;
  const { photos, updatePhotos } = useParentEditorPhotos(editorKey);
  const [photo] = useState(() => photos.find(({ id }) => id === photoId));
  if (!photo) throw new Error(`The editor with key ${editorKey} has no photo with id ${photoId}`);

  function replacePhoto(editedPhoto: PhotoDraft) {
    updatePhotos((currentPhotos) =>
      currentPhotos.map((current) => (current.id === photoId ? editedPhoto : current)),
    );
  }

  return <PhotoEditor photo={photo} onEdited={replacePhoto} />;
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center' },
  backButton: { minWidth: 220 },
  controls: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  turnButtons: { justifyContent: 'center' },
  button: { flex: 1 },
});
