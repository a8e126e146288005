import { HOUR, toInstant, wholeMinute } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { administer } from '../../dev/database';
import { clientOf, openCompany } from '../../dev/scenario';
import { startSmtpServer } from '../support/smtp';
import { eventually, SERVERS_CONNECTIONS, test, whileLocked } from './fixtures';

const DAYS = 12;
const CUT = `select pg_terminate_backend(pid) from ${SERVERS_CONNECTIONS}`;
const BUSY = `select state from ${SERVERS_CONNECTIONS} and state <> 'idle'`;

const download = ({ origin }, { token }, signal) =>
  fetch(`${origin}/reports?from=2026-03-01&to=2028-02-28&format=xlsx`, {
    signal,
    headers: { authorization: `Bearer ${token}` },
  });

test('through kills, cut connections, no SMTP and abandoned downloads, every acknowledged write is there exactly once', async ({
  start,
  database,
}) => {
  const smtp = await startSmtpServer();
  await smtp.stop();
  const settings = { SMTP_URL: smtp.url, MAIL_FROM: 'time@example.com' };
  let server = start(settings);
  const bakery = await openCompany({
    clock: (await server).clock,
    wire: async (request) => (await server).wire(request),
  });
  const people = await Promise.all(Array.from({ length: 8 }, (_, n) => bakery.hire(`Baker ${n}`)));
  const first = wholeMinute(Date.now() / 1000) - (DAYS + 1) * 24 * HOUR;
  const at = (day, hour) => first + (day * 24 + hour) * HOUR;

  const kill = () =>
    void (server = server.then((old) => old.stop('SIGKILL')).then(() => start(settings)));
  const askForCode = () =>
    bakery.owner.send('POST', '/auth/codes', { email: bakery.owner.email }).catch(() => {});
  const abandonDownload = () =>
    server
      .then((running) => download(running, bakery.owner))
      .then((reply) => reply.body.cancel())
      .catch(() => {});
  const faults = {
    15: askForCode,
    30: () => database.query(CUT),
    45: abandonDownload,
    60: kill,
    90: () => database.query(CUT),
    105: askForCode,
    120: kill,
    135: abandonDownload,
  };
  let acknowledged = 0;
  let failed = 0;
  async function untilAcknowledged(path, body) {
    for (let tries = 0; tries < 30; tries++, failed++) {
      const { status } = await bakery.owner.send('POST', path, body).catch(() => ({ status: 503 }));
      if (status < 300) return faults[++acknowledged]?.();
      expect(status).toBe(503);
    }
    throw new Error('The server did not recover.');
  }

  await Promise.all(
    people.map(async (person, n) => {
      const tap = (ts) =>
        untilAcknowledged('/taps', {
          token: bakery.tokenOf(person, { ts }),
          seenAt: toInstant(ts),
          tapId: randomUUID(),
        });
      for (let day = 0; day < DAYS; day++) {
        if (n % 2) await tap(at(day, 0)).then(() => tap(at(day, 8)));
        else
          await untilAcknowledged('/time-entries', {
            id: randomUUID(),
            staffId: person.id,
            start: toInstant(at(day, 0)),
            end: toInstant(at(day, 8)),
          });
      }
    }),
  );

  expect(failed).toBeGreaterThan(0);
  const { items } = await bakery.owner.api.listEntries({ limit: 500 });
  expect(items.map((entry) => entry.workedSeconds)).toEqual(Array(8 * DAYS).fill(8 * HOUR));
  expect(await database.query('select from taps')).toHaveLength(4 * DAYS * 2);
  expect(await database.query('select from entry_changes')).toHaveLength(acknowledged);
  await eventually(() => database.query(BUSY)).toEqual([]);
}, 180_000);

test('while the database is away the server says 503, and then recovers by itself', async ({
  start,
  database,
}) => {
  const server = await start();
  const { owner } = await openCompany(server);
  const name = new URL(database.url).pathname.slice(1);
  const statuses = () =>
    Promise.all(
      [clientOf(server.wire).send('GET', '/health'), owner.send('GET', '/me')].map(
        async (reply) => (await reply).status,
      ),
    );

  await administer(`alter database ${name} allow_connections false`);
  await administer(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name],
  );
  expect(await statuses()).toEqual([503, 503]);
  await administer(`alter database ${name} allow_connections true`);
  await eventually(statuses).toEqual([200, 200]);
  await eventually(() =>
    database.query(
      `select from ${SERVERS_CONNECTIONS} and query = 'listen tallyshift_notifications'`,
    ),
  ).toHaveLength(1);
});

test('abandoned downloads leave no connection behind', async ({ start, database }) => {
  const server = await start();
  const { owner, typeEntry } = await openCompany(server);
  await typeEntry(owner, '2026-03-02 08:00', '16:00');

  // More rounds than exports have connections.
  for (let round = 0; round < 3; round++) {
    await whileLocked(database, 'time_entries', async (blocked) => {
      const giveUp = new AbortController();
      const abandoned = download(server, owner, giveUp.signal).catch((error) => error.name);
      await blocked();
      giveUp.abort();
      expect(await abandoned).toBe('AbortError');
    });
    await eventually(() => database.query(BUSY)).toEqual([]);
  }
  expect((await (await download(server, owner)).text()).slice(0, 2)).toBe('PK');
});
