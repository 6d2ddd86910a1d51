import { useEffect, useState } from 'react';

/** Becomes true `delayMs` after mount, so that a quick operation shows no indicator. */
export function useHasElapsed(delayMs = 250): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}
