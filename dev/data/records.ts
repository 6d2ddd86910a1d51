import { toCalendarDate } from '@yardbook/core/calendarDate';
import type { CoreContext } from '@yardbook/core/context';
import {
  RECORD_SCHEMAS,
  type Database,
  type Records,
  type TableName,
} from '@yardbook/core/database/tables';
import { insertRecords } from '@yardbook/core/database/writeRecords';
import { createBlankItem } from '@yardbook/core/inventory/schema';
import { createFunctionKeyRecords } from '@yardbook/core/locomotives/commands';
import { createBlankLocomotive, MAX_SHORT_ADDRESS } from '@yardbook/core/locomotives/schema';
import { createBlankCar } from '@yardbook/core/rollingStock/schema';

const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];
const LATCHING_LABEL_PATTERN = /bell|light|brake|mute|start|beacon/i;

/** Records collected in memory, to be inserted in one transaction. */
export interface DataSet {
  tables: { [T in TableName]: Records[T][] };
  createId: () => string;
  now: Date;
}

export function createDataSet({
  createId,
  getNow,
}: Pick<CoreContext, 'createId' | 'getNow'>): DataSet {
  const tables = Object.fromEntries<unknown>(TABLE_NAMES.map((tableName) => [tableName, []]));
  return { tables: tables as DataSet['tables'], createId, now: getNow() };
}

export async function insertDataSet(database: Database, { tables }: DataSet): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const tableName of TABLE_NAMES)
      await insertRecords(transaction, tableName, tables[tableName]);
  });
}

export async function isDatabaseEmpty(database: Database): Promise<boolean> {
  for (const tableName of TABLE_NAMES) {
    if (await database.selectFrom(tableName).selectAll().limit(1).executeTakeFirst()) return false;
  }
  return true;
}

/** Adds a record with a new id, and returns that id. */
export function addRecord<T extends Exclude<TableName, 'Layout' | 'JobLoco' | 'ColumnPref'>>(
  dataSet: DataSet,
  tableName: T,
  fields: Omit<Records[T], 'id'>,
): string {
  const id = dataSet.createId();
  dataSet.tables[tableName].push({ id, ...fields } as Records[T]);
  return id;
}

/** `functionLabels[0]` labels F1. A `dccAddress` makes the locomotive DCC. */
export function addLocomotive(
  dataSet: DataSet,
  fields: Partial<Records['Locomotive']>,
  functionLabels: readonly string[] = [],
): string {
  const { functionKeys, photos, ...blankFields } = createBlankLocomotive();
  const createdAt = fields.createdAt ?? dataSet.now.toISOString();
  const id = addRecord(dataSet, 'Locomotive', {
    ...blankFields,
    control: fields.dccAddress ? 'DCC' : 'DC',
    isLongAddress: (fields.dccAddress ?? 0) > MAX_SHORT_ADDRESS,
    f0Label: fields.dccAddress ? 'Headlight' : '',
    importBatchId: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
  const labeledKeys = functionKeys.map((_, index) => {
    const label = functionLabels[index] ?? '';
    return { label, latching: LATCHING_LABEL_PATTERN.test(label) };
  });
  dataSet.tables.FunctionKey.push(...createFunctionKeyRecords(id, labeledKeys, dataSet.createId));
  return id;
}

export function addCar(dataSet: DataSet, fields: Partial<Records['RollingStock']>): string {
  const { photos, ...blankFields } = createBlankCar('oz');
  return addRecord(dataSet, 'RollingStock', { ...blankFields, importBatchId: null, ...fields });
}

export function addItem(dataSet: DataSet, fields: Partial<Records['InventoryItem']>): string {
  const { photos, ...blankFields } = createBlankItem();
  return addRecord(dataSet, 'InventoryItem', {
    ...blankFields,
    forSale: typeof fields.askingPrice === 'number',
    importBatchId: null,
    ...fields,
  });
}

/** Returns `dataSet.now` moved by a number of minutes, which is negative for the past. */
function offsetNow({ now }: DataSet, minutes: number): Date {
  return new Date(now.getTime() + minutes * 60_000);
}

export function getPastTimestamp(dataSet: DataSet, minutesAgo: number): string {
  return offsetNow(dataSet, -minutesAgo).toISOString();
}

export const MINUTES_PER_DAY = 24 * 60;

/** `dayOffset` is negative for the past. */
export function getRelativeDate(dataSet: DataSet, dayOffset: number): string {
  return toCalendarDate(offsetNow(dataSet, dayOffset * MINUTES_PER_DAY));
}

interface JobFields extends Omit<Records['Job'], 'id' | 'sortOrder' | 'startedAt' | 'finishedAt'> {
  locomotiveIds: string[];
  steps: string[];
}

/** An Active job started 24 minutes ago and has half of its steps done; a Done job ran yesterday. */
export function addJob(dataSet: DataSet, { locomotiveIds, steps, ...fields }: JobFields): void {
  const isDone = fields.status === 'Done';
  const hasStarted = isDone || fields.status === 'Active';
  const startMinutesAgo = isDone ? MINUTES_PER_DAY : 24;
  const jobId = addRecord(dataSet, 'Job', {
    ...fields,
    sortOrder: dataSet.tables.Job.length,
    startedAt: hasStarted ? getPastTimestamp(dataSet, startMinutesAgo) : null,
    finishedAt: isDone ? getPastTimestamp(dataSet, startMinutesAgo - 45) : null,
  });
  for (const [order, text] of steps.entries()) {
    const isCompleted = isDone || (hasStarted && order < steps.length / 2);
    const completedAt = isCompleted ? getPastTimestamp(dataSet, startMinutesAgo - order - 1) : null;
    addRecord(dataSet, 'JobStep', { jobId, order, text, completedAt });
  }
  dataSet.tables.JobLoco.push(...locomotiveIds.map((locomotiveId) => ({ jobId, locomotiveId })));
}

export function addTask(
  dataSet: DataSet,
  fields: Omit<Records['Task'], 'id' | 'startedAt' | 'finishedAt'>,
): void {
  addRecord(dataSet, 'Task', {
    ...fields,
    startedAt: fields.status === 'Open' ? null : getPastTimestamp(dataSet, MINUTES_PER_DAY + 95),
    finishedAt: fields.status === 'Done' ? getPastTimestamp(dataSet, MINUTES_PER_DAY) : null,
  });
}
