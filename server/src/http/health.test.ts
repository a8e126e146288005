import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../test/support/scratch-database';
import { buildServer } from '../build-server';

test('health is 503 while the database is connected but silent, and 200 once it answers', async () => {
  const database = await createScratchDatabase();
  const url = new URL(database.url);
  const { hostname, port } = url;
  const toDatabase = [];
  let silent = false;
  const relay = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) socket.on('error', () => {});
    near.pipe(far).pipe(near);
    toDatabase.push(far);
    if (silent) far.cork();
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  const server = await buildServer({ databaseUrl: url.href });
  onTestFinished(async () => {
    await server.close();
    relay.close();
    await database.drop();
  });
  const health = async () => (await server.inject('/health')).statusCode;

  expect(await health()).toBe(200);
  silent = true;
  for (const socket of toDatabase) socket.cork();
  expect(await health()).toBe(503);
  silent = false;
  for (const socket of toDatabase) socket.uncork();
  expect(await health()).toBe(200);
});
