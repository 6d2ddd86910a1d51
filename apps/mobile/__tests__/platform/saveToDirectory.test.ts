import { Directory, File, Paths } from 'expo-file-system';
import { saveToDirectory } from '../../src/platform/saveToDirectory';
import {
  clearFileSystem,
  createFile,
  createNativeError,
  DISK_FULL_MESSAGE,
  listNames,
} from './nativeFixtures';

const BACKUP_PATH = 'backups/Layout.mrrbak';
const destination = new Directory('file:///external/Download');

function stubPartialCopy(getResult: () => Promise<void>) {
  jest.spyOn(File.prototype, 'copy').mockImplementation(() => {
    createFile(destination, 'Layout.mrrbak', [1]);
    return getResult();
  });
}

beforeEach(() => {
  clearFileSystem();
  createFile(Paths.document, BACKUP_PATH, [1, 2, 3]);
  destination.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(destination);
});

afterEach(() => {
  jest.restoreAllMocks();
  destination.delete();
});

test('copies the file into the picked directory', async () => {
  expect(await saveToDirectory(BACKUP_PATH)).toBe('saved');
  expect(new File(destination, 'Layout.mrrbak').size).toBe(3);
});

test('numbers the copy instead of replacing a file with the same name', async () => {
  const existingFile = createFile(destination, 'Layout.mrrbak', [9]);

  await saveToDirectory(BACKUP_PATH);

  expect(listNames(destination)).toEqual(['Layout (2).mrrbak', 'Layout.mrrbak']);
  expect(existingFile.size).toBe(1);
});

test('leaves no renamed copy in the cache', async () => {
  createFile(destination, 'Layout.mrrbak', [9]);

  await saveToDirectory(BACKUP_PATH);

  expect(listNames(Paths.cache)).toEqual([]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'treats %s as cancellation',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createNativeError(code));

    expect(await saveToDirectory(BACKUP_PATH)).toBe('cancelled');
  },
);

test('rejects for any other picker error', async () => {
  const error = createNativeError('ERR_PICKING_IN_PROGRESS');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

  await expect(saveToDirectory(BACKUP_PATH)).rejects.toBe(error);
});

test('deletes only the partial copy when the destination is full', async () => {
  createFile(destination, 'Notes.txt', [9]);
  stubPartialCopy(() => Promise.reject(new Error(DISK_FULL_MESSAGE)));

  await expect(saveToDirectory(BACKUP_PATH)).rejects.toThrow(DISK_FULL_MESSAGE);
  expect(listNames(destination)).toEqual(['Notes.txt']);
});

test('rejects a copy that is shorter than the source', async () => {
  stubPartialCopy(() => Promise.resolve());

  await expect(saveToDirectory(BACKUP_PATH)).rejects.toThrow('expected size of 3 bytes');
});
