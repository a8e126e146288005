import { afterAll, beforeAll, expect, test } from 'vitest';
import { withConnection } from '../../../dev/database';
import { openCompany } from '../../../dev/scenario';
import { startRealBackend } from '../../../test/support/real-backend';

const DAY = { from: '2026-03-02', to: '2026-03-02' };
const WAITING = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

let backend;
beforeAll(async () => void (backend = await startRealBackend()));
afterAll(() => backend.stop());

const connected = (work) => withConnection(backend.databaseUrl, work);

const holding = (lock, work) => connected((client) => client.query(`begin; ${lock}`).then(work));

const untilWaiting = (count) =>
  expect
    .poll(() => connected((client) => client.query(WAITING)), { timeout: 30_000 })
    .toHaveProperty('rowCount', count);

test('a tap that lands while a company is recounted is counted by the new rules', async () => {
  const { company, owner, hire, tap, typeEntry } = await openCompany(backend);
  const [ana, bob] = [await hire('Ana'), await hire('Bob')];
  await typeEntry(bob, '2026-03-02 08:00', '14:00');
  await tap(ana, '2026-03-02 08:00');

  const underWay = await holding('lock taps in exclusive mode', async () => {
    const tapped = tap(ana, '2026-03-02 16:00');
    await untilWaiting(1);
    const changed = owner.api.changeCompany({ id: company.id, weeklyOvertimeHours: 5 });
    await untilWaiting(2);
    return [tapped, changed];
  });
  await Promise.all(underWay);

  expect((await owner.api.getReport(DAY)).people).toMatchObject([
    { name: 'Ana', overtimeHours: 3, pay: 190 },
    { name: 'Bob', overtimeHours: 1, pay: 130 },
  ]);
});

test('while a recount stores old entries, taps pass and an edit waits its turn', async () => {
  const { company, owner, hire, tap, typeEntry, at } = await openCompany(backend);
  const ana = await hire('Ana');
  const old = await typeEntry(ana, '2026-01-05 08:00', '16:00');
  await tap(ana, '2026-03-02 08:00');

  const underWay = await holding(
    `select from time_entries where id = '${old.id}' for update`,
    async () => {
      const changed = owner.api.changeCompany({
        id: company.id,
        weeklyOvertimeHours: 5,
        termsFrom: '2026-01-01',
      });
      await untilWaiting(1);
      const edited = owner.api.editEntry({
        id: old.id,
        end: at('2026-01-05 14:00'),
        editReason: 'Left early',
      });
      expect(await tap(ana, '2026-03-02 16:00')).toMatchObject({ result: 'ended' });
      return [changed, edited];
    },
  );
  await Promise.all(underWay);

  const { totals } = await owner.api.getReport({ ...DAY, from: '2026-01-01' });
  expect(totals).toMatchObject({ overtimeHours: 1 + 3, pay: 130 + 190 });
});

test('requests that queue for a company’s lock leave connections for taps and reads', async () => {
  const { owner, add, tap } = await openCompany(backend);
  const queued = await holding('select from companies for no key update', async () => {
    const hirings = Array.from({ length: 30 }, (_, n) => add(`Baker ${n}`));
    await untilWaiting(1);
    expect(await tap(owner)).toMatchObject({ result: 'started' });
    expect((await owner.api.listStaff()).items).toHaveLength(1);
    return hirings;
  });
  await Promise.all(queued);
  expect((await owner.api.listStaff()).items).toHaveLength(31);
});
