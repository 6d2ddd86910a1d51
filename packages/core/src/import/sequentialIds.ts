/** The characters of a UUID that stay random. Six digits for the index and two zeros follow. */
const PREFIX_LENGTH = 28;

/**
 * Returns a function that maps a row index to a UUID with the prefix of `baseId`. Consecutive ids
 * fill adjacent pages of an SQLite index, whereas random ones rewrite all of its pages. The final
 * "00" leaves the next 99 ids to the row's dependent rows.
 */
export function createIdSequence(baseId: string): (index: number) => string {
  const prefix = baseId.slice(0, PREFIX_LENGTH);
  return (index) => `${prefix}${String(index).padStart(6, '0')}00`;
}
