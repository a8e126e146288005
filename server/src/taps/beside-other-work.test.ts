import { toSeconds } from '@tallyshift/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { withConnection } from '../../../dev/database';
import { openCompany } from '../../../dev/scenario';
import { startRealBackend } from '../../../test/support/real-backend';
import { DOOR_CONNECTIONS } from './door-turns';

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

/** Lets a tap be decided, and holds its storing back until the other work is done. */
async function overtake(tapping, work) {
  const [answer] = await holding('lock taps in exclusive mode', async () => {
    const tapped = tapping();
    await untilWaiting(1);
    await work();
    return [tapped];
  });
  return answer;
}

test('a tap that new rules or terms overtake is counted by them, once', async () => {
  const { company, owner, hire, tap } = await openCompany(backend);
  const [ana, bob] = [await hire('Ana'), await hire('Bob')];
  for (const person of [ana, bob]) await tap(person, '2026-03-02 08:00');

  await overtake(
    () => tap(bob, '2026-03-02 14:00'),
    () => owner.api.changeStaff({ id: bob.id, hourlyRate: 10 }),
  );
  expect((await owner.api.getReport(DAY)).totals.pay).toBe(60);
  const { entryId } = await overtake(
    () => tap(ana, '2026-03-02 16:00'),
    () => owner.api.changeCompany({ id: company.id, weeklyOvertimeHours: 5 }),
  );

  expect((await owner.api.getReport(DAY)).people).toMatchObject([
    { name: 'Ana', overtimeHours: 3, pay: 190 },
    { name: 'Bob', overtimeHours: 1, pay: 65 },
  ]);
  expect((await owner.api.getEntryHistory({ id: entryId })).items).toHaveLength(2);
});

test('a tap that the closing of its period overtakes is held', async () => {
  const { company, owner, tokenOf, at } = await openCompany(backend);
  backend.clock.set(at('2026-03-03 12:00'));
  const seenAt = at('2026-03-02 08:00');
  const answer = await overtake(
    () => owner.api.sendTap({ token: tokenOf(owner, { ts: toSeconds(seenAt) }), seenAt }),
    () => owner.api.changeCompany({ id: company.id, lockedThrough: DAY.to }),
  );
  expect(answer).toMatchObject({ result: 'ignored', reason: 'needs_review' });
  expect((await owner.api.listEntries()).items).toEqual([]);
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

test('taps that wait for one company’s people leave another company’s door open', async () => {
  const [busy, other] = [await openCompany(backend), await openCompany(backend)];
  const lock = `select from staff where company_id = '${busy.company.id}' for no key update`;
  const waiting = await holding(lock, async () => {
    const taps = Array.from({ length: 20 }, () =>
      busy.owner.api.sendTap({ token: busy.tokenOf(busy.owner) }),
    );
    await untilWaiting(DOOR_CONNECTIONS - 1);
    expect(await other.tap(other.owner)).toMatchObject({ result: 'started' });
    return taps;
  });
  await Promise.all(waiting);
  expect((await busy.owner.api.listEntries()).items).toHaveLength(1);
});

test('a tap that its company’s deletion overtakes is refused', async () => {
  const { company, owner } = await openCompany(backend);
  await connected(async (client) => {
    await client.query(`begin; delete from companies where id = '${company.id}'`);
    const tapped = owner.send('POST', '/taps', { token: 'smudged' });
    await untilWaiting(1);
    await client.query('commit');
    expect((await tapped).status).toBe(403);
  });
});
