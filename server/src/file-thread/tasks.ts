import { readStaffTable, Refusal } from '@tallyshift/core';
import { writeExport } from '../reports/write-export';
import { readStaffFile } from '../team/staff-file';

const TASKS = {
  writeExport,
  readImport: async (file: Uint8Array) => readStaffTable(await readStaffFile(file)),
};

export type FileTasks = typeof TASKS;

/** An error loses its class and its own fields between threads, so those travel beside it. */
export type Outcome<Result> =
  { result: Result } | { refusal: Refusal['body'] } | { error: Error; code: string | undefined };

export default async function runTask(task: { name: keyof FileTasks; input: never }) {
  return TASKS[task.name](task.input).then(
    (result): Outcome<unknown> => ({ result }),
    (error: NodeJS.ErrnoException): Outcome<never> =>
      error instanceof Refusal ? { refusal: error.body } : { error, code: error.code },
  );
}
