import { OperationCancelledError } from './errors';

export interface OperationOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reports progress, lets the UI run, and throws OperationCancelledError once aborted. */
export type ProgressReporter = (fraction: number) => Promise<void>;

const YIELD_INTERVAL_MS = 50;

export function createProgressReporter({ signal, onProgress }: OperationOptions): ProgressReporter {
  let lastYieldTime = Date.now();
  return async (fraction) => {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      // setImmediate is a microtask in React Native; only a timer lets rendering and touches run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new OperationCancelledError();
  };
}

/** Maps a phase's 0 to 1 progress onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
