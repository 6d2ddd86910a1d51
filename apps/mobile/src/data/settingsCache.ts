import { createContext, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import type { SettingsStore } from '../services/types';
import { useRequiredContext } from '../useRequiredContext';

export type SettingsCache = Awaited<ReturnType<typeof loadSettingsCache>>;

/** Reads every setting once, so that screens can read them synchronously. Values are JSON text. */
export async function loadSettingsCache(store: SettingsStore) {
  const values = await store.readAllValues();
  const listeners = new Set<() => void>();
  return {
    getText: (key: string): string | undefined => values[key],
    writeValue: (key: string, value: unknown): Promise<void> => {
      const text = JSON.stringify(value);
      values[key] = text;
      listeners.forEach((listener) => listener());
      return store.writeValue(key, text);
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const SettingsContext = createContext<SettingsCache | null>(null);

export function useSettingsCache(): SettingsCache {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** Returns undefined when `text` is absent or no longer valid. */
export function parseSetting<T>(text: string | undefined, schema: z.ZodType<T>): T | undefined {
  try {
    return text === undefined ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * A small persistent setting, such as a sort order. `schema` must be a module constant. If the
 * write fails, the value lasts until the app closes; use `writeValue` where that must be reported.
 */
export function useSetting<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): [T, (value: T) => void] {
  const cache = useSettingsCache();
  const text = useSyncExternalStore(cache.subscribe, () => cache.getText(key));
  const storedValue = useMemo(() => parseSetting(text, schema), [text, schema]);
  const setValue = useCallback(
    (value: T) => void cache.writeValue(key, value).catch(console.warn),
    [cache, key],
  );
  return [storedValue ?? defaultValue, setValue];
}
