import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientOf, newDeviceKey } from '../../dev/scenario';
import { expectRefusal, test } from './fixtures';

test('a program that knows only the published paths gets from sign-up to pay', async ({
  backend,
}) => {
  const as = (token?) => async (method, address, status, body?) => {
    const reply = await clientOf(backend.wire, token).send(method, address, body);
    expect(reply.status, `${method} ${address}`).toBe(status);
    return reply.body;
  };
  const login = { email: 'outside-owner@example.com', password: 'rye and spelt' };
  const owner = as((await as()('POST', '/auth/register', 201, login)).token);
  const company = await owner('POST', '/companies', 201, { name: 'Bakery' });
  await owner('PATCH', `/companies/${company.id}`, 200, { currency: 'EUR' });
  const staff = await owner('POST', '/staff', 201, { name: 'Ana', hourlyRate: 10 });
  await owner('PATCH', `/staff/${staff.id}`, 200, { hourlyRate: 20 });
  const { inviteCode } = await owner('POST', `/staff/${staff.id}/invite`, 201);

  const anaLogin = { ...login, email: 'outside-ana@example.com' };
  const ana = as((await as()('POST', '/auth/register', 201, anaLogin)).token);
  await ana('POST', '/invites/redeem', 200, { code: inviteCode });
  const key = newDeviceKey();
  await ana('POST', '/tap-keys', 201, { publicKey: key.publicKey });

  const tablet = as((await as()('POST', '/auth/login', 200, login)).token);
  const recorder = await tablet('POST', '/recorders', 201, { name: 'Door', pin: '0420' });
  const text =
    `1.${company.id}.${staff.id}.00000000000000AB.${backend.clock.seconds()}`.toUpperCase();
  const token = `${text}.${key.sign(text).toUpperCase()}`;
  expect(token).toHaveLength(232);
  const { entryId } = await as(recorder.token)('POST', '/taps', 200, { token });

  await owner('PATCH', `/time-entries/${entryId}`, 200, {
    end: '2026-03-02T22:00:00Z',
    editReason: 'Left at five',
  });
  expect(await ana('GET', '/reports?from=2026-03-02&to=2026-03-02', 200)).toMatchObject({
    currency: 'EUR',
    totals: { workedHours: 9, pay: 190 },
  });
  for (const address of [
    '/me',
    '/staff',
    `/staff/${staff.id}`,
    '/time-entries',
    `/time-entries/${entryId}`,
  ]) {
    await owner('GET', address, 200);
  }
  await owner('DELETE', `/time-entries/${entryId}?editReason=Trial`, 204);
  await owner('POST', '/time-entries', 201, {
    staffId: staff.id,
    start: '2026-03-02T12:00:00Z',
    end: null,
  });
  await owner('DELETE', `/recorders/${recorder.id}`, 204);
  await owner('DELETE', `/staff/${staff.id}`, 204);
  expect(await owner('POST', '/auth/logout', 204)).toBeUndefined();
});

test('an error has a code, a message and a message for each bad field', async ({ owner }) => {
  const { status, body } = await owner.send('POST', '/staff', { name: ' ', hourlyRate: -1 });
  expect(status).toBe(400);
  expect(body).toEqual({
    code: 'invalid',
    message: 'Enter a name.',
    fields: { name: 'Enter a name.', hourlyRate: expect.stringContaining('0 to 10,000,000') },
  });
});

test('an unknown record or path is 404', async ({ owner }) => {
  for (const address of [`/staff/${randomUUID()}`, `/time-entries/${randomUUID()}`, '/ovens']) {
    expect(await owner.send('GET', address)).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  }
});

test('a body of the wrong shape is 400', async ({ owner }) => {
  for (const body of [undefined, null, [], 'Ana', 7, { name: { first: 'Ana' }, hourlyRate: [] }]) {
    expect((await owner.send('POST', '/staff', body)).status).toBe(400);
  }
});

test('an entry that was read can be posted for someone else', async ({ bakery, owner, ana }) => {
  const entry = await bakery.typeEntry(owner, '09:00', '17:00');
  const copy = await owner.api.createEntry({ ...entry, id: undefined, staffId: ana.id });
  expect(copy).toMatchObject({ staffId: ana.id, start: entry.start, end: entry.end });
});

test('a body over 1 MB is 413, and the limit is named', async ({ owner }) => {
  const reply = await owner.send('POST', '/staff', { name: 'a'.repeat(1_100_000), hourlyRate: 20 });
  expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('1 MB') } });
});

test.for(['listStaff', 'listEntries', 'listDeletions', 'listRecorders', 'listReviewItems'])(
  '%s takes 1 to 500 items a page, and only its own cursors',
  async (list, { owner }) => {
    expect((await owner.api[list]({ limit: 500 })).nextCursor).toBeNull();
    for (const limit of [0, 501, 1.5, 'many'])
      await expectRefusal(owner.api[list]({ limit }), 400, 'limit');
    await expectRefusal(owner.api[list]({ cursor: 'page-2' }), 400, 'cursor');
  },
);

test('a list gives 100 items unless asked for more', async ({ bakery, owner }) => {
  for (let count = 0; count < 100; count++) await bakery.add(`Baker ${count}`);
  const first = await owner.api.listStaff();
  expect(first.items).toHaveLength(100);
  expect(await owner.api.listStaff({ cursor: first.nextCursor })).toMatchObject({
    items: [{ name: 'Olivia' }],
    nextCursor: null,
  });
});

test('text comes back as it was typed', async ({ bakery, owner }) => {
  for (const name of [`O'Neil"; -- \\`, '<b>=1+1</b> %_', 'Zoë 李 🥐', '🥐'.repeat(100)]) {
    const { id } = await bakery.add(name);
    expect((await owner.api.getStaff({ id })).name).toBe(name);
  }
  await expectRefusal(bakery.add('A\0na'), 400, 'name');
});

test('answers and refusals carry the server’s time', async ({ owner, visitor }) => {
  for (const client of [owner, visitor]) {
    expect((await client.send('GET', '/me')).headers['server-time']).toBe(
      '2026-03-02T13:00:00.000Z',
    );
  }
});
