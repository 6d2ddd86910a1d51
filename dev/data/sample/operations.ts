import type { JobStatus } from '@yardbook/core/jobs/schema';
import { LAYOUT_ID, type Track } from '@yardbook/core/layout/schema';
import { CENTIMETERS_PER_INCH } from '@yardbook/core/units';
import { addJob, addRecord, type DataSet } from '../records';
import { getByName } from './getByName';

interface SampleLocation {
  name: string;
  notes: string | null;
  tracks: [name: string, type: Track['type'], lengthInches: number, turnouts: number][];
  structures: string[];
  devices: string[];
}

const LOCATIONS: SampleLocation[] = [
  {
    name: 'Easton Yard',
    notes: 'Division point on the lower deck.',
    tracks: [
      ['Main', 'Main', 168, 4],
      ['Lead', 'Yard', 72, 6],
      ['Track 1', 'Yard', 96, 2],
      ['Track 2', 'Yard', 90, 2],
      ['Track 5', 'Yard', 66, 1],
      ['Engine service', 'Spur', 30, 3],
    ],
    structures: ['Depot', 'Engine house', 'Sand tower', 'Yard office'],
    devices: ['Command station', 'Switch machine panel'],
  },
  {
    name: 'Mill Creek',
    notes: 'The runaround holds six 40 ft cars.',
    tracks: [
      ['Main', 'Main', 110, 2],
      ['Siding', 'Siding', 48, 2],
      ['Team spur', 'Spur', 24, 1],
      ['Feed mill', 'Spur', 30, 2],
    ],
    structures: ['Feed mill', 'Freight house', 'Fuel dealer'],
    devices: ['Crossing flashers'],
  },
  {
    name: 'Black Rock',
    notes: null,
    tracks: [
      ['Main', 'Main', 84, 2],
      ['Tipple 1', 'Spur', 42, 2],
      ['Tipple 2', 'Spur', 42, 1],
    ],
    structures: ['Coal tipple', 'Company store'],
    devices: ['Uncoupling magnet'],
  },
  {
    name: 'Summit',
    notes: 'Top of the 2.5% grade.',
    tracks: [
      ['Main', 'Main', 120, 2],
      ['Passing siding', 'Siding', 96, 2],
    ],
    structures: ['Train order office', 'Water tank'],
    devices: ['Block signal'],
  },
  {
    name: 'West Staging',
    notes: null,
    tracks: [
      ['Track 1', 'Staging', 108, 2],
      ['Track 2', 'Staging', 108, 2],
      ['Track 3', 'Staging', 102, 2],
      ['Track 4', 'Staging', 96, 1],
    ],
    structures: [],
    devices: ['Occupancy detector'],
  },
];

interface SampleJob {
  name: string;
  description: string | null;
  status: JobStatus;
  /** "Location/Track" */
  start: string;
  end: string;
  locomotives: string[];
  steps: string[];
}

const JOBS: SampleJob[] = [
  {
    name: 'Mill Creek Turn',
    description: 'Weekday local. Keep the highway crossing clear.',
    status: 'Active',
    start: 'Easton Yard/Track 2',
    end: 'Mill Creek/Team spur',
    locomotives: ['BN 2085', 'UP 1004'],
    steps: [
      'Pick up 4 cars from Track 2',
      'Get clearance to Mill Creek',
      'Run around the train at the siding',
      'Spot ATSF 49212 at the feed mill',
      'Pull 2 empties from the team spur',
      'Tie down and report to dispatcher',
    ],
  },
  {
    name: 'Coal Drag',
    description: 'Loads west, 15 mph on the grade.',
    status: 'Ready',
    start: 'Black Rock/Tipple 1',
    end: 'West Staging/Track 4',
    locomotives: ['MILW 156'],
    steps: [
      'Pull the loads from Tipple 1',
      'Add the caboose',
      'Test the air brakes',
      'Meet the eastbound at Summit',
      'Park on staging Track 4',
    ],
  },
  {
    name: 'Yard Switcher',
    description: null,
    status: 'Ready',
    start: 'Easton Yard/Lead',
    end: 'Easton Yard/Track 5',
    locomotives: ['ATSF 2417'],
    steps: [
      'Pull Track 1 onto the lead',
      'Sort Mill Creek cars to Track 2',
      'Shove westbound cars to Track 5',
    ],
  },
  {
    name: 'Night Mail',
    description: null,
    status: 'Draft',
    start: 'Easton Yard/Main',
    end: 'Summit/Main',
    locomotives: [],
    steps: [],
  },
  {
    name: 'Morning Transfer',
    description: 'Interchange cars for Easton.',
    status: 'Done',
    start: 'West Staging/Track 1',
    end: 'Easton Yard/Track 1',
    locomotives: ['DRGW 3011'],
    steps: [
      'Leave staging on a clear signal',
      'Set retainers at Summit',
      'Yard the train on Track 1',
    ],
  },
];

export function addSampleOperations(
  dataSet: DataSet,
  locomotivesByName: ReadonlyMap<string, { ownerId: string }>,
): void {
  dataSet.tables.Layout.push({
    id: LAYOUT_ID,
    name: 'Easton & Western',
    scale: 'HO',
    gauge: '16.5 mm',
    widthCm: 144 * CENTIMETERS_PER_INCH,
    lengthCm: 216 * CENTIMETERS_PER_INCH,
    era: '1974',
    notes: 'Point to point, two decks',
  });

  const tracksByPath = new Map<string, { locationId: string; trackId: string }>();
  for (const { tracks, structures, devices, ...location } of LOCATIONS) {
    const locationId = addRecord(dataSet, 'Location', { ...location, importBatchId: null });
    for (const [name, type, lengthInches, turnouts] of tracks) {
      const lengthCm = lengthInches * CENTIMETERS_PER_INCH;
      const trackId = addRecord(dataSet, 'Track', { locationId, name, type, lengthCm, turnouts });
      tracksByPath.set(`${location.name}/${name}`, { locationId, trackId });
    }
    for (const name of structures)
      addRecord(dataSet, 'Fixture', { locationId, kind: 'Structure', name, notes: null });
    for (const name of devices)
      addRecord(dataSet, 'Fixture', { locationId, kind: 'Device', name, notes: null });
  }

  for (const { start, end, locomotives, ...job } of JOBS) {
    const startTrack = getByName(tracksByPath, start);
    const endTrack = getByName(tracksByPath, end);
    addJob(dataSet, {
      ...job,
      startLocationId: startTrack.locationId,
      startTrackId: startTrack.trackId,
      endLocationId: endTrack.locationId,
      endTrackId: endTrack.trackId,
      locomotiveIds: locomotives.map((name) => getByName(locomotivesByName, name).ownerId),
    });
  }
}
