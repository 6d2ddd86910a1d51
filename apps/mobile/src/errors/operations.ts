export function describeOperationsError(_error: unknown): string | undefined {
  return undefined;
}
