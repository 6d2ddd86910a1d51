import { eraseAllData } from '../../src/backup/eraseData';
import { SafetyCopyError } from '../../src/backup/errors';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { listStoredBackups } from '../../src/backup/storedBackups';
import { InsufficientStorageError, OperationCancelledError } from '../../src/errors';
import { TEST_PREFERENCES } from '../support/fullCollection';
import { readStoredData } from '../support/storedData';
import { createTestContext } from '../support/testContext';
import { createBackedUpDevice, createPreferenceStore, restoreBytes } from './support';

describe('safety copies', () => {
  test('undo a restore', async () => {
    const { context, data } = await createBackedUpDevice();
    const safetyCopy = await restoreBytes(context, (await createBackedUpDevice()).backupBytes);

    await restoreBackup(context, safetyCopy?.path ?? '', createPreferenceStore());

    expect(await readStoredData(context)).toEqual(data);
  });

  test('undo an erase', async () => {
    const { context, data } = await createBackedUpDevice();
    const safetyCopy = await eraseAllData(context, TEST_PREFERENCES);

    await restoreBackup(context, safetyCopy?.path ?? '', createPreferenceStore());

    expect(await readStoredData(context)).toEqual(data);
  });

  test('are not made of an empty collection', async () => {
    const context = await createTestContext();

    await restoreBytes(context, (await createBackedUpDevice()).backupBytes);

    expect(await listStoredBackups(context.files)).toEqual([]);
  });
});

describe('eraseAllData', () => {
  test('leaves no row and no file', async () => {
    const { context } = await createBackedUpDevice();

    await eraseAllData(context, TEST_PREFERENCES);

    expect(await readStoredData(context)).toEqual(await readStoredData(await createTestContext()));
  });

  test('leaves backups in place', async () => {
    const { context } = await createBackedUpDevice();

    await eraseAllData(context, TEST_PREFERENCES);

    expect(await listStoredBackups(context.files)).toMatchObject([
      { kind: 'before-erase' },
      { kind: 'manual' },
    ]);
  });
});

describe('with space for a restore but not for its safety copy', () => {
  const AVAILABLE_BYTES = 500_000;

  async function createFullDevice() {
    const source = await createBackedUpDevice();
    const { context, pdfPath } = await createBackedUpDevice();
    await context.files.writeBytes(pdfPath, Buffer.alloc(AVAILABLE_BYTES));
    await context.files.writeBytes('picked', source.backupBytes);
    jest.spyOn(context.files, 'getAvailableBytes').mockResolvedValue(AVAILABLE_BYTES);
    return { context, oldData: await readStoredData(context), backupData: source.data };
  }

  test('a restore rejects and changes nothing', async () => {
    const { context, oldData } = await createFullDevice();

    await expect(restoreBackup(context, 'picked', createPreferenceStore())).rejects.toThrow(
      SafetyCopyError,
    );
    expect(await readStoredData(context)).toEqual(oldData);
  });

  test('a restore rejects before it extracts a file', async () => {
    const { context } = await createFullDevice();
    const openWriter = jest.spyOn(context.files, 'openWriter');

    await expect(restoreBackup(context, 'picked', createPreferenceStore())).rejects.toMatchObject({
      cause: expect.any(InsufficientStorageError) as unknown,
    });
    expect(openWriter).not.toHaveBeenCalled();
  });

  test('a restore that skips the safety copy succeeds', async () => {
    const { context, backupData } = await createFullDevice();

    await restoreBackup(context, 'picked', createPreferenceStore(), { skipsSafetyCopy: true });

    expect(await readStoredData(context)).toEqual(backupData);
  });
});

test('cancelling a safety copy is not a SafetyCopyError', async () => {
  const { context } = await createBackedUpDevice();

  await expect(
    eraseAllData(context, TEST_PREFERENCES, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(OperationCancelledError);
});

test('an erase that is cancelled as its safety copy is stored changes nothing', async () => {
  const { context, data } = await createBackedUpDevice();
  const controller = new AbortController();
  const moveFile = (sourcePath: string, targetPath: string) => {
    controller.abort();
    return context.files.moveFile(sourcePath, targetPath);
  };
  const cancellingContext = { ...context, files: { ...context.files, moveFile } };

  await expect(
    eraseAllData(cancellingContext, TEST_PREFERENCES, { signal: controller.signal }),
  ).rejects.toThrow(OperationCancelledError);
  expect(await readStoredData(context)).toEqual(data);
});
