import type { Preferences } from '@yardbook/core/preferences/schema';
import type { ReportSettings } from '@yardbook/core/reports/renderReport';
import { readFileSync } from 'node:fs';

const REGULAR_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

/** The settings of a phone in the United States, with the font files that the app ships. */
export function createReportSettings(paperSize: Preferences['paperSize']): ReportSettings {
  return {
    languageTag: 'en-US',
    preferences: { weightUnit: 'oz', lengthUnit: 'imperial', currency: 'USD', paperSize },
    fonts: {
      regular: readFileSync(REGULAR_PATH, 'base64'),
      bold: readFileSync(BOLD_PATH, 'base64'),
    },
  };
}
