import { BYTES_PER_MEGABYTE } from '../limits';

export const MAX_IMPORT_TEXT_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
