import type { Availability } from '@yardbook/core/locomotives/schema';
import type { PhotoOwner } from '@yardbook/core/photos/schema';
import { drawBoxcar, drawLocomotive } from '../drawings';
import { LIGHTING_FUNCTION_LABELS, SOUND_FUNCTION_LABELS } from '../functionLabels';
import {
  addCar,
  addLocomotive,
  addRecord,
  getPastTimestamp,
  getRelativeDate,
  MINUTES_PER_DAY,
  type DataSet,
} from '../records';

import { getByName } from './getByName';

export interface SampleDrawing extends PhotoOwner {
  svg: string;
}

type LocomotiveRow = [
  name: string,
  model: string,
  manufacturer: string,
  buildYear: number,
  horsepower: number,
  decoder: 'sound' | 'motor' | null,
  availability: Availability,
  photoColors: string[],
];

const LOCOMOTIVES: LocomotiveRow[] = [
  ['ATSF 2417', 'CF7', 'Rapido', 1974, 1500, 'sound', 'Available', ['#1f5fa8']],
  ['BN 2085', 'GP38-2', 'Atlas', 1972, 2000, 'sound', 'Available', ['#1f7a4d', '#4d6b55']],
  ['MILW 156', 'SD40-2', 'Kato', 1973, 3000, 'motor', 'InShop', ['#c8571b']],
  ['SP 4449', 'GS-4', 'Bachmann', 1941, 5500, null, 'Stored', []],
  ['UP 1004', 'SW7', 'Broadway', 1950, 1200, 'sound', 'Available', ['#c99700']],
  ['CNW 4160', 'GP7', 'Walthers', 1952, 1500, 'motor', 'Available', ['#2f5d3a']],
  ['DRGW 3011', 'GP30', 'Walthers', 1962, 2250, 'sound', 'Available', ['#33363b']],
  ['E&W 9', 'S-2', 'Atlas', 1946, 1000, 'motor', 'Available', ['#8c2331']],
  ['E&W 10', 'RS-3', 'Bowser', 1953, 1600, null, 'Retired', []],
  ['SOO 715', 'GP35', 'Athearn', 1964, 2500, 'sound', 'Available', ['#c0282d']],
];

const DECODERS = { sound: 'ESU LokSound 5', motor: 'Digitrax DH166' };
const FUNCTION_LABELS = { sound: SOUND_FUNCTION_LABELS, motor: LIGHTING_FUNCTION_LABELS };

type CarRow = [
  name: string,
  carType: string,
  emptyOunces: number,
  lengthScaleFeet: number,
  buildYear: number,
  capacityTons: number | null,
  loads: string[],
  photoColor?: string,
];

const CARS: CarRow[] = [
  ['ATSF 49212', 'Boxcar', 3.9, 40, 1956, 50, ['Feed', 'Paper', 'Canned goods'], '#8a3b28'],
  ['GATX 72114', 'Tank car', 3.6, 42, 1966, 70, ['Corn syrup']],
  ['BN 456031', 'Covered hopper', 4.7, 54, 1972, 100, ['Grain', 'Fertilizer']],
  ['DRGW 56210', 'Gondola', 4.2, 52, 1961, 70, ['Scrap', 'Pipe']],
  ['TTX 98104', 'Flatcar', 3.1, 60, 1968, 70, ['Machinery']],
  ['MILW 992', 'Caboose', 3.4, 34, 1951, null, []],
  ['N&W 11842', 'Hopper', 3.5, 36, 1958, 70, ['Coal']],
  ['N&W 11907', 'Hopper', 3.5, 36, 1958, 70, ['Coal']],
  ['TTZX 86331', 'Centerbeam', 5.8, 73, 1977, 100, ['Lumber']],
  ['SP 651420', 'Boxcar', 4.4, 50, 1964, 70, ['Plywood', 'Paper'], '#6e3226'],
  ['UP 5480', 'Coach', 6.6, 85, 1960, null, []],
  ['PFE 45618', 'Reefer', 3.8, 40, 1953, 40, ['Produce'], '#d0761c'],
  ['E&W 0042', 'Gondola', 2.9, 40, 1948, 50, ['Ties', 'Ballast']],
  ['E&W 301', 'Caboose', 3.2, 30, 1947, null, []],
  ['CNW 170522', 'Covered hopper', 4.6, 54, 1973, 100, ['Grain']],
  ['SOO 17744', 'Boxcar', 4.5, 50, 1969, 70, ['Paper']],
];

