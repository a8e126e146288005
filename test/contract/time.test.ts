import { HOUR } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectEntries, expectRefusal, idsOf, pagesOf, test } from './fixtures';

const editReason = 'From the paper sheet';

test('instants go in with any offset and come out in UTC, in whole seconds', async ({
  owner,
  ana,
}) => {
  const entry = await owner.api.createEntry({
    staffId: ana.id,
    start: '2026-03-01T08:00:00.999-05:00',
    end: '2026-03-02T03:30:00+05:30',
    breaks: [{ start: '2026-03-01T17:00:00Z', end: '2026-03-01T18:30:00+01:00', paid: false }],
  });
  expect(entry).toMatchObject({
    staffId: ana.id,
    start: '2026-03-01T13:00:00Z',
    end: '2026-03-01T22:00:00Z',
    breaks: [{ start: '2026-03-01T17:00:00Z', end: '2026-03-01T17:30:00Z', paid: false }],
    source: 'manual',
    state: 'closed',
    editedBy: null,
    editReason: null,
    workDate: '2026-03-01',
  });
  expect(await ana.api.getEntry({ id: entry.id })).toEqual(entry);
});

test('an entry sent twice is stored once, and stays gone once deleted', async ({
  bakery,
  owner,
}) => {
  const input = {
    id: randomUUID(),
    staffId: owner.id,
    start: bakery.at('06:00'),
    end: bakery.at('07:00'),
  };
  const first = await owner.api.createEntry(input);
  expect(await owner.api.createEntry(input)).toEqual(first);
  expect(idsOf(await owner.api.listEntries())).toEqual([input.id]);
  await owner.api.deleteEntry({ id: input.id, editReason });
  await expectRefusal(owner.api.createEntry(input), 409);
  await expectEntries(bakery);
});

test('an entry ends after it starts, within 48 hours, in the years 2000 to 2100', async ({
  bakery,
  owner,
}) => {
  const type = (start, end) => bakery.typeEntry(owner, start, end);
  await expectRefusal(type('09:00', '09:00'), 400, 'end');
  await expectRefusal(type('09:00', '08:00'), 400, 'end');
  await expectRefusal(type('09:00', '2026-03-04 09:00:01'), 400, 'end');
  await expectRefusal(type('1999-12-30 09:00', '17:00'), 400, 'start');
  await expectRefusal(type('2101-01-02 09:00', '17:00'), 400, 'start');
  for (const start of ['2026-02-30T09:00:00Z', '2026-03-02T09:00:00', 'today']) {
    await expectRefusal(owner.api.createEntry({ staffId: owner.id, start }), 400, 'start');
  }
  expect((await type('09:00', '2026-03-04 09:00')).workedSeconds).toBe(48 * HOUR);
});

test('breaks lie inside the entry, apart, and number at most 20', async ({ bakery, owner }) => {
  const type = (...breaks) => bakery.typeEntry(owner, '09:00', '17:00', breaks);
  const minutes = (count) =>
    Array.from({ length: count }, (_, n) => [`12:${10 + n}`, `12:${11 + n}`]);
  await expectRefusal(type(['08:59', '09:30']), 400, 'breaks.0.start');
  await expectRefusal(type(['16:30', '17:01']), 400, 'breaks.0.end');
  await expectRefusal(type(['12:00', '12:30'], ['12:29', '13:00']), 400, 'breaks.1.start');
  await expectRefusal(type(...minutes(21)), 400, 'breaks');
  expect((await type(...minutes(20))).unpaidBreakSeconds).toBe(20 * 60);
});

test('one person’s entries may touch but not overlap, typed or edited', async ({
  bakery,
  owner,
  ana,
}) => {
  await bakery.typeEntry(ana, '09:00', '12:00');
  const { id } = await bakery.typeEntry(ana, '12:00', '15:00');
  await expectRefusal(bakery.typeEntry(ana, '14:59', '16:00'), 409);
  await expectRefusal(bakery.typeEntry(ana, '08:00', '16:00'), 409);
  await expectRefusal(owner.api.editEntry({ id, start: bakery.at('11:59'), editReason }), 409);
  await bakery.typeEntry(owner, '10:00', '14:00');
  await expectEntries(bakery, ['09:00', '12:00'], ['10:00', '14:00'], ['12:00', '15:00']);
});

