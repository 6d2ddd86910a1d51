import { OperationCancelledError } from '@yardbook/core/errors';
import type { OperationOptions } from '@yardbook/core/progress';
import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { ProgressOverlay } from '../ui/ProgressOverlay';
import { Fill } from '../ui/Stack';
import { useRequiredContext } from '../useRequiredContext';

type RunOperation = <T>(
  title: string,
  operation: (options: OperationOptions) => Promise<T>,
) => Promise<T>;

const OperationContext = createContext<RunOperation | null>(null);

export function useRunOperation(): RunOperation {
  return useRequiredContext(OperationContext, 'OperationProvider');
}

/** Runs one long operation at a time behind a progress overlay, with the screen kept awake. */
export function OperationProvider({ children }: { children: ReactNode }) {
  const { keepScreenAwake } = useServices();
  const [progress, setProgress] = useState<{ title: string; fraction: number } | null>(null);
  const activeController = useRef<AbortController>(null);

  const runOperation = useCallback<RunOperation>(
    async (title, operation) => {
      // The second tap of a double tap arrives before the overlay covers the screen.
      if (activeController.current) throw new OperationCancelledError();
      const controller = new AbortController();
      activeController.current = controller;
      const allowScreenSleep = keepScreenAwake();
      setProgress({ title, fraction: 0 });
      try {
        return await operation({
          signal: controller.signal,
          onProgress: (fraction) => setProgress({ title, fraction }),
        });
      } finally {
        activeController.current = null;
        allowScreenSleep();
        setProgress(null);
      }
    },
    [keepScreenAwake],
  );

  return (
    <OperationContext value={runOperation}>
      <Fill aria-hidden={progress !== null} collapsable={false}>
        {children}
      </Fill>
      {progress && (
        <ProgressOverlay {...progress} onCancel={() => activeController.current?.abort()} />
      )}
    </OperationContext>
  );
}
