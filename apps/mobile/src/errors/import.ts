export function describeImportError(_error: unknown): string | undefined {
  return undefined;
}
