import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { matchSearch, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { selectItems } from '../inventory/queries';
import { selectCoverThumbnail } from '../photos/ownedPhotos';
import { formatShortUrl } from '../references/webUrl';
import { joinParts } from '../text/joinParts';
import {
  AVAILABILITY_LABELS,
  formatCarName,
  formatLocomotiveName,
  formatLocomotiveStorage,
  TASK_STATUS_LABELS,
} from '../text/labels';
import { matchLocomotiveSearch } from './matchLocomotive';

export interface SearchMatch {
  id: string;
  title: string;
  detail: string;
  storage?: string | null;
  thumbnailUri?: string | null;
  /** True for a reference that has a stored PDF. */
  hasPdf?: boolean;
}

/** `selectRows` returns the matching rows in order, and `describeRow` maps a row to a SearchMatch. */
function defineGroup<Tables, Name extends keyof Tables, Row>(
  selectRows: (database: Database, search: string) => SelectQueryBuilder<Tables, Name, Row>,
  describeRow: (row: Row) => SearchMatch,
) {
  return {
    async listMatches(database: Database, search: string, { limit, offset }: PageRange) {
      const query = selectRows(database, search).limit(limit).offset(offset);
      return (await database.executeQuery(query)).rows.map(describeRow);
    },
    async countMatches(database: Database, search: string) {
      const query = selectRows(database, search).clearSelect().clearOrderBy();
      const { rows } = await sql<{
        matchCount: number;
      }>`select count(*) as matchCount from ${query.select(sql.lit(1).as('match'))}`.execute(
        database,
      );
      return rows[0]?.matchCount ?? 0;
    },
  };
}

const locomotives = defineGroup(
  (database, search) =>
    database
      .selectFrom('Locomotive')
      .select(['id', 'roadName', 'roadNumber', 'model', 'manufacturer', 'availability'])
      .select(['storageLocation', 'storageBox', 'storageShelf'])
      .select(selectCoverThumbnail('loco', 'Locomotive.id'))
      .where(matchLocomotiveSearch(search))
      .orderBy('sortKey')
      .orderBy('id'),
  (row) => ({
    id: row.id,
    title: formatLocomotiveName(row),
    detail: joinParts([row.model, row.manufacturer, AVAILABILITY_LABELS[row.availability]]),
    storage: formatLocomotiveStorage(row),
    thumbnailUri: row.thumbnailUri,
  }),
);

const cars = defineGroup(
  (database, search) =>
    database
      .selectFrom('RollingStock')
      .select(['id', 'reportingMark', 'number', 'carType', 'model', 'storageLocation'])
      .select(selectCoverThumbnail('car', 'RollingStock.id'))
      .where(matchSearch(search, 'searchText'))
      .orderBy('sortKey')
      .orderBy('id'),
  (row) => ({
    id: row.id,
    title: formatCarName(row),
    detail: joinParts([row.carType, row.model]),
    storage: row.storageLocation,
    thumbnailUri: row.thumbnailUri,
  }),
);

const items = defineGroup(
  (database, search) =>
    selectItems(database, { search }).select(selectCoverThumbnail('item', 'InventoryItem.id')),
  (row) => ({
    id: row.id,
    title: row.name,
    detail: joinParts([
      row.quantity === 0 ? 'None on hand' : `${row.quantity} on hand`,
      row.categoryName,
      row.forSale && 'For sale',
    ]),
    storage: row.storageLocation,
    thumbnailUri: row.thumbnailUri,
  }),
);

/** Selects the names of a location's structures, devices and tracks that match `search`. */
function selectMatchingContents(search: string) {
  const condition = sql`locationId = Location.id and ${matchSearch(search, 'searchText')}`;
  return sql`select name from Fixture where ${condition}
    union select name from Track where ${condition}`;
}

const locations = defineGroup(
  (database, search) =>
    database
      .selectFrom('Location')
      .select(['id', 'name', 'notes'])
      .select(
        sql<
          string | null
        >`(select group_concat(name, ', ') from (${selectMatchingContents(search)}))`.as(
          'contents',
        ),
      )
      .where(
        sql<SqlBool>`${matchSearch(search, 'searchText')} or exists (${selectMatchingContents(search)})`,
      )
      .orderBy('sortKey')
      .orderBy('id'),
  ({ id, name, notes, contents }) => ({ id, title: name, detail: contents ?? notes ?? '' }),
);

const jobs = defineGroup(
  (database, search) =>
    database
      .selectFrom('Job')
      .select(['id', 'name', 'status', 'description'])
      .where(matchSearch(search, 'searchText'))
      .orderBy('sortKey')
      .orderBy('id'),
  (row) => ({ id: row.id, title: row.name, detail: joinParts([row.status, row.description]) }),
);

const tasks = defineGroup(
  (database, search) =>
    database
      .selectFrom('Task')
      .select(['id', 'title', 'status', 'priority'])
      .where(matchSearch(search, 'searchText'))
      .orderBy('sortKey')
      .orderBy('id'),
  ({ id, title, status, priority }) => ({
    id,
    title,
    detail: joinParts([TASK_STATUS_LABELS[status], `${priority} priority`]),
  }),
);

const references = defineGroup(
  (database, search) =>
    database
      .selectFrom('Reference')
      .select(['id', 'title', 'type', 'url', 'fileUri'])
      .where(matchSearch(search, 'searchText'))
      .orderBy('sortKey')
      .orderBy('id'),
  ({ id, title, type, url, fileUri }) => ({
    id,
    title,
    detail: joinParts([type, fileUri === null ? formatShortUrl(url ?? '') : 'PDF']),
    hasPdf: fileUri !== null,
  }),
);

export const SEARCH_GROUPS = { locomotives, cars, items, locations, jobs, tasks, references };
