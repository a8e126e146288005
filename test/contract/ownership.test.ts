import { expect } from 'vitest';
import { expectRefusal, test } from './fixtures';

const asOwner = ({ company, owner }, step, body = {}) =>
  owner.send('POST', `/companies/${company.id}/${step}`, { password: owner.password, ...body });

test('the new owner runs the company, and the former one stays as a delegate who may go', async ({
  bakery,
  owner,
  ana,
}) => {
  expect((await asOwner(bakery, 'owner', { staffId: ana.id })).status).toBe(204);
  const perms = { time: true, schedule: true, leave: true };
  const me = await ana.api.getMe();
  expect(me).toMatchObject({
    company: { ownerId: me.user.id },
    staff: { isOwner: true, perms, hourlyRate: 20 },
  });
  expect((await owner.api.getMe()).staff).toMatchObject({ isOwner: false, perms });
  await expectRefusal(bakery.add('Bob'), 403);
  await ana.api.archiveStaff({ id: owner.id });
  await owner.api.eraseAccount({ password: owner.password });
});

test('only someone else who has joined and is not archived can become the owner', async ({
  bakery,
  owner,
  ana,
}) => {
  await owner.api.archiveStaff({ id: ana.id });
  for (const { id } of [owner, ana, await bakery.add('Bob')])
    expect(await asOwner(bakery, 'owner', { staffId: id })).toMatchObject({
      status: 409,
      body: { code: 'unfit_owner' },
    });
});

test('of two simultaneous handovers one wins', async ({ bakery, owner, ana }) => {
  const heirs = [ana, await bakery.hire('Bob')];
  const replies = await Promise.all(
    heirs.map(({ id }) => asOwner(bakery, 'owner', { staffId: id })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 403]);
  expect((await owner.api.listStaff()).items.filter(({ isOwner }) => isOwner)).toHaveLength(1);
});

test('a company is not handed to someone who is deleting their account', async ({
  bakery,
  ana,
}) => {
  const replies = await Promise.all([
    asOwner(bakery, 'owner', { staffId: ana.id }),
    ana.send('POST', '/me/delete', { password: ana.password }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('the data comes as a file that is named by the day, whatever the company is called', async ({
  bakery,
  owner,
}) => {
  await owner.api.changeCompany({ id: bakery.company.id, name: '=1+1 "<b>x</b>\r\nX-Evil: 1' });
  expect((await asOwner(bakery, 'data')).headers).toMatchObject({
    'content-type': 'application/zip',
    'content-disposition': 'attachment; filename="tallyshift-data-2026-03-02.zip"',
  });
});

test('a deleted company frees its people and shuts its recorders and invites out', async ({
  bakery,
  owner,
  ana,
}) => {
  const recorder = await bakery.addRecorder();
  const { inviteCode } = await owner.api.inviteStaff({ id: (await bakery.add('Bob')).id });
  expect((await asOwner(bakery, 'delete')).status).toBe(204);
  for (const { api } of [owner, ana])
    expect(await api.getMe()).toMatchObject({ company: null, staff: null });
  await expectRefusal(recorder.api.getRoster(), 401);
  await expectRefusal(ana.api.redeemInvite({ code: inviteCode }), 404);
  await ana.api.createCompany({ name: 'Mill' });
  await owner.api.eraseAccount({ password: owner.password });
});
