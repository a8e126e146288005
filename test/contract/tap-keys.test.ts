import { expect } from 'vitest';
import { newDeviceKey, signInAgain } from '../../dev/scenario';
import { expectRefusal, test } from './fixtures';

async function anotherPhone(backend, person, key = newDeviceKey()) {
  const account = await signInAgain(backend, person);
  await account.api.enrolKey({ publicKey: key.publicKey.toUpperCase() });
  return { ...person, ...account, key };
}

test('a key is 64 hex digits', async ({ ana }) => {
  for (const publicKey of ['', 'a'.repeat(63), 'a'.repeat(65), 'g'.repeat(64)]) {
    await expectRefusal(ana.api.enrolKey({ publicKey }), 400, 'publicKey');
  }
});

test('64 digits that are no real key leave the person’s other keys working', async ({
  bakery,
  ana,
}) => {
  await ana.api.enrolKey({ publicKey: '02'.padEnd(64, '0') });
  expect((await bakery.tap(ana)).result).toBe('started');
});

test('signing a device out retires its key alone, from then on', async ({
  backend,
  bakery,
  ana,
}) => {
  const laptop = await anotherPhone(backend, ana);
  await laptop.api.logout();
  expect((await bakery.tap(laptop, '09:00')).result).toBe('refused');
  expect((await bakery.queuedTap(laptop, '07:00')).result).toBe('started');
  expect((await bakery.tap(ana, '10:00')).result).toBe('ended');
});

test('a sixth key retires the oldest', async ({ backend, bakery, ana }) => {
  const second = await anotherPhone(backend, ana);
  for (let count = 3; count <= 5; count++) await anotherPhone(backend, ana);
  await second.api.enrolKey({ publicKey: second.key.publicKey });
  expect((await bakery.tap(ana, '09:00')).result).toBe('started');
  await anotherPhone(backend, ana);
  expect((await bakery.tap(ana, '10:00')).result).toBe('refused');
  expect((await bakery.tap(second, '11:00')).result).toBe('ended');
});

test('a key that is enrolled again works again', async ({ backend, bakery, ana }) => {
  await ana.api.logout();
  await anotherPhone(backend, ana, ana.key);
  expect((await bakery.tap(ana, '09:00')).result).toBe('started');
});
