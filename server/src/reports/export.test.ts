import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { checkFitsSheets } from '@tallyshift/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { withConnection } from '../../../dev/database';
import { openCompany } from '../../../dev/scenario';
import { startRealBackend } from '../../../test/support/real-backend';

const SHEET_ROWS = 2 ** 20;
const folder = mkdtempSync(`${tmpdir()}/tallyshift-`);

let backend, bakery;
beforeAll(async () => {
  backend = await startRealBackend();
  bakery = await openCompany(backend);
  await bakery.typeEntry(bakery.owner, '2026-03-02 08:00', '16:00');
  // The thread starts first, since its loader keeps temporary files too.
  await download();
  vi.stubEnv('TMPDIR', folder);
});
afterAll(async () => {
  vi.unstubAllEnvs();
  rmSync(folder, { recursive: true });
  await backend.stop();
});

const download = () =>
  bakery.owner.api.getReport({ from: '2026-03-01', to: '2026-03-31', format: 'xlsx' });

const run = (statements) =>
  withConnection(backend.databaseUrl, (client) => client.query(statements));

/** Exports with a view in the entries' place. It stands for many rows without storing them. */
async function downloadFrom(rest) {
  await run(`alter table time_entries rename to stored;
    create view time_entries as select stored.* from stored ${rest}`);
  return download().finally(() =>
    run('drop view time_entries; alter table stored rename to time_entries'),
  );
}

const expectNoFileLeft = () =>
  expect.poll(() => readdirSync(folder), { timeout: 30_000 }).toEqual([]);

test('more entries than a sheet has rows under its headings are refused', async () => {
  await expect(downloadFrom(`, generate_series(1, ${SHEET_ROWS})`)).rejects.toMatchObject({
    status: 400,
    code: 'export_too_large',
    message: 'This period has more entries than a sheet has rows. Export a shorter one.',
  });
  await expectNoFileLeft();
});

test('each sheet may be filled to its last row', () => {
  const full = { entryCount: SHEET_ROWS - 1, paidOffDays: SHEET_ROWS - 1 };
  expect(() => checkFitsSheets([full])).not.toThrow();
  expect(() => checkFitsSheets([full, { entryCount: 0, paidOffDays: 1 }])).toThrow('shorter');
});

test('an export whose connection is cut answers 503', async () => {
  await expect(downloadFrom('where pg_terminate_backend(pg_backend_pid())')).rejects.toMatchObject({
    status: 503,
  });
  await expectNoFileLeft();
});

test('exports beyond those that run at once wait their turn, and none leaves a file', async () => {
  const files = await Promise.all(Array.from({ length: 7 }, download));
  expect(files.map((file) => file.includes('xl/workbook.xml'))).toEqual(Array(7).fill(true));
  await expectNoFileLeft();
});
