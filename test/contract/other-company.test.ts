import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openCompany, signUp } from '../../dev/scenario';
import { expectEntries, expectRefusal, idsOf, MARCH, test } from './fixtures';

/** A second company with one record of each kind, by the first segment of its path. */
async function openRival(backend) {
  const rival = await openCompany(backend, { name: 'Café' });
  const bob = await rival.add('Bob');
  const entry = await rival.typeEntry(bob, '2026-03-01 09:00', null);
  const ids = {
    companies: rival.company.id,
    staff: bob.id,
    'time-entries': entry.id,
    'review-items': entry.id,
    recorders: (await rival.addRecorder()).id,
  };
  return { ...rival, ids };
}

test('an employee, too, gets 404 for another company’s ids', async ({ backend, ana }) => {
  const { ids } = await openRival(backend);
  await expectRefusal(ana.api.getStaff({ id: ids.staff }), 404);
  await expectRefusal(ana.api.listEntries({ staffId: ids.staff }), 404);
  await expectRefusal(ana.api.getEntry({ id: ids['time-entries'] }), 404);
});

test('lists and reports hold nothing of another company', async ({ backend, owner }) => {
  await openRival(backend);
  expect(idsOf(await owner.api.listStaff())).toEqual([owner.id]);
  for (const list of ['listEntries', 'listRecorders', 'listReviewItems', 'getReportDays']) {
    expect((await owner.api[list](MARCH)).items).toEqual([]);
  }
  expect((await owner.api.getReport(MARCH)).people).toEqual([]);
  expect((await owner.api.getRoster()).people).toMatchObject([{ staffId: owner.id }]);
});

test('creating a record under another company’s id leaves theirs as it was', async ({
  backend,
  owner,
}) => {
  const { owner: rival, ids, at } = await openRival(backend);
  const theirs = () =>
    Promise.all([
      rival.api.getMe(),
      rival.api.listStaff(),
      rival.api.listEntries(),
      rival.api.listRecorders(),
    ]);
  const before = await theirs();
  const replies = [
    await (await signUp(backend)).send('POST', '/companies', { id: ids.companies, name: 'Mine' }),
    await owner.send('POST', '/staff', { id: ids.staff, name: 'Mine', hourlyRate: 1 }),
    await owner.send('POST', '/time-entries', {
      id: ids['time-entries'],
      staffId: owner.id,
      start: at('07:00'),
    }),
    await owner.send('POST', '/recorders', { id: ids.recorders, name: 'Mine', pin: '0000' }),
  ];
  expect(JSON.stringify(replies.map((reply) => reply.body))).not.toMatch(/"(Café|Bob)"/);
  expect(await theirs()).toEqual(before);
});

test('another company’s token is refused, even under a tap id that counted there', async ({
  backend,
  bakery,
  ana,
}) => {
  const rival = await openCompany(backend);
  const tap = { token: bakery.tokenOf(ana), tapId: randomUUID() };
  await bakery.owner.api.sendTap(tap);
  expect(await rival.owner.api.sendTap(tap)).toEqual({
    result: 'refused',
    reason: 'other_company',
    message: 'Tap again',
  });
  await expectEntries(rival);
});
