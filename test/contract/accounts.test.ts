import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientOf, signInAgain, signUp } from '../../dev/scenario';
import { expectRefusal, test } from './fixtures';

test('a new account has no company and no staff record', async ({ backend }) => {
  const account = await signUp(backend, { name: 'Olivia' });
  expect(await account.api.getMe()).toEqual({
    user: { id: expect.any(String), email: account.email, name: 'Olivia' },
    company: null,
    staff: null,
  });
});

test('an e-mail address is the same in any case and with stray spaces', async ({ backend }) => {
  const { password } = await signUp(backend, { email: ' Mixed.Case@Example.com ' });
  const again = await signInAgain(backend, { email: 'MIXED.CASE@EXAMPLE.COM', password });
  expect((await again.api.getMe()).user.email).toBe('mixed.case@example.com');
  await expectRefusal(signUp(backend, { email: 'mixed.case@example.com' }), 409, 'email');
  await expectRefusal(signUp(backend, { email: 'no address' }), 400, 'email');
});

test('a password has 8 to 200 characters of any kind, and all of them count', async ({
  backend,
}) => {
  await expectRefusal(signUp(backend, { password: 'a'.repeat(7) }), 400, 'password');
  await expectRefusal(signUp(backend, { password: 'a'.repeat(201) }), 400, 'password');
  for (const password of ['a'.repeat(8), 'ü'.repeat(200)]) {
    const { email } = await signUp(backend, { password });
    await signInAgain(backend, { email, password });
    await expectRefusal(
      signInAgain(backend, { email, password: `${password.slice(0, -1)}b` }),
      401,
    );
  }
});

test('a wrong password and an unknown address get the same 401', async ({ owner, visitor }) => {
  const attempt = (email) =>
    visitor.send('POST', '/auth/login', { email, password: 'pumpernickel' });
  const known = await attempt(owner.email);
  expect(known.status).toBe(401);
  expect(await attempt('nobody@example.com')).toMatchObject({ status: 401, body: known.body });
});

test('signing out ends that sign-in alone', async ({ backend, owner }) => {
  const laptop = await signInAgain(backend, owner);
  await laptop.api.logout();
  await expectRefusal(laptop.api.getMe(), 401);
  await expectRefusal(clientOf(backend.wire, 'made-up').api.getMe(), 401);
  expect((await owner.api.getMe()).staff.id).toBe(owner.id);
});

test('whoever creates a company owns it, with USD, Monday and UTC by default', async ({
  backend,
}) => {
  const account = await signUp(backend, { name: 'Olivia' });
  const company = await account.api.createCompany({ name: 'Bakery' });
  const me = await account.api.getMe();
  expect(company).toMatchObject({
    name: 'Bakery',
    ownerId: me.user.id,
    currency: 'USD',
    weekStart: 1,
    timeZone: 'UTC',
    createdAt: '2026-03-02T13:00:00Z',
  });
  expect(me).toMatchObject({
    company,
    staff: {
      name: 'Olivia',
      isOwner: true,
      status: 'linked',
      userId: me.user.id,
      companyId: company.id,
    },
  });
});

test('a company sent twice is created once, and a second company is 409', async ({ backend }) => {
  const { api } = await signUp(backend);
  const input = { id: randomUUID(), name: 'Bakery' };
  const company = await api.createCompany(input);
  expect(company.id).toBe(input.id);
  expect(await api.createCompany(input)).toEqual(company);
  await expectRefusal(api.createCompany({ name: 'Café' }), 409);
});

test('a change of settings keeps those that it does not name', async ({ bakery, owner }) => {
  const { id } = bakery.company;
  const changed = await owner.api.changeCompany({ id, name: 'Crumb', currency: 'eur' });
  expect(changed).toEqual({ ...bakery.company, name: 'Crumb', currency: 'EUR' });
  expect(await owner.api.getCompany({ id })).toEqual(changed);
});

test('a bad setting is refused beside its field', async ({ bakery, owner }) => {
  const bad = { name: 'a'.repeat(101), currency: 'EURO', weekStart: 7, timeZone: 'Mars/Olympus' };
  for (const [field, value] of Object.entries(bad)) {
    await expectRefusal(
      owner.api.changeCompany({ id: bakery.company.id, [field]: value }),
      400,
      field,
    );
  }
});

test('a new time zone dates the stored entries afresh', async ({ bakery, owner }) => {
  const { id } = await bakery.typeEntry(owner, '2026-03-02 20:00', '23:00');
  await owner.api.changeCompany({ id: bakery.company.id, timeZone: 'Europe/Berlin' });
  expect((await owner.api.getEntry({ id })).workDate).toBe('2026-03-03');
});
