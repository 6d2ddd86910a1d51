import {
  fixtureInputSchema,
  locationInputSchema,
  trackInputSchema,
  type FixtureInput,
  type LocationInput,
  type TrackInput,
} from '../../layout/schema';
import { joinParts } from '../../text/joinParts';
import { createNameKey } from '../../text/normalization';
import type { CellReader } from '../cellReader';
import type { ImportMapping } from '../mapping';
import type { Choices } from '../values/keywords';
import { TRACK_LENGTH_SPELLINGS } from '../values/units';
import { NOTES_FIELD, type ImportField } from './field';
import { readLength } from './readLength';

/** One row names a location and, optionally, one of its tracks and one of its fixtures. */
export interface ImportedLocationRow {
  target: 'locations';
  input: LocationInput;
  track: TrackInput | null;
  fixture: FixtureInput | null;
}

const TRACK_TYPE_CHOICES: Choices<TrackInput['type']> = {
  Main: ['Main', 'main line'],
  Siding: ['Siding', 'passing siding', 'runaround', 'interchange', 'C/I'],
  Spur: ['Spur', 'industry', 'team track'],
  Yard: ['Yard'],
  Staging: ['Staging', 'fiddle yard'],
};

const FIXTURE_KIND_CHOICES: Choices<FixtureInput['kind']> = {
  Structure: ['Structure', 'building'],
  Device: ['Device'],
};

export const LOCATION_FIELDS: ImportField[] = [
  {
    key: 'name',
    label: 'Location',
    type: 'text',
    aliases: 'locationname town station place name bahnhof',
    isRequired: true,
  },
  { ...NOTES_FIELD, label: 'Location notes', aliases: `notes ${NOTES_FIELD.aliases ?? ''}` },
  { key: 'trackName', label: 'Track', type: 'text', aliases: 'trackname gleis' },
  {
    key: 'trackType',
    label: 'Track type',
    type: 'choice',
    aliases: 'type',
    choices: TRACK_TYPE_CHOICES,
  },
  {
    key: 'lengthCm',
    label: 'Track length',
    type: 'decimal',
    aliases: 'length len lange',
    units: TRACK_LENGTH_SPELLINGS,
    storedUnit: 'cm',
  },
  { key: 'turnouts', label: 'Turnouts', type: 'integer', aliases: 'switches points weichen' },
  {
    key: 'fixtureName',
    label: 'Structure or device',
    type: 'text',
    aliases: 'structure building fixture',
  },
  {
    key: 'fixtureKind',
    label: 'Structure or device kind',
    type: 'choice',
    aliases: 'fixturekind kind',
    choices: FIXTURE_KIND_CHOICES,
  },
  {
    key: 'fixtureNotes',
    label: 'Structure or device notes',
    type: 'text',
    aliases: 'structurenotes fixturenotes',
  },
];

function readTrack(reader: CellReader, mapping: ImportMapping): TrackInput | null {
  const name = reader.readText('trackName');
  const type = reader.readChoice('trackType', TRACK_TYPE_CHOICES);
  const lengthCm = readLength(reader, 'lengthCm', 'cm', mapping.scale);
  const turnouts = reader.readNumber('turnouts') ?? 0;
  if (!name && !type && !lengthCm && !turnouts) return null;
  if (!reader.readText('trackType'))
    reader.warnings.push('No track type is given; Siding is used.');
  return reader.validate(
    trackInputSchema,
    { name, type: type ?? 'Siding', lengthCm, turnouts },
    { name: 'trackName' },
  );
}

function readFixture(reader: CellReader): FixtureInput | null {
  const name = reader.readText('fixtureName');
  const notes = reader.readText('fixtureNotes');
  const kind = reader.readChoice('fixtureKind', FIXTURE_KIND_CHOICES);
  if (!name && !notes && !kind) return null;
  return reader.validate(
    fixtureInputSchema,
    { kind: kind ?? 'Structure', name, notes },
    { name: 'fixtureName', notes: 'fixtureNotes' },
  );
}

export function readLocationRow(reader: CellReader, mapping: ImportMapping): ImportedLocationRow {
  const track = readTrack(reader, mapping);
  const fixture = readFixture(reader);
  const input = reader.validate(locationInputSchema, {
    name: reader.readText('name'),
    notes: reader.readNotes(),
  });
  return { target: 'locations', input, track, fixture };
}

/**
 * Groups rows into locations by name. A row with no track and no fixture always starts a new
 * location, so that two exported locations with the same name stay separate.
 */
export function groupLocationRows<T extends { record: ImportedLocationRow }>(
  rows: readonly T[],
): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  const latestGroups = new Map<string, T[]>();
  for (const row of rows) {
    const { input, track, fixture } = row.record;
    const nameKey = createNameKey(input.name);
    const latestGroup = latestGroups.get(nameKey);
    if (latestGroup && (track ?? fixture)) {
      latestGroup.push(row);
    } else {
      const group: [T] = [row];
      groups.push(group);
      latestGroups.set(nameKey, group);
    }
  }
  return groups;
}

export function mergeLocationRows(
  rows: [{ record: ImportedLocationRow }, ...{ record: ImportedLocationRow }[]],
) {
  const distinctNotes = new Set(rows.map(({ record }) => record.input.notes));
  return {
    name: rows[0].record.input.name,
    notes: joinParts(Array.from(distinctNotes), '\n') || null,
    tracks: rows.flatMap(({ record }) => record.track ?? []),
    fixtures: rows.flatMap(({ record }) => record.fixture ?? []),
  };
}
