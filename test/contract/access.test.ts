import { expect } from 'vitest';
import { expectRefusal, idsOf, MARCH, test } from './fixtures';

test.for([
  { perms: {}, sees: { Dee: 20 } },
  { perms: { time: true }, sees: { Bob: 31, Dee: 20, Olivia: 0 } },
  { perms: { schedule: true }, sees: { Bob: 31, Dee: 20, Olivia: 0 } },
  { perms: { leave: true }, sees: { Bob: null, Dee: 20, Olivia: null } },
])('the names and rates that the permissions $perms show', async ({ perms, sees }, { bakery }) => {
  await bakery.add('Bob', { hourlyRate: 31 });
  const dee = await bakery.hire('Dee', { perms });
  const { items } = await dee.api.listStaff();
  const rateOf = (person) => person.hourlyRate ?? person.terms?.[0].hourlyRate ?? null;
  expect(Object.fromEntries(items.map((person) => [person.name, rateOf(person)]))).toEqual(sees);
});

test.for([{}, { schedule: true, leave: true }])(
  'with the permissions %j, only one’s own time is readable',
  async (perms, { bakery, owner, ana }) => {
    const dee = await bakery.hire('Dee', { perms });
    const own = await bakery.typeEntry(dee, '09:00', '10:00');
    const { id } = await bakery.typeEntry(ana, '09:00', '17:00');
    const gone = await bakery.typeEntry(ana, '18:00', '19:00');
    await owner.api.deleteEntry({ id: gone.id, editReason: 'Typed twice' });

    expect(idsOf(await dee.api.listEntries())).toEqual([own.id]);
    expect(idsOf(await dee.api.listDeletions())).toEqual([]);
    expect(await dee.api.getReport(MARCH)).toMatchObject({
      people: [{ name: 'Dee' }],
      totals: { pay: 20 },
    });
    expect((await dee.api.getReportDays(MARCH)).items).toMatchObject([{ workedHours: 1 }]);
    for (const read of ['listEntries', 'listDeletions', 'getReport', 'getReportDays']) {
      await expectRefusal(dee.api[read]({ ...MARCH, staffId: ana.id }), 403);
    }
    await expectRefusal(dee.api.getReport({ ...MARCH, staffId: ana.id, format: 'xlsx' }), 403);
    await expectRefusal(dee.api.getEntry({ id }), 403);
    await expectRefusal(dee.api.getEntryHistory({ id }), 403);
  },
);

test('a changed permission holds from the next request', async ({ owner, ana }) => {
  await owner.api.changeStaff({ id: ana.id, perms: { time: true } });
  expect((await ana.api.listReviewItems()).total).toBe(0);
  await expectRefusal(ana.api.changeStaff({ id: ana.id, hourlyRate: 99 }), 403);
  await owner.api.changeStaff({ id: ana.id, perms: { time: false } });
  await expectRefusal(ana.api.listReviewItems(), 403);
});
