import preset from 'jest-expo/jest-preset.js';

// With an empty cache, the preset's Babel takes over a minute for each platform, and SWC seconds.
const compiler = (platform, parser) => [
  '@swc/jest',
  {
    sourceMaps: true,
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: {
          globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } },
          simplify: false,
        },
      },
    },
  },
];

const project = (platform, folder) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: `${import.meta.dirname}/..`,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  transform: {
    '\\.tsx?$': compiler(platform, { syntax: 'typescript' }),
    '\\.[jt]sx?$': compiler(platform, {
      syntax: 'flow',
      jsx: true,
      all: true,
      enums: true,
      components: true,
    }),
  },
  // Beyond Expo's list, these ship only as ES modules.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble|country-to-currency|@shopify/flash-list|'),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/screens/harness/native-modules.ts'],
  // Looking up a global is slow in Jest's sandbox, and React does it for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'String'],
  // Far from the backend's clock, so that a screen which reads the system's fails a test.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-08-15T12:00Z') },
});

export default {
  projects: [project('ios', 'test/screens'), project('android', 'test/screens/phone')],
  // A file's first test also loads the whole app.
  testTimeout: 120_000,
};
