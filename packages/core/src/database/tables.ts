import type { Kysely } from 'kysely';
import type { z } from 'zod';
import { categorySchema } from '../categories/schema';
import { importBatchSchema } from '../import/schema';
import { itemSchema } from '../inventory/schema';
import { jobLocoSchema, jobSchema, jobStepSchema } from '../jobs/schema';
import { fixtureSchema, layoutSchema, locationSchema, trackSchema } from '../layout/schema';
import { functionKeySchema, locomotiveSchema } from '../locomotives/schema';
import { photoSchema } from '../photos/schema';
import { referenceSchema } from '../references/schema';
import { carSchema, columnPrefSchema } from '../rollingStock/schema';
import { serviceEntrySchema } from '../serviceLog/schema';
import { taskSchema } from '../tasks/schema';
import type { DerivedColumns } from './derivedColumns';

/** Every table's record schema, with referenced tables before the tables that reference them. */
export const RECORD_SCHEMAS = {
  Layout: layoutSchema,
  ImportBatch: importBatchSchema,
  Category: categorySchema,
  Locomotive: locomotiveSchema,
  FunctionKey: functionKeySchema,
  RollingStock: carSchema,
  Location: locationSchema,
  Track: trackSchema,
  Fixture: fixtureSchema,
  Job: jobSchema,
  JobStep: jobStepSchema,
  JobLoco: jobLocoSchema,
  InventoryItem: itemSchema,
  Task: taskSchema,
  Reference: referenceSchema,
  Photo: photoSchema,
  ServiceEntry: serviceEntrySchema,
  ColumnPref: columnPrefSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;

/** A record is a row without its derived columns. */
export type Records = { [T in TableName]: z.infer<(typeof RECORD_SCHEMAS)[T]> };

type Tables = {
  [T in TableName]: T extends keyof DerivedColumns ? Records[T] & DerivedColumns[T] : Records[T];
};

/** The connection or a transaction. Using the connection inside its own transaction deadlocks. */
export type Database = Kysely<Tables>;

export function listRecordColumns<T extends TableName>(tableName: T) {
  return Object.keys(RECORD_SCHEMAS[tableName].shape) as (keyof Records[T] & string)[];
}
