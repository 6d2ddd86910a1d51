export function describeCarsError(_error: unknown): string | undefined {
  return undefined;
}
