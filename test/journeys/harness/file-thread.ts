import type { Workplace } from '../../../dev/scenario';

/** From source on a busy machine, the spreadsheet thread can take longer to start than the app waits. */
export async function startFileThread({ owner }: Workplace) {
  await owner.api.getReport({ from: '2026-03-01', to: '2026-03-01', format: 'xlsx' });
}
