import { countEntries, DAY, HOUR, localDate, toInstant } from '@tallyshift/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openCompany } from '../../../dev/scenario';
import { startRealBackend } from '../../../test/support/real-backend';
import { connect } from '../database/connect';
import { entryRow, readEntry } from './entry-rows';
import { selectEntries } from './queries';

let backend, db;
beforeAll(async () => {
  backend = await startRealBackend();
  ({ db } = connect(backend.databaseUrl, 1));
});
afterAll(async () => {
  await db.destroy();
  await backend.stop();
});

const storedEntries = async (companyId) =>
  (await selectEntries(db, { companyId }).orderBy('e.starts_at').execute()).map(readEntry);

test('stored figures equal freshly counted ones after any edits, taps, terms and zones', async () => {
  const step = fc.record({
    kind: fc.constantFrom(
      'type',
      'type',
      'tap',
      'tap',
      'missedTap',
      'move',
      'remove',
      'terms',
      'zone',
      'rules',
    ),
    ago: fc.noBias(fc.nat(9 * 96)).map((quarters) => quarters * 900),
    hours: fc.noBias(fc.integer({ min: 1, max: 14 })),
    pick: fc.nat(100),
  });
  // The older lie on both sides of the earliest entry that a tap can change.
  const age = fc.constantFrom(0, 0, 38);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), age, async (steps, days) => {
      const { company, owner, tokenOf } = await openCompany(backend);
      const { api, id: staffId } = owner;
      for (const { kind, ago, hours, pick } of steps) {
        backend.clock.advance(1);
        const at = backend.clock.seconds() - days * DAY - ago;
        const times = { start: toInstant(at), end: toInstant(at + hours * HOUR) };
        const before = await storedEntries(company.id);
        const chosen = { id: before[pick % before.length]?.id ?? staffId, editReason: 'Agreed' };
        const actions = {
          type: () => api.createEntry({ staffId, ...times }),
          tap: () => api.sendTap({ token: tokenOf(owner, { ts: at }), seenAt: times.start }),
          missedTap: () => api.addMissedTap({ staffId, at: times.start, reason: 'Forgot' }),
          move: () => api.editEntry({ ...chosen, ...times }),
          remove: () => api.deleteEntry(chosen),
          terms: () =>
            api.changeStaff({
              id: staffId,
              hourlyRate: pick,
              dailyNormHours: hours,
              termsFrom: localDate(at, 'UTC'),
            }),
          rules: () =>
            api.changeCompany({
              id: company.id,
              weekStart: pick % 7,
              weeklyOvertimeHours: hours,
              autoBreak: { afterHours: 3, minutes: 45 },
              termsFrom: localDate(at, 'UTC'),
            }),
          zone: () =>
            api.changeCompany({
              id: company.id,
              timeZone: ['Pacific/Kiritimati', 'Etc/GMT+12', 'UTC'][pick % 3],
            }),
        };
        await actions[kind]().catch((error) => expect([404, 409]).toContain(error.status));

        const me = await api.getMe();
        const stored = await storedEntries(company.id);
        expect(stored).toEqual(countEntries(stored, me.staff.terms, me.company));
      }
    }),
    { seed: 21, numRuns: 15, endOnFailure: true },
  );
});

test('the database itself refuses an overlap and a rewritten history', async () => {
  const { company, owner, typeEntry } = await openCompany(backend);
  await typeEntry(owner, '2026-02-02 08:00', '16:00');
  const [entry] = await storedEntries(company.id);
  const inside = entryRow(company.id, {
    ...entry,
    id: company.id,
    start: entry.start + 1,
    end: null,
  });
  await expect(db.insertInto('time_entries').values(inside).execute()).rejects.toThrow(
    'time_entries_never_overlap',
  );
  await expect(db.updateTable('entry_changes').set({ reason: 'x' }).execute()).rejects.toThrow(
    'never rewritten',
  );
});

test('of simultaneous overlapping entries one is saved', async () => {
  const { owner, typeEntry } = await openCompany(backend);
  const attempts = await Promise.allSettled(
    [10, 11, 12, 13, 14].map((hour) => typeEntry(owner, `2026-02-02 ${hour}:00`, '16:00')),
  );
  expect(attempts.map(({ reason }) => reason?.status ?? 201).sort()).toEqual([
    201, 409, 409, 409, 409,
  ]);
});
