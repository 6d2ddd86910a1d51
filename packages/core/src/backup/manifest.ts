import { z } from 'zod';
import { RECORD_SCHEMAS, type Records, type TableName } from '../database/tables';
import { MAX_TEXT_LENGTH } from '../limits';
import { CorruptBackupError, NewerBackupError, NotABackupError } from './errors';
import type { SplitManifest } from './manifestSplitter';
import {
  FORMAT_VERSION,
  headerSchema,
  MANIFEST_NAME,
  TABLE_KEYS,
  versionSchema,
  type BackupHeader,
} from './schema';
import { mapTables, type RecordCounts } from './tableData';

export interface Manifest extends BackupHeader {
  recordCounts: RecordCounts;
  /** Parses and validates the table's records, a page at a time. */
  readPages<T extends TableName>(
    tableName: T,
    consumePage: (records: Records[T][]) => Promise<void>,
  ): Promise<void>;
}

/** Requires every table, and rejects an unknown one, whose records a restore would drop. */
const outlineSchema = headerSchema.extend({
  tables: z.record(z.enum(Object.values(TABLE_KEYS)), z.array(z.number())),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new CorruptBackupError(`${MANIFEST_NAME} is not valid JSON`, { cause });
  }
}

/**
 * MAX_TEXT_LENGTH limits input, not storage: a version 1 backup can hold longer text, and one such
 * row must not invalidate it.
 */
function isTextLengthIssue(issue: z.core.$ZodIssue): boolean {
  return issue.code === 'too_big' && issue.origin === 'string' && issue.maximum === MAX_TEXT_LENGTH;
}

function parseWithSchema<T>(schema: z.ZodType<T>, value: unknown, valueName: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  if (result.error.issues.every(isTextLengthIssue)) return value as T;
  throw new CorruptBackupError(`Invalid ${valueName}: ${z.prettifyError(result.error)}`);
}

function assertSupportedVersion(outline: unknown): void {
  const { data } = versionSchema.safeParse(outline);
  if (!data) throw new NotABackupError(`${MANIFEST_NAME} has no formatVersion`);
  if (data.formatVersion > FORMAT_VERSION)
    throw new NewerBackupError(data.formatVersion, FORMAT_VERSION);
}

export function parseManifest({ outline: outlineText, pages }: SplitManifest): Manifest {
  const outline = parseJson(outlineText);
  assertSupportedVersion(outline);
  const { tables, ...header } = parseWithSchema(outlineSchema, outline, MANIFEST_NAME);

  return {
    ...header,
    recordCounts: mapTables((tableName) => tables[TABLE_KEYS[tableName]].length),
    async readPages(tableName, consumePage) {
      const pageSchema: z.ZodType = z.array(RECORD_SCHEMAS[tableName]);
      for (const pageIndex of new Set(tables[TABLE_KEYS[tableName]])) {
        const records = parseWithSchema(pageSchema, parseJson(pages[pageIndex] ?? ''), tableName);
        await consumePage(records as Records[typeof tableName][]);
      }
    },
  };
}
