const ES_MODULE_PACKAGES = [
  'kysely',
  '@nodable/entities',
  '@exodus/bytes',
  '@shopify/flash-list',
  'standard-navigation',
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
];

const sharedOptions = {
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function createAppProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: require.resolve('react-native-worklets/jest/resolver'),
    testMatch: ['<rootDir>/apps/mobile/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: [require.resolve('react-native-gesture-handler/jestSetup')],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/__tests__/support/setup.tsx'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{packages/core,dev}/__tests__/**/*.test.ts'],
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