const SERVICE_ENTRIES: [
  ownerName: string,
  daysAgo: number,
  text: string,
  dueInDays: number | null,
][] = [
  ['BN 2085', 210, 'Installed sound decoder and speaker', null],
  ['BN 2085', 35, 'Cleaned wheels and oiled bearings', 145],
  ['MILW 156', 6, 'Rear truck binds; ordered a new gear set', 8],
  ['UP 1004', 200, 'Greased the gear towers', -20],
  ['ATSF 49212', 60, 'Fitted metal wheels and No. 148 couplers', null],
];

/** Returns the ids by name, such as "BN 2085", and the drawings to store as photos. */
export function addSampleRoster(dataSet: DataSet) {
  const owners = new Map<string, { ownerType: 'loco' | 'car'; ownerId: string }>();
  const drawings: SampleDrawing[] = [];

  for (const [index, row] of LOCOMOTIVES.entries()) {
    const [name, model, manufacturer, buildYear, horsepower, decoder, availability, colors] = row;
    const [roadName = '', roadNumber = ''] = name.split(' ');
    const isOnLayout = availability === 'Available';
    const ownerId = addLocomotive(
      dataSet,
      {
        roadName,
        roadNumber,
        model,
        manufacturer,
        buildYear,
        horsepower,
        availability,
        dccAddress: decoder && Number(roadNumber),
        decoder: decoder && DECODERS[decoder],
        hasSound: decoder === 'sound',
        couplerOk: isOnLayout,
        storageLocation: isOnLayout ? 'Train room' : 'Workshop',
        storageBox: String(index + 1),
        storageShelf: isOnLayout ? 'A' : 'C',
        notes: availability === 'InShop' ? 'Waiting for a replacement gear set.' : null,
        createdAt: getPastTimestamp(dataSet, (index + 1) * 30 * MINUTES_PER_DAY),
      },
      decoder ? FUNCTION_LABELS[decoder] : [],
    );
    owners.set(name, { ownerType: 'loco', ownerId });
    for (const color of colors)
      drawings.push({
        ownerType: 'loco',
        ownerId,
        svg: drawLocomotive(color, roadName, roadNumber),
      });
  }

  for (const row of CARS) {
    const [name, carType, emptyWeight, lengthScaleFeet, buildYear, capacity, loads, color] = row;
    const [reportingMark = '', number = ''] = name.split(' ');
    const ownerId = addCar(dataSet, {
      reportingMark,
      number,
      carType,
      emptyWeight,
      lengthScaleFeet,
      buildYear,
      capacity,
      loads,
      model: `${lengthScaleFeet} ft ${carType.toLowerCase()}`,
      loadedWeight: capacity && Math.ceil(emptyWeight) + 0.5,
      capacityUnit: capacity ? 'tons' : null,
      storageLocation: 'Train room',
    });
    owners.set(name, { ownerType: 'car', ownerId });
    if (color)
      drawings.push({ ownerType: 'car', ownerId, svg: drawBoxcar(color, reportingMark, number) });
  }

  for (const [ownerName, daysAgo, text, dueInDays] of SERVICE_ENTRIES) {
    addRecord(dataSet, 'ServiceEntry', {
      ...getByName(owners, ownerName),
      text,
      date: getRelativeDate(dataSet, -daysAgo),
      nextDueDate: dueInDays === null ? null : getRelativeDate(dataSet, dueInDays),
    });
  }
  return { owners, drawings };
}
