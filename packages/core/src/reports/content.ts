import type { Database } from '../database/tables';
import type { Formatter } from '../text/formatter';
import type { Card } from './engine/cards';
import type { Table } from './engine/table';
import type { PhotographedRecord, ReportPhotos } from './photos';
import type { ReportFilters } from './request';

/** What a report definition reads from. */
export interface ReportSource {
  database: Database;
  formatter: Formatter;
  filters: ReportFilters;
  /** A YYYY-MM-DD calendar date. */
  today: string;
  /** Loads nothing unless the request includes photos. */
  loadPhotos: (records: readonly PhotographedRecord[]) => Promise<ReportPhotos>;
}

/** Starts on a new page. `subtitle` states the filters used, on each of the section's pages. */
export type Section = { subtitle: string } & (
  { tables: Table[] } | { cards: Iterable<Card>; columnCount: number }
);

export interface ReportContent {
  recordCount: number;
  /** Such as "12 locomotives". */
  summary: string;
  sections: Section[];
  omittedPhotoCount?: number;
  /** Replaces the layout's name in the file name. */
  subject?: string;
}

export function formatFilter(name: string, valueLabel: string | undefined): string {
  return `${name}: ${valueLabel ?? 'All'}`;
}

/** Returns null for a value that was never entered, which prints as an empty cell. */
export function formatOptional<T>(value: T | null, formatValue: (value: T) => string) {
  return value === null ? null : formatValue(value);
}

/** Maps on demand, so that the work happens between progress reports. */
export function* mapLazily<T, R>(values: readonly T[], mapValue: (value: T) => R): Generator<R> {
  for (const value of values) yield mapValue(value);
}
