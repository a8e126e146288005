import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,test}/**/*.test.ts'],
    exclude: ['**/node_modules', 'test/{screens,journeys}'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
