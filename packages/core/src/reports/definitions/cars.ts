import type { Formatter } from '../../text/formatter';
import { formatCarCapacity, formatCarLength, formatCarName } from '../../text/labels';
import {
  formatFilter,
  formatOptional,
  mapLazily,
  type ReportContent,
  type ReportSource,
} from '../content';
import type { Card } from '../engine/cards';
import { BLANK_LINE } from '../engine/lines';
import { defineTable } from '../engine/table';

type CarRow = Awaited<ReturnType<typeof listMatchingCars>>[number];

function listMatchingCars({ database, filters }: ReportSource) {
  let query = database
    .selectFrom('RollingStock')
    .select([
      'reportingMark',
      'number',
      'carType',
      'model',
      'emptyWeight',
      'loadedWeight',
      'weightUnit',
      'lengthScaleFeet',
      'buildYear',
      'capacity',
      'capacityUnit',
      'loads',
      'notes',
    ]);
  if (filters.carType !== undefined) query = query.where('carType', '=', filters.carType);
  return query.orderBy('sortKey').orderBy('id').execute();
}

function createCarFormatters(formatter: Formatter) {
  const { formatWeight } = formatter;
  return {
    formatEmptyWeight: (car: CarRow) =>
      formatOptional(car.emptyWeight, (weight) => formatWeight(weight, car.weightUnit)),
    formatLoadedWeight: (car: CarRow) =>
      formatOptional(car.loadedWeight, (weight) => formatWeight(weight, car.weightUnit)),
    formatLength: (car: CarRow) => formatCarLength(car, formatter),
    formatCapacity: (car: CarRow) => formatCarCapacity(car, formatter),
    formatLoads: (car: CarRow) => car.loads.join(', '),
  };
}

export async function loadRollingStockReport(source: ReportSource): Promise<ReportContent> {
  const cars = await listMatchingCars(source);
  const formatters = createCarFormatters(source.formatter);
  const table = defineTable<CarRow>({
    columns: [
      { heading: 'Car', width: 112, style: 'strong', getText: formatCarName },
      { heading: 'Type', getText: (car) => car.carType, getDetail: (car) => car.model },
      { heading: 'Loads', getText: formatters.formatLoads },
      {
        heading: 'Built',
        width: 44,
        align: 'right',
        getText: (car) => formatOptional(car.buildYear, String),
      },
      { heading: 'Length', width: 52, align: 'right', getText: formatters.formatLength },
      { heading: 'Empty', width: 60, align: 'right', getText: formatters.formatEmptyWeight },
      { heading: 'Loaded', width: 60, align: 'right', getText: formatters.formatLoadedWeight },
      { heading: 'Capacity', width: 88, align: 'right', getText: formatters.formatCapacity },
    ],
    groups: [{ records: cars }],
    getNote: (car) => car.notes,
  });
  return {
    recordCount: cars.length,
    summary: source.formatter.formatCount(cars.length, 'car'),
    sections: [{ subtitle: formatFilter('Type', source.filters.carType), tables: [table] }],
  };
}

type CardField = [label: string, value: string | null];

/** The line on which the owner writes the car's home yard. */
const RETURN_TABLE = defineTable({
  columns: [
    { heading: '', width: 64, style: 'caption', getText: () => 'If empty, return to' },
    { heading: '', getGraphic: () => BLANK_LINE },
  ],
  groups: [{ records: [null] }],
});

function createCard(car: CarRow, formatters: ReturnType<typeof createCarFormatters>): Card {
  const fields: CardField[] = [
    ['Length', formatters.formatLength(car)],
    ['Built', formatOptional(car.buildYear, String)],
    ['Empty', formatters.formatEmptyWeight(car)],
    ['Loaded', formatters.formatLoadedWeight(car)],
    ['Capacity', formatters.formatCapacity(car)],
    ['Loads', formatters.formatLoads(car)],
  ];
  const fieldTable = defineTable<CardField>({
    columns: [
      { heading: '', width: 64, style: 'caption', getText: ([label]) => label },
      { heading: '', style: 'strong', getText: ([, value]) => value },
    ],
    groups: [{ records: fields }],
  });
  return {
    title: formatCarName(car),
    subtitle: car.carType,
    tables: [fieldTable, RETURN_TABLE],
    footnote: car.model ?? '',
  };
}

export async function loadCarCards(source: ReportSource): Promise<ReportContent> {
  const cars = await listMatchingCars(source);
  const formatters = createCarFormatters(source.formatter);
  const cards = mapLazily(cars, (car) => createCard(car, formatters));
  return {
    recordCount: cars.length,
    summary: source.formatter.formatCount(cars.length, 'car'),
    sections: [{ subtitle: formatFilter('Type', source.filters.carType), cards, columnCount: 3 }],
  };
}
