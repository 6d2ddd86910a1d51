import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRequiredContext } from '../useRequiredContext';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { useActionAfterDismissal } from './useSheet';
import { WindowOverlay } from './WindowOverlay';

const DialogLayer = Platform.OS === 'ios' ? WindowOverlay : AppModal;

interface DialogRequest {
  title: string;
  message?: string;
  /** Without it the dialog is a notice with one button. Runs after the dialog has closed. */
  confirm?: { label: string; isDestructive?: boolean; onPress: () => void };
  cancelLabel?: string;
}

const DialogContext = createContext<((request: DialogRequest) => void) | null>(null);

export function useShowDialog() {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

function ConfirmDialog({
  request,
  onFinished,
}: {
  request: DialogRequest;
  onFinished: () => void;
}) {
  const { title, message, confirm, cancelLabel = confirm ? 'Cancel' : 'OK' } = request;
  const [isOpen, setIsOpen] = useState(true);
  const closeDialog = () => setIsOpen(false);
  const { closeAndRun, onDismissed } = useActionAfterDismissal(closeDialog);
  const buttons = (
    <>
      {confirm && (
        <Button
          label={confirm.label}
          variant={confirm.isDestructive ? 'destructive' : 'primary'}
          onPress={() => closeAndRun(confirm.onPress)}
        />
      )}
      <Button label={cancelLabel} variant="secondary" onPress={closeDialog} />
    </>
  );
  return (
    <DialogLayer
      title={title}
      isOpen={isOpen}
      onClose={closeDialog}
      onDismissed={() => {
        onFinished();
        onDismissed();
      }}
    >
      <DialogCard title={title} buttons={buttons}>
        {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
      </DialogCard>
    </DialogLayer>
  );
}

let nextDialogKey = 0;

/** Shows requested dialogs one at a time. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<{ key: number; request: DialogRequest }[]>([]);
  const showDialog = useCallback((request: DialogRequest) => {
    const entry = { key: nextDialogKey++, request };
    // A double tap must not ask the same question twice.
    const isRepeat = (queued: typeof entry) =>
      queued.request.title === request.title && queued.request.message === request.message;
    setQueue((entries) => (entries.some(isRepeat) ? entries : [...entries, entry]));
  }, []);
  const current = queue[0];
  return (
    <DialogContext value={showDialog}>
      {children}
      {current && (
        <ConfirmDialog
          key={current.key}
          request={current.request}
          onFinished={() => setQueue((entries) => entries.filter((entry) => entry !== current))}
        />
      )}
    </DialogContext>
  );
}
