import { useCoreMutation } from '../../data/mutations';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { FieldRow } from '../../ui/FieldRow';
import { RoundButton } from '../../ui/RoundButton';
import { useShowToast } from '../../ui/Toast';

const PDF_MIME_TYPE = 'application/pdf';

export function PrintAndShareButtons({ path }: { path: string }) {
  const { printer, sharing } = useServices();
  const showDialog = useShowDialog();
  const printMutation = useCoreMutation('Not printed', () => printer.printPdf(path));
  const shareMutation = useCoreMutation('Not shared', async () => {
    if (await sharing.isAvailable()) return sharing.shareFile(path, PDF_MIME_TYPE);
    showDialog({
      title: 'Sharing isn’t available',
      message:
        'The PDF is saved on this phone until Yardbook restarts. To keep it, tap the folder button at the top.',
    });
  });
  return (
    <FieldRow>
      <Button
        label="Share PDF"
        icon="export-variant"
        variant="secondary"
        isBusy={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
      <Button
        label="Print"
        icon="printer-outline"
        isBusy={printMutation.isPending}
        onPress={() => printMutation.mutate()}
      />
    </FieldRow>
  );
}

/** Android's share sheet often has no target that saves a file. */
export function SaveToDirectoryButton({ path }: { path: string }) {
  const { documentPicker } = useServices();
  const showToast = useShowToast();
  const saveMutation = useCoreMutation('Not saved to the folder', async () => {
    const outcome = await documentPicker.saveToDirectory(path);
    if (outcome === 'saved') showToast('PDF saved to the folder');
  });
  return (
    <RoundButton
      icon="folder-download-outline"
      label="Save to a folder"
      onPress={() => {
        if (!saveMutation.isPending) saveMutation.mutate();
      }}
    />
  );
}
