import { writeArchive, type ArchiveWriter } from '../archive/archiveWriter';
import { groupByKey } from '../arrays';
import { toCalendarDate } from '../calendarDate';
import type { CoreContext } from '../context';
import type { Database } from '../database/tables';
import { deleteReleasedFiles } from '../files/cleanup';
import { assertFreeSpace } from '../files/freeSpace';
import { PHOTO_DIRECTORY, sanitizeFileName, TEMPORARY_DIRECTORY } from '../files/paths';
import type { ImportTarget } from '../import/schema';
import { TARGET_FIELDS } from '../import/targets/targetFields';
import { TARGET_TABLES, PHOTO_OWNER_TYPES } from '../import/targets/targetTables';
import { joinList } from '../import/values/lists';
import type { DecimalSeparator } from '../import/values/numbers';
import {
  createProgressReporter,
  scaleProgress,
  type OperationOptions,
  type ProgressReporter,
} from '../progress';
import { formatCsv } from './csvText';
import { EXPORT_ROW_QUERIES, type ExportRow } from './exportRows';

export interface ExportRequest {
  target: ImportTarget;
  /** A ZIP holds the CSV and the photos. */
  format: 'csv' | 'zip';
  decimalSeparator: DecimalSeparator;
}

export interface ExportResult {
  /** In the temporary directory, which is emptied at the next launch. */
  path: string;
  mimeType: string;
  /** Photos whose files are gone from app storage. The CSV does not name them. */
  missingPhotoCount: number;
}

export async function countExportable(database: Database, target: ImportTarget) {
  const { recordCount } = await database
    .selectFrom(TARGET_TABLES[target])
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .executeTakeFirstOrThrow();
  if (target === 'locations') return { recordCount, photoCount: 0 };
  const { photoCount } = await database
    .selectFrom('Photo')
    .select(({ fn }) => fn.countAll<number>().as('photoCount'))
    .where('ownerType', '=', PHOTO_OWNER_TYPES[target])
    .executeTakeFirstOrThrow();
  return { recordCount, photoCount };
}

/** Names each photo after its row, and writes the names to the row's photos cell. */
async function assignPhotoNames(context: CoreContext, target: ImportTarget, rows: ExportRow[]) {
  const photos =
    target === 'locations'
      ? []
      : await context.database
          .selectFrom('Photo')
          .select(['ownerId', 'fileUri'])
          .where('ownerType', '=', PHOTO_OWNER_TYPES[target])
          .orderBy('sortOrder')
          .execute();
  const storedFiles = await context.files.listFiles(PHOTO_DIRECTORY);
  const fileSizes = new Map(
    storedFiles.map((file) => [`${PHOTO_DIRECTORY}/${file.name}`, file.byteCount]),
  );
  const presentPhotos = photos.filter(({ fileUri }) => fileSizes.has(fileUri));
  const photosByOwner = groupByKey(presentPhotos, ({ ownerId }) => ownerId);

  const entries: { name: string; path: string }[] = [];
  let byteCount = 0;
  for (const row of rows) {
    const names = (photosByOwner.get(row.id) ?? []).map(({ fileUri }) => {
      // The running number keeps names unique, also on file systems that ignore letter case.
      const name = `photos/${sanitizeFileName(`${entries.length + 1} ${row.name}`)}.jpg`;
      entries.push({ name, path: fileUri });
      byteCount += fileSizes.get(fileUri) ?? 0;
      return name;
    });
    row.values.photos = joinList(names);
  }
  return { entries, byteCount, missingPhotoCount: photos.length - presentPhotos.length };
}

function writeExportArchive(
  { files, getNow }: CoreContext,
  path: string,
  contents: { csvName: string; csvBytes: Uint8Array; photos: { name: string; path: string }[] },
  reportProgress: ProgressReporter,
): Promise<void> {
  const addEntries = async (archive: ArchiveWriter) => {
    await archive.addBytes(contents.csvName, contents.csvBytes, () => reportProgress(0));
    for (const [index, photo] of contents.photos.entries())
      await archive.addFile(photo.name, photo.path, () =>
        reportProgress(index / contents.photos.length),
      );
  };
  return writeArchive(files, path, addEntries, getNow());
}

/** Writes every record of one kind to a file that the importer reads back. Leaves none on failure. */
export async function exportRecords(
  context: CoreContext,
  { target, format, decimalSeparator }: ExportRequest,
  options: OperationOptions = {},
): Promise<ExportResult> {
  const reportProgress = createProgressReporter(options);
  const rows = await EXPORT_ROW_QUERIES[target](context.database);
  const photos = format === 'zip' ? await assignPhotoNames(context, target, rows) : null;
  const fields = TARGET_FIELDS[target].filter(({ type }) => photos !== null || type !== 'photos');
  const csvShare = photos ? 0.1 : 1;
  const csvText = await formatCsv(
    fields,
    rows,
    decimalSeparator,
    scaleProgress(reportProgress, 0, csvShare),
  );
  const csvBytes = new TextEncoder().encode(csvText);

  await assertFreeSpace(context.files, csvBytes.length + (photos?.byteCount ?? 0));

  const stem = `yardbook-${target}-${toCalendarDate(context.getNow())}`;
  const path = `${TEMPORARY_DIRECTORY}/${context.createId()}/${stem}.${format}`;
  if (photos) {
    const contents = { csvName: `${stem}.csv`, csvBytes, photos: photos.entries };
    await writeExportArchive(context, path, contents, scaleProgress(reportProgress, csvShare, 1));
    return { path, mimeType: 'application/zip', missingPhotoCount: photos.missingPhotoCount };
  }
  await context.files.writeBytes(path, csvBytes).catch(async (error: unknown) => {
    await deleteReleasedFiles(context, [path]);
    throw error;
  });
  return { path, mimeType: 'text/csv', missingPhotoCount: 0 };
}
