import { useRef, useState } from 'react';

/** State for a BottomSheet, an ActionSheet or an OptionSheet: spread `sheetProps` onto it. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openSheet: () => setIsOpen(true),
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}

export type SheetProps = ReturnType<typeof useSheet>['sheetProps'];

/** Defers an action until the modal has left the screen, so that it can present another. */
export function useActionAfterDismissal(onClose: () => void) {
  const pendingAction = useRef<() => void>(undefined);
  return {
    closeAndRun: (action: () => void) => {
      pendingAction.current = action;
      onClose();
    },
    onDismissed: () => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      action?.();
    },
  };
}
