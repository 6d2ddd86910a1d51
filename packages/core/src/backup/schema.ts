import { z } from 'zod';
import type { TableName } from '../database/tables';
import { createStoredPathSchema, PDF_DIRECTORY, PHOTO_DIRECTORY } from '../files/paths';
import { BYTES_PER_MEGABYTE } from '../limits';
import { preferencesSchema } from '../preferences/schema';
import { timestampSchema } from '../validation/fields';

// docs/backup-format.md describes this format. Released versions must stay readable.

export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'backup.json';
export const MAX_MANIFEST_BYTES = 500 * BYTES_PER_MEGABYTE;

/** Each table's key in the manifest's `tables` object. */
export const TABLE_KEYS = {
  Layout: 'layout',
  ImportBatch: 'importBatches',
  Category: 'categories',
  Locomotive: 'locomotives',
  FunctionKey: 'functionKeys',
  RollingStock: 'rollingStock',
  Location: 'locations',
  Track: 'tracks',
  Fixture: 'fixtures',
  Job: 'jobs',
  JobStep: 'jobSteps',
  JobLoco: 'jobLocos',
  InventoryItem: 'inventoryItems',
  Task: 'tasks',
  Reference: 'references',
  Photo: 'photos',
  ServiceEntry: 'serviceEntries',
  ColumnPref: 'columnPrefs',
} as const satisfies Record<TableName, string>;

const mediaPathSchema = z.union([
  createStoredPathSchema(PHOTO_DIRECTORY),
  createStoredPathSchema(PDF_DIRECTORY),
]);

const backupFileSchema = z.object({
  path: mediaPathSchema,
  byteCount: z.int().min(0),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
});

/** The only field that every future version keeps. */
export const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** Every field of the manifest except `tables`. */
export const headerSchema = versionSchema.extend({
  createdAt: timestampSchema,
  preferences: preferencesSchema,
  files: z.array(backupFileSchema),
  /** Paths that records reference, but that were absent or unreadable when the backup was made. */
  missingFiles: z.array(mediaPathSchema),
});

export type BackupFile = z.infer<typeof backupFileSchema>;
export type BackupHeader = z.infer<typeof headerSchema>;
