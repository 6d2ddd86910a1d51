/** Joins the parts that are present, as in "GP38-2 · Atlas". */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
