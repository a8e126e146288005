import { afterAll, beforeAll, expect, test } from 'vitest';
import { withConnection } from '../../../dev/database';
import { clientOf, signUp } from '../../../dev/scenario';
import { startRealBackend } from '../../../test/support/real-backend';

let backend;
beforeAll(async () => void (backend = await startRealBackend()));
afterAll(() => backend.stop());

test('a password is stored as Argon2id, and a token only as its hash', async () => {
  const { token } = await signUp(backend);
  const { rows } = await withConnection(backend.databaseUrl, (client) =>
    client.query(
      'select password_hash from users u join sign_ins on user_id = u.id where token_hash = sha256($1)',
      [token],
    ),
  );
  expect(rows).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
});

test('after ten wrong passwords even the right one must wait', async () => {
  const { email, password } = await signUp(backend);
  const tryPassword = (guess) =>
    clientOf(backend.wire).send('POST', '/auth/login', { email, password: guess });
  const wrong = await Promise.all(Array.from({ length: 12 }, () => tryPassword('wrong')));
  expect(wrong.map((reply) => reply.status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect(await tryPassword(password)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});
