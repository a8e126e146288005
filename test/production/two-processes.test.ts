import { expect } from 'vitest';
import { clientOf, openCompany, signUp } from '../../dev/scenario';
import { eventually, SERVERS_CONNECTIONS, test } from './fixtures';

test('two processes that start together on an empty database behave as one', async ({
  start,
  database,
}) => {
  const servers = await Promise.all([start(), start()]);
  const through = (index, token) => clientOf(servers[index % 2].wire, token);
  const bakery = await openCompany(servers[0]);
  const ana = await bakery.hire('Ana');

  const taps = await Promise.all(
    Array.from({ length: 20 }, (_, n) =>
      through(n, bakery.owner.token).api.sendTap({ token: bakery.tokenOf(ana) }),
    ),
  );
  expect(taps.filter((answer) => !['started', 'ignored'].includes(answer.result))).toEqual([]);
  expect((await ana.api.listEntries()).items).toMatchObject([{ state: 'open' }]);

  const { latest } = await ana.api.listNotifications();
  const answered = [];
  for (let n = 0; n < 50; n++)
    void through(1, ana.token)
      .api.listNotifications({ after: latest, wait: 25 })
      .then((page) => answered.push(page.items.length));
  // With ten connections, this is only answered if fifty waiting requests hold none.
  await through(1, ana.token).api.getMe();
  await eventually(() =>
    database.query(`select from ${SERVERS_CONNECTIONS} and state <> 'idle'`),
  ).toEqual([]);
  expect(answered).toEqual([]);
  const [{ id: typeId }] = (await ana.api.listOffTypes()).items;
  const nextNewYear = `${new Date().getFullYear() + 1}-01-01`;
  await bakery.owner.api.saveCells({
    cells: [{ staffId: ana.id, date: nextNewYear, kind: 'off', typeId }],
  });
  await expect.poll(() => answered, { timeout: 15_000 }).toEqual(Array(50).fill(1));

  const stranger = await signUp(servers[0]);
  const guesses = [
    [401, (n) => through(n).send('POST', '/auth/login', { email: ana.email, password: 'wrong' })],
    [404, (n) => through(n, stranger.token).send('POST', '/invites/redeem', { code: 'AAAAAAAA' })],
  ];
  for (const [wrong, guess] of guesses) {
    const statuses = [];
    for (let n = 0; n < 12; n++) statuses.push((await guess(n)).status);
    expect(statuses).toEqual([...Array(10).fill(wrong), 429, 429]);
  }

  // Three registrations and twelve sign-ins have come from this address so far. Count 581 more.
  const signIn = (n) =>
    through(n).send('POST', '/auth/login', { email: `${n}@example.com`, password: 'wrong' });
  await database.query(`update rate_counters set points = points + 581 where key like 'sign-in:%'`);
  for (let n = 596; n < 600; n++) expect((await signIn(n)).status).toBe(401);
  expect(await signIn(600)).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('600 sign-ins in 15 minutes') },
  });
});
