export function describeReportsError(_error: unknown): string | undefined {
  return undefined;
}
