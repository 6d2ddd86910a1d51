/** Expo modules reject with an Error whose `code` derives from the native exception's class name. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
