import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';

const DEV_IMPORTS = {
  regex: '^(node:|@yardbook/dev)|/dev/',
  message: 'Code that ships in the app cannot import Node modules or dev/.',
};
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react|@yardbook/mobile)',
  message: 'Core is plain TypeScript.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(?!(image|font|status-bar)$)|react-native-(pdf|blob-util)|@react-native-async-storage|@react-native-community/datetimepicker)|/platform/',
  message: 'Only src/platform imports device modules. Use useServices().',
};
const SCREEN_IMPORTS = {
  regex: '/screens/',
  message: 'Imports go screens → components → ui → theme.',
};
const COMPONENT_IMPORTS = { ...SCREEN_IMPORTS, regex: '/components/' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
].map((restriction) => ({ ...restriction, message: 'Not available in Hermes on every platform.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report']),
  eslint.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: [`${APP_SOURCE}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${APP_SOURCE}/**`, 'packages/core/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'Buffer',
        'Blob',
        'crypto',
        'TextDecoder',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
    },
  },
  restrictImports(['packages/core/src/**'], [DEV_IMPORTS, UI_IMPORTS]),
  restrictImports([`${APP_SOURCE}/**`], [DEV_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(
    [`${APP_SOURCE}/{components,forms,data}/**`],
    [DEV_IMPORTS, DEVICE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    [`${APP_SOURCE}/ui/**`],
    [DEV_IMPORTS, DEVICE_IMPORTS, SCREEN_IMPORTS, COMPONENT_IMPORTS],
  ),
  restrictImports([`${APP_SOURCE}/platform/**`], [DEV_IMPORTS, SCREEN_IMPORTS]),
  { files: ['**/__tests__/**/*.test.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
);
