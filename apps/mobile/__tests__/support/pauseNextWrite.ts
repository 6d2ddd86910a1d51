import type { FileStore } from '@yardbook/core/files/fileStore';

/** Makes the next call of a write method wait. Resolves when that call has been made. */
export function pauseNextWrite(
  files: FileStore,
  methodName: 'copyFile' | 'writeBytes',
): Promise<{ resumeWrite: () => Promise<void> }> {
  const writeFile = files[methodName].bind(files) as (...parameters: unknown[]) => Promise<void>;
  return new Promise((notifyPaused) => {
    jest.spyOn(files, methodName).mockImplementationOnce(
      (...parameters) =>
        new Promise((resolve) => {
          notifyPaused({ resumeWrite: () => writeFile(...parameters).then(resolve) });
        }),
    );
  });
}
