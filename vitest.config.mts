import { defineConfig } from 'vitest/config';

const contractOn = (backend: 'real' | 'fake') => ({
  extends: true as const,
  test: {
    name: backend,
    include: ['test/contract/*.test.ts'],
    provide: { backendKind: backend },
    isolate: false,
  },
});

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/mobile` } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'parts',
          include: ['{core,server,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'test/{contract,screens,journeys}'],
        },
      },
      contractOn('real'),
      contractOn('fake'),
    ],
  },
});
