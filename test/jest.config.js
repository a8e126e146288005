import preset from 'jest-expo/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babelOptions] = preset.transform[SCRIPTS];

export default {
  preset: 'jest-expo',
  rootDir: '..',
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  // Jest cannot run `import()` as it stands.
  transform: {
    [SCRIPTS]: [
      babelJest,
      { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  // Beyond Expo's list, these ship only as ES modules.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble|country-to-currency|@shopify/flash-list|'),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/screens/harness/native-modules.ts'],
  fakeTimers: { enableGlobally: true },
  // A file's first test also compiles the whole app.
  testTimeout: 120_000,
};
