import { Directory, File, Paths } from 'expo-file-system';
import { resolveFile } from './fileStore';
import { hasErrorCode } from './nativeErrors';

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** On Android `name` comes from the document ID, which can carry a prefix: "primary:Roster.csv". */
function hasName(entry: File | Directory, name: string): boolean {
  return entry.name.toLowerCase().endsWith(name.toLowerCase());
}

function findUnusedName({ name, extension }: File, entries: (File | Directory)[]): string {
  const stem = name.slice(0, name.length - extension.length);
  let candidate = name;
  for (let suffix = 2; entries.some((entry) => hasName(entry, candidate)); suffix += 1) {
    candidate = `${stem} (${suffix})${extension}`;
  }
  return candidate;
}

/** A content:// directory accepts a copy only under the source's own name. */
async function copyWithName(source: File, directory: Directory, name: string): Promise<void> {
  if (name === source.name) return source.copy(directory);
  const renamedSource = new File(Paths.cache, name);
  try {
    await source.copy(renamedSource, { overwrite: true });
    await renamedSource.copy(directory);
  } finally {
    if (renamedSource.exists) renamedSource.delete();
  }
}

/** Never replaces an existing file, and deletes an incomplete copy. */
export async function saveToDirectory(path: string): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (directory === null) return 'cancelled';

  const source = resolveFile(path);
  const existingEntries = directory.list();
  const existingUris = new Set(existingEntries.map(({ uri }) => uri));
  const targetName = findUnusedName(source, existingEntries);
  // `copy` does not return the target, and a content:// URI cannot be built from a name.
  const listNewFiles = () =>
    directory.list().filter((entry) => entry instanceof File && !existingUris.has(entry.uri));

  try {
    await copyWithName(source, directory, targetName);
    if (!listNewFiles().some(({ size }) => size === source.size))
      throw new Error(`Copy of ${path} does not have the expected size of ${source.size} bytes`);
    return 'saved';
  } catch (error) {
    listNewFiles()
      .find((file) => hasName(file, targetName))
      ?.delete();
    throw error;
  }
}
