import { expect } from 'vitest';
import { test } from '../../../test/contract/fixtures';
import { runPeriodicJob } from '../../../test/support/jobs';
import { confirmAddressOf } from '../../../test/support/mailbox';

async function giveDayOff({ api }, { id: staffId }, date = '2026-03-10') {
  const [{ id: typeId }] = (await api.listOffTypes()).items;
  await api.saveCells({ cells: [{ staffId, date, kind: 'off', typeId }] });
}

async function copiesAfter(backend, seconds, { email }) {
  backend.clock.advance(seconds);
  await runPeriodicJob(backend.databaseUrl, 'queueUnreadCopies');
  return (await backend.mailsTo(email)).filter(({ subject }) => subject.startsWith('Bakery'));
}

test('a notification that stays unread is mailed after 15 minutes, once', async ({
  backend,
  owner,
  ana,
}) => {
  await confirmAddressOf(backend, ana);
  await giveDayOff(owner, ana);
  expect(await copiesAfter(backend, 899, ana)).toEqual([]);
  expect(await copiesAfter(backend, 1, ana)).toMatchObject([
    { subject: 'Bakery: Your schedule changed', text: expect.stringContaining('Tue 10 Mar') },
  ]);
  expect(await copiesAfter(backend, 900, ana)).toHaveLength(1);
});

test('those that are due together share a mail, without the ones that were read', async ({
  backend,
  owner,
  ana,
}) => {
  await confirmAddressOf(backend, ana);
  for (const day of [10, 11, 12]) await giveDayOff(owner, ana, `2026-03-${day}`);
  const [newest] = (await ana.api.listNotifications()).items;
  await ana.api.markNotification({ id: newest.id, read: true });
  const mails = await copiesAfter(backend, 900, ana);
  expect(mails).toMatchObject([{ subject: 'Bakery: 2 unread notifications' }]);
  expect(mails[0].text.match(/\d+ Mar/g)).toEqual(['11 Mar', '10 Mar']);
});

test('an address that no code confirmed gets no copy, not even afterwards', async ({
  backend,
  owner,
  ana,
}) => {
  await giveDayOff(owner, ana);
  expect(await copiesAfter(backend, 900, ana)).toEqual([]);
  await confirmAddressOf(backend, ana);
  expect(await copiesAfter(backend, 60, ana)).toEqual([]);
});

test.for([
  ['turned copies off', (ana) => ana.api.setMailCopies({ mailCopies: false })],
  ['was archived', ({ id }, owner) => owner.api.archiveStaff({ id })],
  ['was unlinked', ({ id }, owner) => owner.api.unlinkStaff({ id })],
])('someone who %s gets no copy', async ([, change], { backend, owner, ana }) => {
  await confirmAddressOf(backend, ana);
  await giveDayOff(owner, ana);
  await change(ana, owner);
  expect(await copiesAfter(backend, 900, ana)).toEqual([]);
});
