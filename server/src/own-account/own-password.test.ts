import { expect } from 'vitest';
import { withConnection } from '../../../dev/database';
import { signInAgain, signUp } from '../../../dev/scenario';
import { expectRefusal, test } from '../../../test/contract/fixtures';

test('wrong passwords at a grave step count toward the limit at sign-in', async ({ backend }) => {
  const account = await signUp(backend);
  for (let tries = 0; tries < 10; tries += 1)
    await expectRefusal(account.api.eraseAccount({ password: 'wrong' }), 403);
  await expectRefusal(account.api.eraseAccount({ password: account.password }), 429);
  await expectRefusal(signInAgain(backend, account), 429);
});

test('a sign-in with the old password cannot slip past a change that is under way', async ({
  backend,
  visitor,
}) => {
  const { email, password } = await signUp(backend);
  await withConnection(backend.databaseUrl, async (change) => {
    await change.query(`begin; update users set password_hash = 'new' where email = '${email}'`);
    let reply;
    const login = visitor
      .send('POST', '/auth/login', { email, password })
      .then((got) => (reply = got));
    const waiting =
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    await expect
      .poll(async () => reply ?? (await change.query(waiting)).rowCount, { timeout: 30_000 })
      .toBeTruthy();
    await change.query('commit');
    expect((await login).status).toBe(401);
  });
});
