import { getRecord, matchSearch, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { RecordNotFoundError } from '../errors';
import type { Reference, ReferenceInput, ReferenceType } from './schema';

interface ReferenceFilter {
  search?: string;
  type?: ReferenceType;
}

export function listReferences(
  database: Database,
  filter: ReferenceFilter,
  page: PageRange,
): Promise<Reference[]> {
  let query = database
    .selectFrom('Reference')
    .select(['id', 'title', 'type', 'url', 'fileUri'])
    .where(matchSearch(filter.search ?? '', 'searchText'));
  if (filter.type) query = query.where('type', '=', filter.type);
  return query.orderBy('sortKey').orderBy('id').limit(page.limit).offset(page.offset).execute();
}

export function getReferenceCounts(database: Database) {
  return database
    .selectFrom('Reference')
    .select(({ fn }) => [
      fn.count<number>('fileUri').as('pdfCount'),
      fn.countAll<number>().filterWhere('fileUri', 'is', null).as('linkCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getReferenceInput(database: Database, id: string): Promise<ReferenceInput> {
  const { id: _id, ...input } = await getRecord(database, 'Reference', id);
  return input;
}

export async function getPdfReference(database: Database, id: string) {
  const { title, fileUri } = await getRecord(database, 'Reference', id);
  if (fileUri === null) throw new RecordNotFoundError('PDF Reference', id);
  return { id, title, fileUri };
}
