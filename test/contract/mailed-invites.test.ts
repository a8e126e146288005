import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openCompany, signUp } from '../../dev/scenario';
import { codeMailedTo, confirmAddressOf } from '../support/mailbox';
import { expectRefusal, test } from './fixtures';

async function readyToInvite(backend) {
  const { owner, add } = await openCompany(backend);
  const { id } = await add('Bob');
  await owner.api.inviteStaff({ id });
  await confirmAddressOf(backend, owner);
  return (email) => owner.api.mailInvite({ id, email });
}

test('an open invite is mailed by an owner with a confirmed address, and links its reader', async ({
  backend,
  bakery,
  owner,
}) => {
  const { id } = await bakery.add('Bob');
  const { api, email } = await signUp(backend);
  const mail = () => owner.api.mailInvite({ id, email });
  await expect(mail()).rejects.toMatchObject({ status: 409, code: 'no_open_invite' });
  const { inviteCode } = await owner.api.inviteStaff({ id });
  await expect(mail()).rejects.toMatchObject({ status: 409, code: 'address_unconfirmed' });
  await confirmAddressOf(backend, owner);
  await mail();
  expect(await backend.mailsTo(email)).toHaveLength(1);
  expect(await codeMailedTo(backend, email)).toBe(inviteCode);
  expect((await api.redeemInvite({ code: inviteCode })).staff.name).toBe('Bob');
  await expectRefusal(mail(), 409);
});

test('a mailbox gets three invites a day, from all companies together', async ({ backend }) => {
  const [one, another] = [await readyToInvite(backend), await readyToInvite(backend)];
  const name = randomUUID();
  for (const tag of ['', '+a', '+b']) await one(`${name}${tag}@example.com`);
  await expectRefusal(another(`${name}@example.com`), 429);
  backend.clock.advance(24 * 3600);
  await another(`${name}@example.com`);
});

test('an owner mails fifty invites a day', async ({ backend }) => {
  const invite = await readyToInvite(backend);
  for (let sent = 0; sent < 50; sent += 1) await invite(`${randomUUID()}@example.com`);
  await expectRefusal(invite('one.more@example.com'), 429);
  expect(await backend.mailsTo('one.more@example.com')).toEqual([]);
});
