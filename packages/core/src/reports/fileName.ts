import { sanitizeFileName } from '../files/paths';
import { joinParts } from '../text/joinParts';

/** In code points. Keeps the name under the 255 bytes that file systems allow, in any script. */
const MAX_SUBJECT_LENGTH = 50;

/** Returns, for example, "Job sheet - Mill Creek Turn - 2026-06-15.pdf". */
export function createReportFileName(title: string, subject: string, calendarDate: string): string {
  const shortSubject = Array.from(sanitizeFileName(subject)).slice(0, MAX_SUBJECT_LENGTH).join('');
  return `${joinParts([title, shortSubject.trim(), calendarDate], ' - ')}.pdf`;
}
