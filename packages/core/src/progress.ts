import { OperationCancelledError } from './errors';
import { yieldToEventLoop } from './promises';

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
      await yieldToEventLoop();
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