test('a running entry keeps others out until now, a missing clock-out does not', async ({
  backend,
  bakery,
  ana,
}) => {
  const { id, state } = await bakery.typeEntry(ana, '05:00', null);
  expect(state).toBe('open');
  await expectRefusal(bakery.typeEntry(ana, '07:00', null), 409);
  await bakery.typeEntry(ana, '2026-03-03 09:00', '17:00');

  backend.clock.set(bakery.at('21:00'));
  await expectRefusal(bakery.typeEntry(ana, '06:00', '07:00'), 409);
  expect((await ana.api.getClock()).running).toMatchObject({ id, missingClockOut: false });
  backend.clock.advance(1);
  await bakery.typeEntry(ana, '06:00', '07:00');
  expect((await ana.api.getEntry({ id })).missingClockOut).toBe(true);
  expect(await ana.api.getClock()).toEqual({
    date: '2026-03-02',
    workedSeconds: HOUR,
    running: null,
  });
});

test('an edit or a deletion needs a reason of at most 1,000 characters', async ({
  bakery,
  owner,
}) => {
  const { id } = await bakery.typeEntry(owner, '09:00', '17:00');
  for (const editReason of [undefined, ' ', 'a'.repeat(1001)]) {
    await expectRefusal(owner.api.editEntry({ id, end: null, editReason }), 400, 'editReason');
    await expectRefusal(owner.api.deleteEntry({ id, editReason }), 400, 'editReason');
  }
  await expectEntries(bakery, ['09:00', '17:00']);
  await owner.api.deleteEntry({ id, editReason: 'a'.repeat(1000) });
  await expectRefusal(owner.api.getEntry({ id }), 404);
});

test('an edit records the editor and keeps what it does not name', async ({ bakery, ana }) => {
  const dee = await bakery.hire('Dee', { perms: { time: true } });
  const { id, start, breaks } = await bakery.typeEntry(ana, '09:00', '17:00', [['12:00', '12:30']]);
  const end = bakery.at('18:00');
  expect(await dee.api.editEntry({ id, end, editReason })).toMatchObject({
    start,
    end,
    breaks,
    editedBy: dee.id,
    editReason,
  });
});

test('the employee reads who changed their entry, when, why and how', async ({
  backend,
  bakery,
  owner,
  ana,
}) => {
  const { id, start, end } = await bakery.typeEntry(ana, '2026-03-01 09:00', '17:00');
  const later = bakery.at('2026-03-01 18:00');
  backend.clock.set(bakery.at('10:00'));
  const edit = { id, end: later, editReason: 'Stayed on' };
  await owner.api.editEntry(edit);
  await owner.api.editEntry(edit);
  await owner.api.deleteEntry({ id, editReason: 'Wrong day & person' });

  const { items } = await ana.api.getEntryHistory({ id });
  expect(items).toMatchObject([
    {
      action: 'created',
      byName: 'Olivia',
      at: bakery.at('08:00'),
      before: null,
      after: { start, end },
    },
    {
      action: 'edited',
      byId: owner.id,
      at: bakery.at('10:00'),
      reason: 'Stayed on',
      before: { end },
      after: { end: later },
    },
    { action: 'deleted', reason: 'Wrong day & person', before: { end: later }, after: null },
  ]);
  expect((await ana.api.listDeletions({ to: '2026-03-01' })).items).toEqual([items[2]]);
  expect((await ana.api.listDeletions({ from: '2026-03-02' })).items).toEqual([]);
});

test('the list selects by workday and person, both ends included', async ({
  bakery,
  owner,
  ana,
}) => {
  const night = await bakery.typeEntry(ana, '2026-03-02 22:00', '2026-03-03 02:00');
  const restOfNight = await bakery.typeEntry(ana, '2026-03-03 02:30', '07:30');
  const tuesday = await bakery.typeEntry(owner, '2026-03-03 09:00', '17:00');
  const listed = async (filter) => idsOf(await owner.api.listEntries(filter));
  expect(await listed({ from: '2026-03-02', to: '2026-03-02' })).toEqual([
    restOfNight.id,
    night.id,
  ]);
  expect(await listed({ from: '2026-03-03' })).toEqual([tuesday.id]);
  expect(await listed({ to: '2026-03-01' })).toEqual([]);
  expect(await listed({ staffId: owner.id })).toEqual([tuesday.id]);
});

test('paging goes from the latest start back, and misses none that share one', async ({
  bakery,
  owner,
}) => {
  for (const name of ['Bob', 'Cy', 'Dee']) {
    const person = await bakery.add(name);
    await bakery.typeEntry(person, '09:00', '10:00');
    await bakery.typeEntry(person, '11:00', '12:00');
  }
  const pages = await pagesOf((cursor) => owner.api.listEntries({ limit: 2, cursor }));
  const [early, late] = [bakery.at('09:00'), bakery.at('11:00')];
  expect(pages.map((page) => page.map((entry) => entry.start))).toEqual([
    [late, late],
    [late, early],
    [early, early],
  ]);
  expect(new Set(pages.flat().map((entry) => entry.id)).size).toBe(6);
});
