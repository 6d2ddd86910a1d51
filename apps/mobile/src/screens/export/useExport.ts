import {
  exportRecords,
  type ExportRequest,
  type ExportResult,
} from '@yardbook/core/export/exportRecords';
import { useRunOperation } from '../../data/OperationProvider';
import { useCoreMutation } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { useShowToast } from '../../ui/Toast';

const ERROR_TITLE = 'Not exported';

type Destination = 'share' | 'directory';

/** Writes the export behind the progress overlay, then hands it to the chosen destination. */
export function useExport(request: Pick<ExportRequest, 'target' | 'format'>) {
  const { sharing, documentPicker } = useServices();
  const { formatCount, formatNumber } = useFormatter();
  const runOperation = useRunOperation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  const saveMutation = useCoreMutation(ERROR_TITLE, async (_context, path: string) => {
    if ((await documentPicker.saveToDirectory(path)) === 'saved') showToast('Export saved');
  });

  async function deliverFile({ path, mimeType }: ExportResult, destination: Destination) {
    if (destination === 'directory') {
      saveMutation.mutate(path);
    } else if (await sharing.isAvailable()) {
      await sharing.shareFile(path, mimeType);
    } else {
      showDialog({
        title: 'Sharing isn’t available',
        message: 'You can save the export to a folder instead.',
        confirm: { label: 'Choose a folder', onPress: () => saveMutation.mutate(path) },
      });
    }
  }

  const deliverMutation = useCoreMutation(
    ERROR_TITLE,
    (_context, { result, destination }: { result: ExportResult; destination: Destination }) =>
      deliverFile(result, destination),
  );

  const exportMutation = useCoreMutation(ERROR_TITLE, async (context, destination: Destination) => {
    const decimalSeparator = formatNumber(0.5).includes(',') ? ',' : '.';
    const result = await runOperation('Exporting', (options) =>
      exportRecords(context, { ...request, decimalSeparator }, options),
    );
    const startDelivery = () => deliverMutation.mutate({ result, destination });
    if (result.missingPhotoCount === 0) {
      startDelivery();
      return;
    }
    showDialog({
      title: `${formatCount(result.missingPhotoCount, 'photo is', 'photos are')} missing`,
      message: 'The files are no longer on this phone. Everything else is in the export.',
      confirm: { label: 'Continue', onPress: startDelivery },
    });
  });

  return {
    startExport: (destination: Destination) => exportMutation.mutate(destination),
    isExporting: exportMutation.isPending || deliverMutation.isPending || saveMutation.isPending,
  };
}
