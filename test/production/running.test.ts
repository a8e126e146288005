import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { clientOf, openCompany } from '../../dev/scenario';
import { furnishCompany } from '../contract/route-table';
import { createScratchDatabase } from '../support/scratch-database';
import { eventually, test, whileLocked } from './fixtures';

test('wrong settings are named at start', async ({ start }) => {
  await expect(start({ DATABASE_URL: '', PORT: 'eighty' })).rejects.toThrow(
    /DATABASE_URL must be PostgreSQL’s address.*\nPORT must be a whole number/,
  );
});

test('shutdown finishes the requests in flight, and the log holds no secret', async ({
  start,
  database,
}) => {
  const server = await start();
  const { owner, bob, inviteCode, feedKey, recorder } = await furnishCompany(server);
  const { headers } = await bob.send('GET', `/calendar.ics?key=${feedKey}`);
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });

  const waiting = bob.api.listNotifications({ after: '999999', wait: 25 });
  const { saving, stopped } = await whileLocked(database, 'shift_types', async (blocked) => {
    const saving = owner.api.createShiftType({
      name: 'Late',
      start: '14:00',
      end: '22:00',
      colour: '#112233',
    });
    await blocked();
    const stopped = server.stop();
    await eventually(() => fetch(`${server.origin}/health`).catch(() => 'closed')).toBe('closed');
    process.kill(server.pid, 'SIGTERM');
    return { saving, stopped };
  });
  expect(await Promise.all([saving, waiting, stopped])).toMatchObject([
    { name: 'Late' },
    { items: [] },
    0,
  ]);

  const lines = server
    .log()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/calendar.ics', status: 200 }));
  for (const secret of [owner.token, owner.password, recorder.token, inviteCode, feedKey])
    expect(server.log()).not.toContain(secret);
});

test('the documented dump and restore give the same reports', async ({ start, database }) => {
  const { owner, leave } = await furnishCompany(await start());
  await owner.api.decideLeave({ id: leave.id, status: 'approved' });
  const restored = await createScratchDatabase();
  const cwd = mkdtempSync(join(tmpdir(), 'tallyshift-backup-'));
  onTestFinished(() => restored.drop().then(() => rmSync(cwd, { recursive: true })));

  const commands = readFileSync(new URL('../../docs/production.md', import.meta.url), 'utf8').match(
    /^pg_(dump|restore) .*/gm,
  );
  expect(commands).toHaveLength(2);
  execFileSync('sh', ['-ec', commands.join('\n')], {
    cwd,
    env: { ...process.env, DATABASE_URL: database.url, NEW_DATABASE_URL: restored.url },
  });

  const copy = await start({ DATABASE_URL: restored.url });
  const march = { from: '2026-03-01', to: '2026-03-31' };
  const reportsOf = ({ api }) =>
    Promise.all([api.getReport(march), api.getScheduleSummary(march), api.listReviewItems()]);
  const reports = await reportsOf(owner);
  expect(reports[0].totals).toMatchObject({ workedHours: 8, paidOffDays: 2, pay: 748.08 });
  expect(await reportsOf(clientOf(copy.wire, owner.token))).toEqual(reports);
  expect((await openCompany(copy)).company.name).toBe('Bakery');
});
