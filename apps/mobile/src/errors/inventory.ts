export function describeInventoryError(_error: unknown): string | undefined {
  return undefined;
}
