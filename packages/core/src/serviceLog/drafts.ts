import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseCalendarDate, toCalendarDate } from '../calendarDate';
import type { ServiceEntryInput } from './schema';

export function createBlankServiceEntry(today: string): ServiceEntryInput {
  return { text: '', date: today, nextDueDate: null };
}

export function addCalendarMonths(calendarDate: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseCalendarDate(calendarDate), monthCount));
}

/** Returns `today` plus the entry's interval: whole months where it is such, and otherwise days. */
function repeatInterval({ date, nextDueDate }: ServiceEntryInput, today: string): string | null {
  if (nextDueDate === null || nextDueDate <= date) return null;
  const start = parseCalendarDate(date);
  const end = parseCalendarDate(nextDueDate);
  const monthCount = differenceInCalendarMonths(end, start);
  if (addCalendarMonths(date, monthCount) === nextDueDate)
    return addCalendarMonths(today, monthCount);
  return toCalendarDate(addDays(parseCalendarDate(today), differenceInCalendarDays(end, start)));
}

/** Starting values for "Log as done": the same work, done today, due after the same interval. */
export function createFollowUpEntry(previous: ServiceEntryInput, today: string): ServiceEntryInput {
  return { text: previous.text, date: today, nextDueDate: repeatInterval(previous, today) };
}
