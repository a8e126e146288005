import { addDays, HOUR, toInstant, toSeconds } from '@tallyshift/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { expectRefusal } from './fixtures';
import { test } from './planning';

const lock = ({ owner, company }, lockedThrough) =>
  owner.api.changeCompany({ id: company.id, lockedThrough });

test('only past days without a running entry can be locked', async ({ bakery, ana }) => {
  await expectRefusal(lock(bakery, '2026-03-02'), 400, 'lockedThrough');
  await bakery.queuedTap(ana, '2026-03-01 22:00');
  await expectRefusal(lock(bakery, '2026-03-01'), 409, 'lockedThrough');
  await bakery.tap(ana);
  expect(await lock(bakery, '2026-03-01')).toMatchObject({ lockedThrough: '2026-03-01' });
});

test('nothing dated in a locked period is written until the lock moves back', async ({
  bakery,
  owner,
  ana,
  rota,
}) => {
  const { id } = await bakery.typeEntry(ana, '2026-03-01 18:00', '23:30');
  const leave = await ana.api.fileLeave({
    offTypeId: rota.vacation.id,
    from: '2026-02-27',
    to: '2026-02-28',
  });
  await lock(bakery, '2026-03-01');
  const writes = [
    () => bakery.typeEntry(ana, '2026-03-01 09:00', '10:00'),
    // It would join the locked evening's workday.
    () => bakery.typeEntry(ana, '2026-03-02 00:30', '02:00'),
    () =>
      owner.api.editEntry({
        id,
        start: bakery.at('05:00'),
        end: bakery.at('06:00'),
        editReason: 'Moved',
      }),
    () => rota.plan(ana, rota.day, 1),
    () => owner.api.decideLeave({ id: leave.id, status: 'approved' }),
    () => owner.api.changeStaff({ id: ana.id, hourlyRate: 30, termsFrom: '2026-03-01' }),
    () =>
      owner.api.changeCompany({
        id: bakery.company.id,
        weeklyOvertimeHours: 40,
        termsFrom: '2026-03-01',
      }),
    () => owner.api.changeCompany({ id: bakery.company.id, timeZone: 'UTC' }),
    () => owner.api.changeCompany({ id: bakery.company.id, currency: 'EUR' }),
  ];
  for (const write of writes)
    await expect(write()).rejects.toMatchObject({ status: 409, code: 'locked' });
  expect(await bakery.queuedTap(owner, '2026-03-01 07:00')).toMatchObject({
    result: 'ignored',
    reason: 'needs_review',
  });
  await bakery.add('A new person');

  await lock(bakery, null);
  for (const write of writes) await write();
});

test('after the lock, no call changes that period’s hours or pay', async ({
  backend,
  bakery,
  owner: { api },
  ana,
  rota,
}) => {
  const { id } = bakery.company;
  const closed = { from: '2026-02-01', to: '2026-03-04' };
  backend.clock.set(bakery.at('2026-03-09 12:00'));
  await api.changeCompany({
    id,
    weeklyOvertimeHours: 15,
    autoBreak: { afterHours: 4, minutes: 60 },
    termsFrom: closed.from,
  });
  await bakery.typeEntry(ana, '2026-03-02 08:00', '18:00');
  for (const when of ['03 12:00', '04 17:00', '04 23:45', '05 09:00', '05 17:00'])
    await bakery.queuedTap(ana, `2026-03-${when}`);
  await rota.plan(ana, rota.dayOff, 1);
  const leave = await ana.api.fileLeave({
    offTypeId: rota.vacation.id,
    from: '2026-03-04',
    to: '2026-03-06',
  });
  await api.decideLeave({ id: leave.id, status: 'approved' });
  await lock(bakery, closed.to);
  const report = await api.getReport(closed);
  expect(report.totals).toMatchObject({ workedHours: 14.75, paidOffDays: 1, missingClockOuts: 1 });

  const callsAt = (at, hours, entry) => {
    const date = addDays(closed.to, (hours % 5) - 2);
    const times = { start: toInstant(at), end: toInstant(at + hours * HOUR) };
    const chosen = { id: entry.id, editReason: 'Agreed' };
    const staffId = ana.id;
    return [
      () => api.createEntry({ staffId, ...times }),
      () => api.editEntry({ ...chosen, ...times }),
      () => api.deleteEntry(chosen),
      () => api.sendTap({ token: bakery.tokenOf(ana, { ts: at }), seenAt: times.start }),
      () => api.addMissedTap({ staffId, at: times.start, reason: 'Forgot' }),
      () =>
        ana.api
          .askCorrection({ ...times, note: 'Please' })
          .then((asked) => api.decideCorrection({ id: asked.id, status: 'accepted' })),
      () =>
        api.changeStaff({ id: staffId, hourlyRate: hours, dailyNormHours: hours, termsFrom: date }),
      () =>
        api.changeCompany({
          id,
          weekStart: hours % 7,
          weeklyOvertimeHours: hours,
          autoBreak: null,
          termsFrom: date,
        }),
      () => api.changeCompany({ id, timeZone: 'Asia/Tokyo' }),
      () => api.changeCompany({ id, currency: 'JPY' }),
      () =>
        api.saveCells({
          cells: [rota.cell(ana, 1, [rota.vacation, rota.night, null][hours % 3], { date })],
        }),
      () => api.fillFromSchedule({ staffId, from: '2026-03-01', to: '2026-03-08' }),
      () =>
        api.changeOffType({
          id: [rota.vacation, rota.dayOff][hours % 2].id,
          paid: hours % 2 === 1,
        }),
      () => api.deleteOffType({ id: rota.vacation.id }),
      () => api.cancelLeave({ id: leave.id }),
      () => api.archiveStaff({ id: staffId }).then(() => api.restoreStaff({ id: staffId })),
    ];
  };
  const number = (min, max) => fc.noBias(fc.integer({ min, max }));
  await fc.assert(
    fc.asyncProperty(
      number(0, 9999),
      number(-60, 60),
      number(1, 12),
      async (pick, halfHours, hours) => {
        const { items } = await api.listEntries();
        const calls = callsAt(
          toSeconds(bakery.at('2026-03-05 00:00')) + halfHours * 1800,
          hours,
          items[pick % items.length],
        );
        await calls[pick % calls.length]().catch((error) => expect(error.status).toBe(409));
        expect(await api.getReport(closed)).toEqual(report);
      },
    ),
    { seed: 31, numRuns: 250, endOnFailure: true },
  );
});
