import { expect } from 'vitest';
import { newDeviceKey, signInAgain, signUp } from '../../dev/scenario';
import { confirmAddressOf } from '../support/mailbox';
import { expectRefusal, MARCH, test } from './fixtures';

test('a wrong password stops every grave step, and signs nobody out', async ({
  backend,
  bakery,
  owner,
  ana,
}) => {
  const before = await owner.api.getMe();
  const input = {
    id: bakery.company.id,
    password: 'wrong',
    newPassword: 'pumpernickel',
    email: `new.${owner.email}`,
    staffId: ana.id,
  };
  for (const step of [
    'replacePassword',
    'replaceAddress',
    'eraseAccount',
    'handOverCompany',
    'downloadCompanyData',
    'eraseCompany',
  ])
    await expectRefusal(owner.api[step](input), 403, 'password');
  expect(await owner.api.getMe()).toEqual(before);
  await signInAgain(backend, owner);
});

test('a changed password keeps this device signed in, and no other', async ({ backend, ana }) => {
  const tablet = await signInAgain(backend, ana);
  await ana.api.replacePassword({ password: ana.password, newPassword: 'pumpernickel' });
  expect((await ana.api.getOwnAccount()).otherSignIns).toBe(0);
  await expectRefusal(tablet.api.getMe(), 401);
  await expectRefusal(signInAgain(backend, ana), 401);
  await signInAgain(backend, { ...ana, password: 'pumpernickel' });
});

test('a changed address signs in, shows to the owner and is not yet confirmed', async ({
  backend,
  owner,
  ana,
}) => {
  const change = (email) => ana.api.replaceAddress({ email, password: ana.password });
  await confirmAddressOf(backend, ana);
  await expectRefusal(change(owner.email), 409, 'email');
  await change(ana.email);
  expect((await ana.api.getOwnAccount()).emailConfirmed).toBe(true);

  const email = `new.${ana.email}`;
  await change(email.toUpperCase());
  expect(await ana.api.getOwnAccount()).toMatchObject({ email, emailConfirmed: false });
  expect((await owner.api.getStaff({ id: ana.id })).email).toBe(email);
  await signInAgain(backend, { ...ana, email });
  await expectRefusal(signInAgain(backend, ana), 401);
});

test('mail copies are on until the person turns them off', async ({ owner, ana }) => {
  await ana.api.setMailCopies({ mailCopies: false });
  expect((await ana.api.getOwnAccount()).mailCopies).toBe(false);
  expect((await owner.api.getOwnAccount()).mailCopies).toBe(true);
});

test('a new phone shuts the lost one out, whose earlier taps still count', async ({
  backend,
  bakery,
  ana: lost,
}) => {
  backend.clock.set(bakery.at('12:00'));
  const phone = { ...lost, ...(await signInAgain(backend, lost)), key: newDeviceKey() };
  await phone.api.enrolKey({ publicKey: phone.key.publicKey });
  await phone.api.endOtherSignIns();
  await expectRefusal(lost.api.getMe(), 401);
  expect((await bakery.queuedTap(lost, '09:00')).result).toBe('started');
  expect((await bakery.tap(lost, '13:00')).result).toBe('refused');
  expect((await bakery.tap(phone, '17:00')).result).toBe('ended');
});

test('signing out other devices leaves recorders and colleagues alone', async ({
  bakery,
  owner,
  ana,
}) => {
  const recorder = await bakery.addRecorder();
  await owner.api.endOtherSignIns();
  expect((await recorder.api.sendTap({ token: bakery.tokenOf(ana) })).result).toBe('started');
});

test('a deleted account leaves its time with the company, and frees its address', async ({
  backend,
  bakery,
  owner,
  ana,
}) => {
  await bakery.tap(ana, '09:00');
  await bakery.tap(ana, '17:00');
  await ana.api.eraseAccount({ password: ana.password });
  await expectRefusal(ana.api.getMe(), 401);
  await expectRefusal(signInAgain(backend, ana), 401);
  expect((await bakery.tap(ana, '18:00')).result).toBe('refused');
  expect((await owner.api.getReport(MARCH)).people).toMatchObject([{ name: 'Ana', pay: 160 }]);
  expect(await owner.api.getStaff({ id: ana.id })).toMatchObject({
    status: 'invited',
    email: null,
  });
  expect((await (await signUp(backend, ana)).api.getMe()).company).toBeNull();
});

test('someone archived can delete their account, and an owner cannot', async ({ owner, ana }) => {
  await expectRefusal(owner.api.eraseAccount({ password: owner.password }), 409);
  await owner.api.archiveStaff({ id: ana.id });
  await ana.api.eraseAccount({ password: ana.password });
  expect(await owner.api.getStaff({ id: ana.id })).toMatchObject({
    status: 'archived',
    userId: null,
  });
});
