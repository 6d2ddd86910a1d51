import type { Archive } from '../../archive/openArchive';
import type { ArchiveEntry } from '../../archive/zipFormat';
import type { ProgressReporter } from '../../progress';
import { ImportFileError } from '../errors';
import { MAX_IMPORT_TEXT_BYTES } from '../limits';
import type { SourceTable } from '../sourceTable';
import { readLocomotiveFiles, readTable } from './readTable';

/** Directories, and what macOS, Windows and Excel add to an archive. */
const IGNORED_ENTRY = /(^|[/\\])(__MACOSX[/\\]|(\.|~\$)[^/\\]+$|thumbs\.db$|desktop\.ini$|$)/i;
/** The entries that identify an Excel, OpenDocument or Numbers file, or such a file itself. */
const WORKBOOK = /^(xl\/workbook\.|mimetype$|index\/document\.iwa$)|\.(xlsx?|xlsm|ods|numbers)$/i;
const WORD_DOCUMENT = /^\[content_types\]\.xml$/i;
const ROSTER_INDEX = /(^|[/\\])roster\.xml$/i;
const MAX_LISTED_NAME_COUNT = 3;

export function listContentEntries(archive: Archive): ArchiveEntry[] {
  return archive.entries.filter(({ name }) => !IGNORED_ENTRY.test(name));
}

function createAmbiguityError(entries: ArchiveEntry[]): ImportFileError {
  const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return new ImportFileError('multipleTablesInArchive', names.join(', '));
}

/** Returns the entries of the first kind that is present, in order of preference. */
function listTableEntries(entries: ArchiveEntry[]): ArchiveEntry[] {
  const filterByName = (pattern: RegExp) => entries.filter(({ name }) => pattern.test(name));
  // A .roster export repeats each locomotive in a file of its own; the index alone is read.
  const preferredEntries = [ROSTER_INDEX, /\.(csv|tsv)$/i]
    .map(filterByName)
    .find((list) => list[0]);
  if (preferredEntries) return preferredEntries;
  if (filterByName(WORKBOOK).length > 0) throw new ImportFileError('workbook');
  if (filterByName(WORD_DOCUMENT).length > 0) throw new ImportFileError('unsupportedFile');
  return [/\.xml$/i, /\.txt$/i].map(filterByName).find((list) => list[0]) ?? [];
}

export async function readArchiveTable(
  archive: Archive,
  reportProgress: ProgressReporter,
): Promise<SourceTable> {
  const tableEntries = listTableEntries(listContentEntries(archive));
  const readBytes = (entry: ArchiveEntry) =>
    archive.readEntry(entry, {
      maxByteCount: MAX_IMPORT_TEXT_BYTES,
      reportProgress: () => reportProgress(0),
    });
  const [firstEntry] = tableEntries;
  if (!firstEntry) throw new ImportFileError('noTableInArchive');
  if (tableEntries.length === 1) return readTable(await readBytes(firstEntry), reportProgress);

  const readers = tableEntries.map((entry) => () => readBytes(entry));
  const roster = /\.xml$/i.test(firstEntry.name)
    ? await readLocomotiveFiles(readers, reportProgress)
    : null;
  if (!roster) throw createAmbiguityError(tableEntries);
  return roster;
}
