import type { CoreContext } from '../context';
import { upsertRecord } from '../database/writeRecords';
import { checkMediaSize } from '../files/checkMediaSize';
import { deleteReleasedFiles } from '../files/cleanup';
import type { PickedFile } from '../files/fileStore';
import { PDF_DIRECTORY, sanitizeFileName, TEMPORARY_DIRECTORY } from '../files/paths';
import { createProgressReporter, type OperationOptions } from '../progress';
import { InvalidPdfError } from './errors';
import { hasPdfHeader } from './pdfFiles';
import { referenceInputSchema, type ReferenceInput } from './schema';

/** Creates a reference, or updates the one with `existingId`. Returns its id. */
export async function saveReference(
  context: CoreContext,
  input: ReferenceInput,
  existingId?: string,
): Promise<string> {
  const id = existingId ?? context.createId();
  await upsertRecord(context.database, 'Reference', { id, ...referenceInputSchema.parse(input) });
  return id;
}

function createTitle(fileName: string): string {
  return (
    fileName
      .replace(/\.pdf$/i, '')
      .replaceAll('_', ' ')
      .trim() || 'Untitled PDF'
  );
}

/** Copies a picked PDF into app storage as a manual titled after the file. Returns its id. */
export async function addPdfReference(
  context: CoreContext,
  { uri, name, byteCount }: PickedFile,
  options: OperationOptions = {},
): Promise<string> {
  const { files } = context;
  const reportProgress = createProgressReporter(options);
  checkMediaSize(byteCount);
  const fileUri = `${PDF_DIRECTORY}/${context.createId()}.pdf`;
  try {
    await files.copyExternalFile(uri, fileUri);
    checkMediaSize(await files.getFileSize(fileUri));
    if (!(await hasPdfHeader(files, fileUri))) throw new InvalidPdfError(name);
    await reportProgress(1);
    const title = createTitle(name);
    return await saveReference(context, { title, type: 'Manual', url: null, fileUri });
  } catch (error) {
    await deleteReleasedFiles(context, [fileUri]);
    throw error;
  }
}

export async function deleteReference(context: CoreContext, id: string): Promise<void> {
  const deletedRows = await context.database.transaction().execute(async (transaction) => {
    const rows = await transaction
      .selectFrom('Reference')
      .select('fileUri')
      .where('id', '=', id)
      .execute();
    await transaction.deleteFrom('Reference').where('id', '=', id).execute();
    return rows;
  });
  await deleteReleasedFiles(
    context,
    deletedRows.flatMap(({ fileUri }) => fileUri ?? []),
  );
}

/** Returns the path of a temporary copy named after `title`; the stored file has a UUID name. */
export async function copyPdfForSharing(
  { files, createId }: CoreContext,
  { title, fileUri }: { title: string; fileUri: string },
): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}/${sanitizeFileName(title) || 'Reference'}.pdf`;
  await files.copyFile(fileUri, path);
  return path;
}
