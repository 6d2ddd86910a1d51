import { getLabeledKeysByLocomotive, type LabeledKey } from '../../locomotives/functionMaps';
import { FUNCTION_KEY_COUNT } from '../../locomotives/schema';
import { selectCoverThumbnail } from '../../photos/ownedPhotos';
import { joinParts } from '../../text/joinParts';
import {
  AVAILABILITY_LABELS,
  formatControl,
  formatDccAddress,
  formatLocomotiveName,
  formatLocomotiveStorage,
} from '../../text/labels';
import {
  formatFilter,
  formatOptional,
  mapLazily,
  type ReportContent,
  type ReportSource,
} from '../content';
import type { Card } from '../engine/cards';
import { defineTable, type Column } from '../engine/table';
import type { ReportFilters } from '../request';

type LocomotiveRow = Awaited<ReturnType<typeof listMatchingLocomotives>>[number];

function listMatchingLocomotives({ database, filters }: ReportSource) {
  let query = database
    .selectFrom('Locomotive')
    .select([
      'id',
      'roadName',
      'roadNumber',
      'model',
      'manufacturer',
      'buildYear',
      'horsepower',
      'dccAddress',
      'isLongAddress',
      'decoder',
      'hasSound',
      'availability',
      'storageLocation',
      'storageBox',
      'storageShelf',
      'notes',
      selectCoverThumbnail('loco', 'Locomotive.id'),
    ]);
  if (filters.availability) query = query.where('availability', '=', filters.availability);
  if (filters.control) query = query.where('control', '=', filters.control);
  return query.orderBy('sortKey').orderBy('id').execute();
}

function formatFilters({ availability, control }: ReportFilters): string {
  return joinParts([
    formatFilter('Availability', availability && AVAILABILITY_LABELS[availability]),
    formatFilter('Control', control),
  ]);
}

function formatEquipment({ decoder, hasSound }: LocomotiveRow): string {
  return joinParts([hasSound && 'Sound', decoder]);
}

export async function loadLocomotiveRoster(source: ReportSource): Promise<ReportContent> {
  const { formatCount, formatNumber } = source.formatter;
  const locomotives = await listMatchingLocomotives(source);
  const photos = await source.loadPhotos(locomotives);
  const table = defineTable<LocomotiveRow>({
    columns: [
      ...photos.columns,
      { heading: 'Locomotive', style: 'strong', getText: formatLocomotiveName },
      { heading: 'Model', getText: (row) => row.model, getDetail: (row) => row.manufacturer },
      { heading: 'Control', getText: formatControl, getDetail: formatEquipment },
      {
        heading: 'Availability',
        getText: (row) => AVAILABILITY_LABELS[row.availability],
        getDetail: formatLocomotiveStorage,
      },
      {
        heading: 'Built',
        width: 46,
        align: 'right',
        getText: (row) => formatOptional(row.buildYear, String),
      },
      {
        heading: 'HP',
        width: 54,
        align: 'right',
        getText: (row) => formatOptional(row.horsepower, formatNumber),
      },
    ],
    groups: [{ records: locomotives }],
    getNote: (row) => row.notes,
  });
  return {
    recordCount: locomotives.length,
    summary: formatCount(locomotives.length, 'locomotive'),
    sections: [{ subtitle: formatFilters(source.filters), tables: [table] }],
    omittedPhotoCount: photos.omittedCount,
  };
}

/** A card lists F0 to F14 on the left and the other keys on the right. */
const KEYS_PER_COLUMN = 15;
const LEFT_KEYS = Array.from({ length: KEYS_PER_COLUMN }, (_, key) => key);
const LATCHING_MARK = '•';

/** A key without a label gets an empty row, to fill in by hand. */
function createKeyColumns(labeledKeys: readonly LabeledKey[], offset: number): Column<number>[] {
  const findKey = (rowIndex: number) => labeledKeys.find(({ key }) => key === rowIndex + offset);
  const formatKey = (rowIndex: number) =>
    joinParts([`F${rowIndex + offset}`, findKey(rowIndex)?.latching && LATCHING_MARK], '');
  return [
    {
      heading: 'Key',
      width: 42,
      style: 'smallStrong',
      getText: (rowIndex) => (rowIndex + offset <= FUNCTION_KEY_COUNT ? formatKey(rowIndex) : null),
    },
    { heading: 'Function', style: 'small', getText: (rowIndex) => findKey(rowIndex)?.label },
  ];
}

function createCard(locomotive: LocomotiveRow, labeledKeys: readonly LabeledKey[]): Card {
  const { dccAddress, isLongAddress } = locomotive;
  const columns = [0, KEYS_PER_COLUMN].flatMap((offset) => createKeyColumns(labeledKeys, offset));
  return {
    title: formatLocomotiveName(locomotive),
    subtitle: joinParts([locomotive.model, locomotive.manufacturer]),
    badge:
      dccAddress === null
        ? { label: 'Control', value: 'DC' }
        : { label: 'DCC address', value: formatDccAddress(dccAddress, isLongAddress) },
    tables: [defineTable({ columns, groups: [{ records: LEFT_KEYS }], isCompact: true })],
    footnote: joinParts([`${LATCHING_MARK} Latching key`, formatEquipment(locomotive)]),
  };
}

export async function loadLocomotiveCards(source: ReportSource): Promise<ReportContent> {
  const locomotives = await listMatchingLocomotives(source);
  const keysByLocomotiveId = await getLabeledKeysByLocomotive(
    source.database,
    locomotives.map((locomotive) => locomotive.id),
  );
  const cards = mapLazily(locomotives, (locomotive) =>
    createCard(locomotive, keysByLocomotiveId.get(locomotive.id) ?? []),
  );
  return {
    recordCount: locomotives.length,
    summary: source.formatter.formatCount(locomotives.length, 'locomotive'),
    sections: [{ subtitle: formatFilters(source.filters), cards, columnCount: 2 }],
  };
}
