export function describePhotosError(_error: unknown): string | undefined {
  return undefined;
}
