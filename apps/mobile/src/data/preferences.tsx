import {
  getDefaultPreferences,
  preferencesSchema,
  type Preferences,
} from '@yardbook/core/preferences/schema';
import { createFormatter, type Formatter } from '@yardbook/core/text/formatter';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { z } from 'zod';
import { useServices } from '../services/ServicesContext';
import { useRequiredContext } from '../useRequiredContext';
import { useSetting, useSettingsCache } from './settingsCache';

const PREFERENCES_KEY = 'preferences';

interface PreferencesValue {
  preferences: Preferences;
  savePreferences: (preferences: Preferences) => Promise<void>;
  formatter: Formatter;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { getLocale } = useServices();
  const cache = useSettingsCache();
  const locale = useMemo(() => getLocale(), [getLocale]);
  const defaultPreferences = useMemo(() => getDefaultPreferences(locale), [locale]);
  const [preferences, setPreferences] = useSetting(
    PREFERENCES_KEY,
    preferencesSchema,
    defaultPreferences,
  );

  useEffect(() => {
    // Stored at first launch, so that changing the phone's region never relabels the prices.
    if (cache.getText(PREFERENCES_KEY) === undefined) setPreferences(defaultPreferences);
  }, [cache, defaultPreferences, setPreferences]);

  const value = useMemo(
    () => ({
      preferences,
      savePreferences: (newPreferences: Preferences) =>
        cache.writeValue(PREFERENCES_KEY, newPreferences),
      formatter: createFormatter(locale.languageTag, preferences),
    }),
    [cache, locale, preferences],
  );
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}

export function useFormatter(): Formatter {
  return usePreferences().formatter;
}

const themeChoiceSchema = z.enum(['system', 'light', 'dark']);

export function useThemeChoice() {
  return useSetting('theme', themeChoiceSchema, 'system');
}
