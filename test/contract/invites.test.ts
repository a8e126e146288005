import { DAY } from '@tallyshift/core';
import { expect } from 'vitest';
import { signUp } from '../../dev/scenario';
import { expectRefusal, idsOf, test } from './fixtures';

async function invite(bakery, name = 'Bob') {
  const { id } = await bakery.add(name);
  return { id, code: (await bakery.owner.api.inviteStaff({ id })).inviteCode };
}

const redeemAsNewcomer = async (backend, code) =>
  (await signUp(backend)).api.redeemInvite({ code });

test('a code links an account, however it is typed, and works once', async ({
  backend,
  bakery,
  owner,
}) => {
  const { id, code } = await invite(bakery);
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  const { api } = await signUp(backend);
  const me = await api.redeemInvite({
    code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
  });
  expect(me).toMatchObject({ company: { name: 'Bakery' }, staff: { id, status: 'linked' } });
  expect(await api.getMe()).toEqual(me);
  expect(await owner.api.getStaff({ id })).toMatchObject({ userId: me.user.id, inviteCode: null });
  await expectRefusal(redeemAsNewcomer(backend, code), 404, 'code');
});

test('a new code replaces the earlier one', async ({ backend, bakery, owner }) => {
  const { id, code } = await invite(bakery);
  const { inviteCode } = await owner.api.inviteStaff({ id });
  await expectRefusal(redeemAsNewcomer(backend, code), 404);
  expect((await redeemAsNewcomer(backend, inviteCode)).staff.id).toBe(id);
});

test('a code lasts 14 days', async ({ backend, bakery }) => {
  const [bob, cy] = [await invite(bakery), await invite(bakery, 'Cy')];
  backend.clock.advance(14 * DAY - 1);
  expect((await redeemAsNewcomer(backend, bob.code)).staff.id).toBe(bob.id);
  backend.clock.advance(2);
  await expectRefusal(redeemAsNewcomer(backend, cy.code), 404);
});

test('archiving a person ends their code', async ({ backend, bakery, owner }) => {
  const { id, code } = await invite(bakery);
  await owner.api.archiveStaff({ id });
  await expectRefusal(redeemAsNewcomer(backend, code), 404);
  await expectRefusal(owner.api.inviteStaff({ id }), 409);
});

test('someone who is in a company gets 409 and leaves the code unused', async ({
  backend,
  bakery,
  ana,
}) => {
  const { id, code } = await invite(bakery);
  await expectRefusal(ana.api.redeemInvite({ code }), 409);
  expect((await redeemAsNewcomer(backend, code)).staff.id).toBe(id);
});

test('only the owner sees an open code', async ({ bakery, owner }) => {
  const { id, code } = await invite(bakery);
  const delegate = await bakery.hire('Dee', { perms: { time: true, schedule: true, leave: true } });
  expect((await owner.api.getStaff({ id })).inviteCode).toBe(code);
  expect(JSON.stringify(await delegate.api.listStaff())).not.toContain(code);
  expect((await delegate.api.getStaff({ id })).inviteCode).toBeNull();
});

test('a wrongly linked record is unlinked, and keeps its time for the right person', async ({
  backend,
  bakery,
  owner,
  ana,
}) => {
  const { id } = ana;
  const entry = await bakery.typeEntry(ana, '2026-03-01 09:00', '17:00');
  await expectRefusal(owner.api.inviteStaff({ id }), 409);
  expect(await owner.api.unlinkStaff({ id })).toMatchObject({ status: 'invited', userId: null });
  expect(await ana.api.getMe()).toMatchObject({ company: null, staff: null });
  await expectRefusal(ana.api.listEntries(), 403);

  const { api } = await signUp(backend);
  await api.redeemInvite({ code: (await owner.api.inviteStaff({ id })).inviteCode });
  expect(idsOf(await api.listEntries())).toEqual([entry.id]);
  expect((await bakery.tap(ana, '09:00')).result).toBe('refused');
});
