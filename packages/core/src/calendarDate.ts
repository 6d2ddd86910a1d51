import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local date as YYYY-MM-DD. Calendar dates compare correctly as strings. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight; `new Date(text)` would return UTC midnight and shift the day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
