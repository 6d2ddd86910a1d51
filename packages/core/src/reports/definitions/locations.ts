import { groupByKey } from '../../arrays';
import {
  getLayoutTotals,
  listFixtures,
  listLocationSummaries,
  listTracks,
  type LocationSummary,
} from '../../layout/queries';
import { joinParts } from '../../text/joinParts';
import { formatFilter, formatOptional, type ReportContent, type ReportSource } from '../content';
import { defineTable, type Column, type Group } from '../engine/table';

const COUNT_COLUMNS = [
  ['Tracks', 'trackCount'],
  ['Turnouts', 'turnoutCount'],
  ['Structures', 'structureCount'],
  ['Devices', 'deviceCount'],
] as const;

/** A track, a structure or a device. */
interface DetailRow {
  locationId: string;
  name: string;
  kind: string;
  lengthCm: number | null;
  turnouts: number | null;
  notes: string | null;
}

async function listDetailRows({ database }: ReportSource): Promise<DetailRow[]> {
  const tracks = await listTracks(database);
  const fixtures = await listFixtures(database);
  const fixtureRows = fixtures.map((fixture) => ({ ...fixture, lengthCm: null, turnouts: null }));
  return [
    ...tracks.map((track) => ({ ...track, kind: `${track.type} track`, notes: null })),
    ...fixtureRows.filter((row) => row.kind === 'Structure'),
    ...fixtureRows.filter((row) => row.kind === 'Device'),
  ];
}

export async function loadLocationsSummary(source: ReportSource): Promise<ReportContent> {
  const { formatCount, formatLength, formatNumber } = source.formatter;
  const locations = await listLocationSummaries(source.database);
  const totals = await getLayoutTotals(source.database);
  const rowsByLocationId = groupByKey(await listDetailRows(source), (row) => row.locationId);

  const summaryTable = defineTable<LocationSummary>({
    columns: [
      { heading: 'Location', style: 'strong', getText: (location) => location.name },
      ...COUNT_COLUMNS.map(([heading, key]): Column<LocationSummary> => ({
        heading,
        width: 84,
        align: 'right',
        getText: (location) => formatNumber(location[key]),
      })),
    ],
    groups: [{ records: locations }],
    getNote: (location) => location.notes,
    total: {
      label: 'Layout total',
      values: COUNT_COLUMNS.map(([, key]) => formatNumber(totals[key])),
    },
  });

  const detailTable = defineTable<DetailRow>({
    columns: [
      { heading: 'Tracks, structures and devices', getText: (row) => row.name },
      { heading: 'Kind', width: 110, getText: (row) => row.kind },
      {
        heading: 'Length',
        width: 100,
        align: 'right',
        getText: (row) => formatOptional(row.lengthCm, formatLength),
      },
      {
        heading: 'Turnouts',
        width: 84,
        align: 'right',
        getText: (row) => formatOptional(row.turnouts, formatNumber),
      },
    ],
    groups: locations.flatMap((location): Group<DetailRow>[] => {
      const records = rowsByLocationId.get(location.id);
      return records ? [{ heading: location.name, records }] : [];
    }),
    getNote: (row) => row.notes,
  });

  return {
    recordCount: totals.locationCount,
    summary: joinParts([
      formatCount(totals.locationCount, 'location'),
      formatCount(totals.turnoutCount, 'turnout'),
    ]),
    sections: [
      { subtitle: formatFilter('Locations', undefined), tables: [summaryTable, detailTable] },
    ],
  };
}
