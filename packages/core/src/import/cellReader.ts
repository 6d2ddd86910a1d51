import type { z } from 'zod';
import { joinParts } from '../text/joinParts';
import type { ColumnMapping } from './mapping';
import { splitNumberText, type ImportField } from './targets/field';
import { removeEstimateMark } from './values/estimates';
import { isPlaceholder, parseBoolean, parseChoice, type Choices } from './values/keywords';
import { isAmbiguous, listNumberReadings, selectReading } from './values/numbers';
import type { ColumnUnit } from './values/units';
import { isYearRange, parseYear } from './values/years';

/** The texts of one row, by field key. */
export type FieldTexts = Record<string, string>;

export interface RowError {
  /** Null for an error of the whole row. */
  fieldKey: string | null;
  message: string;
}

const MAX_QUOTED_LENGTH = 40;

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/**
 * Converts the texts of one row to typed values, and collects its messages in the user's words.
 * Each read method returns null for blank or invalid text.
 */
export class CellReader {
  readonly errors: RowError[] = [];
  readonly warnings: string[] = [];
  private readonly noteLines = new Set<string>();

  constructor(
    private readonly texts: FieldTexts,
    private readonly fields: ReadonlyMap<string, ImportField>,
    private readonly columns: ReadonlyMap<string, ColumnMapping>,
  ) {}

  getColumn(fieldKey: string): ColumnMapping | undefined {
    return this.columns.get(fieldKey);
  }

  readText(fieldKey: string): string {
    return this.texts[fieldKey] ?? '';
  }

  /** Call last, because other reads can add lines. */
  readNotes(): string {
    return joinParts([this.readText('notes'), ...this.noteLines], '\n');
  }

  /** Keeps a text that its field cannot hold. */
  copyToNotes(fieldKey: string): void {
    this.noteLines.add(`${this.getLabel(fieldKey)}: ${this.readText(fieldKey)}`);
  }

  readNumber(fieldKey: string): number | null {
    return this.readMeasurement(fieldKey)?.value ?? null;
  }

  /** `unit` is the one written in the cell. */
  readMeasurement(fieldKey: string): { value: number; unit?: ColumnUnit } | null {
    const text = this.readValueText(fieldKey);
    if (text === '') return null;
    const field = this.fields.get(fieldKey);
    const { numberText, unit } = splitNumberText(text, field);
    const readings = listNumberReadings(numberText, field?.type === 'integer');
    const value = selectReading(readings, this.getColumn(fieldKey)?.decimalSeparator ?? null);
    if (value === null) {
      return this.rejectText(
        fieldKey,
        isAmbiguous(readings)
          ? `could mean ${String(readings.withPoint)} or ${String(readings.withComma)}`
          : 'is not a number',
      );
    }
    this.recordEstimate(fieldKey);
    return { value, unit };
  }

  readYear(fieldKey: string): number | null {
    const text = this.readValueText(fieldKey);
    if (text === '') return null;
    const parsedYear = parseYear(removeEstimateMark(text));
    if (!parsedYear) {
      return this.rejectText(
        fieldKey,
        isYearRange(text)
          ? 'covers several years. Enter one year, or move it to the notes'
          : 'is not a year',
      );
    }
    this.recordEstimate(fieldKey);
    if (parsedYear.isCenturyAssumed) this.addWarning(fieldKey, `was read as ${parsedYear.year}`);
    if (parsedYear.hasMonth) this.copyToNotes(fieldKey);
    return parsedYear.year;
  }

  readBoolean(fieldKey: string): boolean | null {
    const value = parseBoolean(this.readText(fieldKey));
    if (value !== null || this.readValueText(fieldKey) === '') return value;
    return this.rejectText(fieldKey, 'is not yes or no');
  }

  readChoice<T extends string>(fieldKey: string, choices: Choices<T>): T | null {
    const text = this.readText(fieldKey);
    if (text === '') return null;
    const value = parseChoice(text, choices);
    if (value !== null || this.readValueText(fieldKey) === '') return value;
    const labels = Object.values<string[]>(choices).map(([label]) => label);
    return this.rejectText(fieldKey, `is not one of ${labels.join(', ')}`);
  }

  /**
   * Applies an editor's schema. Returns its output, or `input` after recording the errors.
   * `fieldKeys` translates the schema's property names where they differ from the field keys.
   */
  validate<T>(schema: z.ZodType<T>, input: T, fieldKeys: Record<string, string> = {}): T {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      const fieldKey = fieldKeys[String(path[0])] ?? String(path[0]);
      if (this.errors.some((error) => error.fieldKey === fieldKey)) continue;
      const text = this.readText(fieldKey);
      const prefix = text && `${this.getLabel(fieldKey)} ${quoteText(text)}: `;
      this.errors.push({ fieldKey, message: prefix + message });
    }
    return input;
  }

  addWarning(fieldKey: string, predicate: string): void {
    this.warnings.push(this.describeText(fieldKey, predicate));
  }

  private recordEstimate(fieldKey: string): void {
    const text = this.readText(fieldKey);
    if (removeEstimateMark(text) === text) return;
    this.addWarning(fieldKey, 'is an estimate, so it is also kept in the notes');
    this.copyToNotes(fieldKey);
  }

  private readValueText(fieldKey: string): string {
    const text = this.readText(fieldKey);
    if (text === '' || !isPlaceholder(text)) return text;
    this.addWarning(fieldKey, 'was read as empty');
    return '';
  }

  private rejectText(fieldKey: string, predicate: string): null {
    this.errors.push({ fieldKey, message: this.describeText(fieldKey, predicate) });
    return null;
  }

  private describeText(fieldKey: string, predicate: string): string {
    return `${this.getLabel(fieldKey)} ${quoteText(this.readText(fieldKey))} ${predicate}.`;
  }

  private getLabel(fieldKey: string): string {
    return this.fields.get(fieldKey)?.label ?? fieldKey;
  }
}
