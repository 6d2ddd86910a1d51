export function useReorderCount(): number {
  return 0;
}
