import type { MessagePort } from 'node:worker_threads';
import { Refusal } from '@tallyshift/core';
import { Piscina } from 'piscina';
import type { FileTasks, Outcome } from './tasks';

/** Spreadsheets are read and written on one thread of their own, so that they never hold up a tap. */
export function createFileThread() {
  const pool = new Piscina({
    filename: new URL('./file-tasks.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: 3,
    atomics: 'disabled',
    // A heap that may grow large is also collected late.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512 },
  });

  return {
    async run<Name extends keyof FileTasks>(
      name: Name,
      input: Parameters<FileTasks[Name]>[0],
      transferList: MessagePort[] = [],
    ) {
      const outcome: Outcome<Awaited<ReturnType<FileTasks[Name]>>> = await pool.run(
        { name, input },
        { transferList },
      );
      if ('refusal' in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal);
      if ('error' in outcome) throw Object.assign(outcome.error, { code: outcome.code });
      return outcome.result;
    },
    close: () => pool.destroy(),
  };
}

export type FileThread = ReturnType<typeof createFileThread>;
