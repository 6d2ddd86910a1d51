import type { Preferences } from '@yardbook/core/preferences/schema';
import type { ReportSettings } from '@yardbook/core/reports/renderReport';
import { readFileSync } from 'node:fs';

function readFontBase64(fontName: string): string {
  const path = require.resolve(`@expo-google-fonts/inter/${fontName}/Inter_${fontName}.ttf`);
  return readFileSync(path, 'base64');
}

/** The settings of a phone in the United States, with the font files that the app ships. */
export function createReportSettings(paperSize: Preferences['paperSize']): ReportSettings {
  return {
    languageTag: 'en-US',
    preferences: { weightUnit: 'oz', lengthUnit: 'imperial', currency: 'USD', paperSize },
    fonts: { regular: readFontBase64('400Regular'), bold: readFontBase64('700Bold') },
  };
}
