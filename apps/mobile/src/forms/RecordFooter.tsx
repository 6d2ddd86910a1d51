import type { FieldValues } from 'react-hook-form';
import { useShowToast } from '../ui/Toast';
import { SaveFooter } from './SaveFooter';
import type { RecordEditor } from './useRecordEditor';

interface RecordFooterProps<Values extends FieldValues> {
  editor: RecordEditor<Values>;
  formatName: (values: Values) => string;
  /** Only a new record offers "Save and add another". */
  isNew: boolean;
  createNextEntry: (savedValues: Values) => Values;
  onNextEntry?: () => void;
}

/** A SaveFooter that confirms by name, then goes back or starts the next entry. */
export function RecordFooter<Values extends FieldValues>({
  editor,
  formatName,
  isNew,
  createNextEntry,
  onNextEntry,
}: RecordFooterProps<Values>) {
  const showToast = useShowToast();

  function saveRecord(onSaved: (values: Values) => void) {
    editor.submitForm((values) => {
      showToast(`${formatName(values)} saved`);
      onSaved(values);
    });
  }

  function startNextEntry(savedValues: Values) {
    editor.resetEditor(createNextEntry(savedValues));
    onNextEntry?.();
  }

  return (
    <SaveFooter
      isSaving={editor.isSaving}
      onSave={() => saveRecord(() => editor.leaveEditor())}
      onSaveAndAddAnother={isNew ? () => saveRecord(startNextEntry) : undefined}
    />
  );
}
