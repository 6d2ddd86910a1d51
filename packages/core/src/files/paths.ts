import { z } from 'zod';

// Paths are relative to the document directory, because the iOS container path changes on update.

export const PHOTO_DIRECTORY = 'photos';
export const PDF_DIRECTORY = 'pdfs';

/** Holds picked, staged and shared files. Emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Accepts only a plain file name directly inside `directory`. */
export function createStoredPathSchema(directory: string) {
  return z.string().regex(new RegExp(`^${directory}/[A-Za-z0-9][\\w.-]{0,99}$`));
}

const MAX_FILE_NAME_LENGTH = 80;

/** Turns user text into a file name stem that every file system and share target accepts. */
export function sanitizeFileName(text: string): string {
  const safeText = text.replace(/[^\p{L}\p{N}&'(),_-]+/gu, ' ').trim();
  return Array.from(safeText).slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
}
