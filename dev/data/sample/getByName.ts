/** Resolves a reference between sample records. Throws when `name` is misspelled. */
export function getByName<T>(valuesByName: ReadonlyMap<string, T>, name: string): T {
  const value = valuesByName.get(name);
  if (value === undefined) throw new Error(`No sample record is named "${name}"`);
  return value;
}
