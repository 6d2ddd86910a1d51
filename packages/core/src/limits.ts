export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_TEXT_LENGTH = 20_000;

/** Applies to one photo or PDF, whether picked or inflated from an archive. */
export const MAX_MEDIA_FILE_BYTES = 150 * BYTES_PER_MEGABYTE;
