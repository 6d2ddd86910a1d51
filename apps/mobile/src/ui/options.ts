export interface Option<T extends string> {
  value: T;
  label: string;
  detail?: string;
}

/** Without `labels`, each value is its own label. */
export function createOptions<T extends string>(
  values: readonly T[],
  labels?: Record<T, string>,
): Option<T>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? value }));
}
