import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientOf, signInAgain, signUp } from '../../dev/scenario';
import { codeMailedTo, otherThan } from '../support/mailbox';
import { expectRefusal, test } from './fixtures';

async function askCode(backend, { email }) {
  await clientOf(backend.wire).api.mailSignInCode({ email });
  return { email, code: await codeMailedTo(backend, email) };
}

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const times = (length, call) => Array.from({ length }, call);

test('a mailed code signs in once, confirms the address and leaves the password alone', async ({
  backend,
  visitor,
}) => {
  const account = await signUp(backend);
  const { email, code } = await askCode(backend, account);
  const typed = { email: ` ${email.toUpperCase()}`, code: `${code.slice(0, 3)} ${code.slice(3)}` };
  const { token } = await visitor.api.redeemSignInCode(typed);
  expect(await clientOf(backend.wire, token).api.getOwnAccount()).toMatchObject({
    email,
    emailConfirmed: true,
    otherSignIns: 1,
  });
  await expectRefusal(visitor.api.redeemSignInCode(typed), 401, 'code');
  await signInAgain(backend, account);
});

test('a new password ends the other sign-ins and retires their tap keys', async ({
  backend,
  visitor,
  bakery,
  ana,
}) => {
  const given = await askCode(backend, ana);
  await expectRefusal(
    visitor.api.redeemSignInCode({ ...given, newPassword: 'short' }),
    400,
    'newPassword',
  );
  const { token } = await visitor.api.redeemSignInCode({ ...given, newPassword: 'pumpernickel' });
  expect((await clientOf(backend.wire, token).api.getMe()).staff.id).toBe(ana.id);
  await expectRefusal(ana.api.getMe(), 401);
  await expectRefusal(signInAgain(backend, ana), 401);
  await signInAgain(backend, { ...ana, password: 'pumpernickel' });
  expect((await bakery.tap(ana, '09:00')).result).toBe('refused');
});

test.for([
  [599, 200],
  [600, 401],
])('after %i seconds a code answers %i', async ([seconds, status], { backend, visitor }) => {
  const given = await askCode(backend, await signUp(backend));
  backend.clock.advance(seconds);
  expect((await visitor.send('POST', '/auth/codes/redeem', given)).status).toBe(status);
});

test.for([
  [4, 200],
  [5, 401],
])(
  'after %i wrong tries at once the right code answers %i',
  async ([count, status], { backend, visitor }) => {
    const { email, code } = await askCode(backend, await signUp(backend));
    const redeem = (guess) => visitor.send('POST', '/auth/codes/redeem', { email, code: guess });
    expect(await statusesOf(times(count, () => redeem(otherThan(code))))).toEqual(
      Array(count).fill(401),
    );
    expect((await redeem(code)).status).toBe(status);
  },
);

test('of simultaneous uses of one code, one wins', async ({ backend, visitor }) => {
  const given = await askCode(backend, await signUp(backend));
  const uses = times(4, () => visitor.send('POST', '/auth/codes/redeem', given));
  expect(await statusesOf(uses)).toEqual([200, 401, 401, 401]);
});

test('a code that arrives late still works, and using it ends the others', async ({
  backend,
  visitor,
}) => {
  const account = await signUp(backend);
  const first = await askCode(backend, account);
  const second = await askCode(backend, account);
  await visitor.api.redeemSignInCode(first);
  await expectRefusal(visitor.api.redeemSignInCode(second), 401);
});

test('an address gets five codes in any hour, and one without an account looks the same', async ({
  backend,
  visitor,
}) => {
  const { email: known } = await signUp(backend);
  const unknown = `${randomUUID()}@example.com`;
  for (const email of [known, unknown]) {
    const ask = () => visitor.send('POST', '/auth/codes', { email });
    expect(await statusesOf(times(7, ask))).toEqual([202, 202, 202, 202, 202, 429, 429]);
    expect(await backend.mailsTo(email)).toHaveLength(email === known ? 5 : 0);
    backend.clock.advance(3599);
    expect((await ask()).body.message).toBe('The limit is 5 codes an hour. Try again in 1 min.');
    backend.clock.advance(1);
    expect(await ask()).toMatchObject({ status: 202, body: undefined });
  }
  const tryFor = async (email) =>
    (await visitor.send('POST', '/auth/codes/redeem', { email, code: '123456' })).body;
  expect(await tryFor(unknown)).toEqual(await tryFor(known));
});

test('a confirmation code confirms the address and signs nobody in', async ({
  backend,
  visitor,
}) => {
  const { api, email } = await signUp(backend);
  await api.mailConfirmationCode();
  const code = await codeMailedTo(backend, email);
  await expectRefusal(visitor.api.redeemSignInCode({ email, code }), 401);
  await expectRefusal(api.confirmAddress({ code: otherThan(code) }), 403, 'code');
  expect((await api.getOwnAccount()).emailConfirmed).toBe(false);
  await api.confirmAddress({ code });
  expect((await api.getOwnAccount()).emailConfirmed).toBe(true);
});

test('a change of password or address ends the codes that were out', async ({
  backend,
  visitor,
}) => {
  const { api, email, password } = await signUp(backend);
  const beforePassword = await askCode(backend, { email });
  await api.replacePassword({ password, newPassword: password });
  await expectRefusal(visitor.api.redeemSignInCode(beforePassword), 401);

  const beforeAddress = await askCode(backend, { email });
  await api.mailConfirmationCode();
  const code = await codeMailedTo(backend, email);
  await api.replaceAddress({ password, email: `new.${email}` });
  await expectRefusal(visitor.api.redeemSignInCode(beforeAddress), 401);
  await expectRefusal(api.confirmAddress({ code }), 403);
});
