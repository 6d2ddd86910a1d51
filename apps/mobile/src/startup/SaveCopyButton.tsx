import { useState } from 'react';
import { describeError } from '../errors/describeError';
import { DestinationSheet } from '../screens/backup/DestinationSheet';
import { useServices } from '../services/ServicesContext';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { useSheet } from '../ui/useSheet';
import { listRecoverableFiles, type RecoverableFile } from './recoverableFiles';

export interface CopyOutcome {
  tone: 'positive' | 'caution' | 'critical';
  message: string;
}

interface SaveCopyButtonProps {
  /** Receives null when a step starts. */
  onOutcome: (outcome: CopyOutcome | null) => void;
}

/** Copies a stored backup or the database off the device while the app cannot run. */
export function SaveCopyButton({ onOutcome }: SaveCopyButtonProps) {
  const services = useServices();
  const fileSheet = useSheet();
  const destinationSheet = useSheet();
  const [recoverableFiles, setRecoverableFiles] = useState<RecoverableFile[]>([]);
  const [selectedFile, setSelectedFile] = useState<RecoverableFile | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function runStep(step: () => Promise<void>) {
    onOutcome(null);
    setIsBusy(true);
    step()
      .catch((error: unknown) =>
        onOutcome({ tone: 'critical', message: `Not saved. ${describeError(error)}` }),
      )
      .finally(() => setIsBusy(false));
  }

  async function openFileSheet() {
    const foundFiles = await listRecoverableFiles(services);
    setRecoverableFiles(foundFiles);
    if (foundFiles.length > 0) fileSheet.openSheet();
    else onOutcome({ tone: 'caution', message: 'There are no backups or records on this device.' });
  }

  async function saveToDirectory({ prepareFile }: RecoverableFile) {
    const outcome = await services.documentPicker.saveToDirectory(await prepareFile());
    if (outcome === 'saved') onOutcome({ tone: 'positive', message: 'Saved to the folder.' });
  }

  async function shareFile({ prepareFile, mimeType }: RecoverableFile) {
    await services.sharing.shareFile(await prepareFile(), mimeType);
  }

  return (
    <>
      <Button
        label="Save a copy"
        variant="secondary"
        isBusy={isBusy}
        onPress={() => runStep(openFileSheet)}
      />
      <ActionSheet
        {...fileSheet.sheetProps}
        title="Choose what to save"
        actions={recoverableFiles.map((file) => ({
          label: file.label,
          detail: file.detail,
          icon: file.icon,
          onPress: () => {
            setSelectedFile(file);
            destinationSheet.openSheet();
          },
        }))}
      />
      {selectedFile && (
        <DestinationSheet
          {...destinationSheet.sheetProps}
          onSaveToDirectory={() => runStep(() => saveToDirectory(selectedFile))}
          onShare={() => runStep(() => shareFile(selectedFile))}
        />
      )}
    </>
  );
}
