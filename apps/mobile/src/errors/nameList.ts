const MAX_LISTED_NAME_COUNT = 20;

/** A bulleted list for a dialog message. */
export function formatNameList(names: readonly string[]): string {
  const lines = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `• ${name}`);
  const omittedCount = names.length - lines.length;
  return (omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines).join('\n');
}
