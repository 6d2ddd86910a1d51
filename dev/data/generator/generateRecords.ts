import { ITEM_KINDS } from '@yardbook/core/inventory/schema';
import { JOB_STATUSES } from '@yardbook/core/jobs/schema';
import { LAYOUT_ID, TRACK_TYPES } from '@yardbook/core/layout/schema';
import { TASK_PRIORITIES, TASK_STATUSES } from '@yardbook/core/tasks/schema';
import { GRAMS_PER_OUNCE } from '@yardbook/core/units';
import { LIGHTING_FUNCTION_LABELS, SOUND_FUNCTION_LABELS } from '../functionLabels';
import {
  addCar,
  addItem,
  addJob,
  addLocomotive,
  addRecord,
  addTask,
  getPastTimestamp,
  getRelativeDate,
  MINUTES_PER_DAY,
  type DataSet,
} from '../records';
import type { Random } from './random';
import type { RecordCounts } from './sizes';
import * as vocabulary from './vocabulary';

function createArray<T>(length: number, createElement: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => createElement(index));
}

function generateNotes(random: Random): string | null {
  const sentences = createArray(random.nextInteger(1, 3), () =>
    random.pickElement(vocabulary.NOTES),
  );
  return random.keepOrNull(30, sentences.join(' '));
}

function generateLocomotive(dataSet: DataSet, random: Random): void {
  const roadNumber = random.nextInteger(1, 9999);
  const isDcc = random.nextBoolean(80);
  const hasSound = isDcc && random.nextBoolean(60);
  const functionLabels = hasSound ? SOUND_FUNCTION_LABELS : LIGHTING_FUNCTION_LABELS;
  addLocomotive(
    dataSet,
    {
      roadName: random.pickElement(vocabulary.ROAD_NAMES),
      roadNumber: String(roadNumber),
      model: random.pickElement(vocabulary.LOCOMOTIVE_MODELS),
      manufacturer: random.pickElement(vocabulary.MANUFACTURERS),
      buildYear: random.keepOrNull(85, random.nextInteger(1920, 2020)),
      horsepower: random.keepOrNull(85, random.nextInteger(6, 44) * 100),
      dccAddress: isDcc ? roadNumber : null,
      decoder: isDcc ? random.pickElement(vocabulary.DECODERS) : null,
      hasSound,
      availability: random.nextBoolean(75)
        ? 'Available'
        : random.pickElement(['InShop', 'Stored', 'Retired']),
      couplerOk: random.nextBoolean(70),
      storageLocation: random.keepOrNull(80, random.pickElement(vocabulary.STORAGE_LOCATIONS)),
      storageBox: random.keepOrNull(50, `Box ${random.nextInteger(1, 200)}`),
      storageShelf: random.keepOrNull(50, `Shelf ${random.nextInteger(1, 30)}`),
      notes: generateNotes(random),
      createdAt: getPastTimestamp(dataSet, random.nextInteger(1, 2000 * MINUTES_PER_DAY)),
    },
    isDcc ? functionLabels : [],
  );
}

function generateCar(dataSet: DataSet, random: Random): void {
  const carType = random.pickElement(vocabulary.CAR_TYPES);
  const lengthScaleFeet = random.pickElement([34, 40, 50, 54, 60, 73, 85]);
  const ounces = random.nextInteger(25, 70) / 10;
  const weightUnit = random.nextBoolean(80) ? 'oz' : 'g';
  const emptyWeight = weightUnit === 'oz' ? ounces : Math.round(ounces * GRAMS_PER_OUNCE);
  const loads = createArray(random.nextInteger(0, 3), () => random.pickElement(vocabulary.LOADS));
  addCar(dataSet, {
    reportingMark: random.pickElement(vocabulary.ROAD_NAMES),
    number: String(random.nextInteger(100, 699_999)),
    carType,
    model: `${random.pickElement(vocabulary.MANUFACTURERS)} ${lengthScaleFeet} ft ${carType.toLowerCase()}`,
    emptyWeight: random.keepOrNull(90, emptyWeight),
    loadedWeight: random.keepOrNull(50, Math.ceil(emptyWeight * 1.2)),
    weightUnit,
    lengthScaleFeet,
    buildYear: random.keepOrNull(80, random.nextInteger(1920, 2020)),
    capacity: random.pickElement([40, 50, 70, 100]),
    capacityUnit: 'tons',
    loads: [...new Set(loads)],
    storageLocation: random.keepOrNull(80, random.pickElement(vocabulary.STORAGE_LOCATIONS)),
    notes: generateNotes(random),
  });
}

function generateItem(dataSet: DataSet, random: Random): void {
  const kind = random.pickElement(ITEM_KINDS);
  const product = `${random.pickElement(vocabulary.MANUFACTURERS)} ${random.nextInteger(100, 99_999)}`;
  addItem(dataSet, {
    name: `${product} ${random.pickElement(vocabulary.ITEM_NAMES[kind])}, ${random.pickElement(vocabulary.ITEM_VARIANTS)}`,
    kind,
    categoryId: random.keepOrNull(85, random.pickElement(dataSet.tables.Category).id),
    quantity: random.nextBoolean(60) ? 1 : random.nextInteger(0, 24),
    unitValue: random.keepOrNull(90, random.nextInteger(99, 14_999) / 100),
    storageLocation: random.keepOrNull(85, random.pickElement(vocabulary.STORAGE_LOCATIONS)),
    reorderLevel: random.keepOrNull(10, random.nextInteger(0, 5)),
    askingPrice: random.keepOrNull(8, random.nextInteger(5, 150)),
    notes: generateNotes(random),
  });
}

