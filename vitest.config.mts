import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const testsOn = (backendKind: 'real' | 'fake', files: string) => ({
  resolve: { alias: { '@': `${import.meta.dirname}/mobile` } },
  test: {
    name: backendKind,
    provide: { backendKind },
    include: [files],
    exclude: ['**/node_modules', 'test/screens'],
    // Loading the server takes longer than most files' tests, so each worker does it once.
    isolate: false,
    setupFiles: ['test/support/between-files.ts', 'test/support/quick-hashes.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    // More than four would use up PostgreSQL's usual 100 connections.
    maxWorkers: Math.min(Math.ceil(availableParallelism() / 2), 4),
    globalSetup: 'test/support/build-server.ts',
    projects: [
      testsOn('real', '{core,server,test}/**/*.test.ts'),
      testsOn('fake', 'test/contract/*.test.ts'),
    ],
  },
});
