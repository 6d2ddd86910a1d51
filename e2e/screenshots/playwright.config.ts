import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScenes.ts',
  reporter: [['list'], ['./contactSheetReporter.ts']],
});