/** The name is unique for every `index` below the number of prefix and suffix pairs. */
function generateLocation(dataSet: DataSet, random: Random, index: number): void {
  const { TOWN_PREFIXES, TOWN_SUFFIXES } = vocabulary;
  const name = [
    TOWN_PREFIXES[index % TOWN_PREFIXES.length],
    TOWN_SUFFIXES[index % TOWN_SUFFIXES.length],
  ].join(' ');
  const locationId = addRecord(dataSet, 'Location', { name, notes: null, importBatchId: null });
  createArray(random.nextInteger(2, 10), (trackIndex) =>
    addRecord(dataSet, 'Track', {
      locationId,
      name: `Track ${trackIndex + 1}`,
      type: random.pickElement(TRACK_TYPES),
      lengthCm: random.keepOrNull(85, random.nextInteger(30, 400)),
      turnouts: random.nextInteger(0, 4),
    }),
  );
  createArray(random.nextInteger(0, 8), () => {
    const kind = random.nextBoolean(65) ? 'Structure' : 'Device';
    const names = kind === 'Structure' ? vocabulary.STRUCTURES : vocabulary.DEVICES;
    return addRecord(dataSet, 'Fixture', {
      locationId,
      kind,
      name: random.pickElement(names),
      notes: null,
    });
  });
}

function generateJob(dataSet: DataSet, random: Random): void {
  const { Location, Locomotive, RollingStock, Track } = dataSet.tables;
  const status = random.pickElement(JOB_STATUSES);
  const startTrack = random.pickElement(Track);
  const endTrack = random.pickElement(Track);
  const locomotiveCount = status === 'Draft' ? 0 : random.nextInteger(1, 3);
  addJob(dataSet, {
    name: `${random.pickElement(Location).name} ${random.pickElement(vocabulary.JOB_TYPES)}`,
    description: random.keepOrNull(50, `${random.pickElement(vocabulary.LOADS)} and empties.`),
    status,
    startLocationId: startTrack.locationId,
    startTrackId: random.keepOrNull(80, startTrack.id),
    endLocationId: endTrack.locationId,
    endTrackId: random.keepOrNull(80, endTrack.id),
    locomotiveIds: [
      ...new Set(createArray(locomotiveCount, () => random.pickElement(Locomotive).id)),
    ],
    steps: createArray(random.nextInteger(3, 15), () => {
      const { reportingMark, number } = random.pickElement(RollingStock);
      return `${random.pickElement(vocabulary.STEP_ACTIONS)} ${reportingMark} ${number} at ${random.pickElement(Location).name}`;
    }),
  });
}

function generateTask(dataSet: DataSet, random: Random): void {
  const { roadName, roadNumber } = random.pickElement(dataSet.tables.Locomotive);
  addTask(dataSet, {
    title: `${random.pickElement(vocabulary.SERVICE_ACTIONS)}: ${roadName} ${roadNumber}`,
    categoryId: random.keepOrNull(70, random.pickElement(dataSet.tables.Category).id),
    priority: random.pickElement(TASK_PRIORITIES),
    dueDate: random.keepOrNull(70, getRelativeDate(dataSet, random.nextInteger(-60, 180))),
    status: random.pickElement(TASK_STATUSES),
  });
}

function generateReference(dataSet: DataSet, random: Random, index: number): void {
  addRecord(dataSet, 'Reference', {
    title: `${random.pickElement(vocabulary.MANUFACTURERS)} ${random.pickElement(vocabulary.LOCOMOTIVE_MODELS)} parts list`,
    type: 'Link',
    url: `https://example.com/parts/${index + 1}`,
    fileUri: null,
  });
}

function generateServiceEntry(dataSet: DataSet, random: Random): void {
  const { Locomotive, RollingStock } = dataSet.tables;
  const ownerType = random.nextBoolean(60) ? 'loco' : 'car';
  const dayOffset = -random.nextInteger(0, 700);
  addRecord(dataSet, 'ServiceEntry', {
    ownerType,
    ownerId: random.pickElement<{ id: string }>(ownerType === 'loco' ? Locomotive : RollingStock)
      .id,
    date: getRelativeDate(dataSet, dayOffset),
    text: random.pickElement(vocabulary.SERVICE_ACTIONS),
    nextDueDate: random.keepOrNull(30, getRelativeDate(dataSet, dayOffset + 365)),
  });
}

/** Adds every record that has no file. */
export function generateRecords(dataSet: DataSet, random: Random, counts: RecordCounts): void {
  dataSet.tables.Layout.push({
    id: LAYOUT_ID,
    name: 'Continental Divide Lines',
    scale: 'HO',
    gauge: '16.5 mm',
    widthCm: 1200,
    lengthCm: 2400,
    era: '1950 to 1980',
    notes: null,
  });
  for (const name of vocabulary.CATEGORIES) addRecord(dataSet, 'Category', { name });

  // In this order, because later records reference earlier ones.
  const generators = [
    [counts.locomotives, generateLocomotive],
    [counts.cars, generateCar],
    [counts.items, generateItem],
    [counts.locations, generateLocation],
    [counts.jobs, generateJob],
    [counts.tasks, generateTask],
    [counts.links, generateReference],
    [counts.serviceEntries, generateServiceEntry],
  ] as const;
  for (const [count, generateRecord] of generators) {
    for (let index = 0; index < count; index++) generateRecord(dataSet, random, index);
  }
}
