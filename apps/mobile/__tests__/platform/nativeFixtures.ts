import { Directory, File, Paths } from 'expo-file-system';

export const DISK_FULL_MESSAGE = 'No space left on device';

/** Has the shape of a rejection from an Expo native module. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}

/** Empties the in-memory file system that expo-file-system ships for Jest. */
export function clearFileSystem(): void {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function createFile(directory: Directory, name: string, bytes: number[]): File {
  const file = new File(directory, name);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

export function listNames(directory: Directory): string[] {
  return directory
    .list()
    .map(({ name }) => name)
    .sort();
}
