export function describeBackupError(_error: unknown): string | undefined {
  return undefined;
}
