import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'mobile/{android,ios}',
    'test/results',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    // Expo's preset has registered the plugin already, so only the rules are taken.
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
  },
  {
    files: ['{core,mobile}/**'],
    ignores: ['core/src/zod.ts'],
    rules: {
      'no-restricted-imports': ['error', { name: 'zod', message: 'Use @tallyshift/core/zod.' }],
    },
  },
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // tsc and dependency-cruiser resolve imports, and do it faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
]);
