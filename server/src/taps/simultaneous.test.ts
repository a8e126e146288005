import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildServer } from '..';
import { clientOf, openCompany, wireTo } from '../../../dev/scenario';
import { startRealBackend } from '../../../test/support/real-backend';

let backend, secondServer;
beforeAll(async () => {
  backend = await startRealBackend();
  secondServer = await buildServer({ databaseUrl: backend.databaseUrl, clock: backend.clock.now });
});
afterAll(async () => {
  await secondServer.close();
  await backend.stop();
});

async function doorOnTwoServers() {
  const bakery = await openCompany(backend);
  const recorder = await bakery.addRecorder();
  const clients = [recorder, clientOf(wireTo(secondServer), recorder.token)];
  const sendAtOnce = (taps) =>
    Promise.all(taps.map((tap, index) => clients[index % 2].api.sendTap(tap)));
  const entries = async () => (await bakery.owner.api.listEntries()).items;
  return { ...bakery, ana: await bakery.hire('Ana'), sendAtOnce, entries };
}

test('twenty taps by one person in one second give one open entry', async () => {
  const { ana, tokenOf, sendAtOnce, entries } = await doorOnTwoServers();
  const answers = await sendAtOnce(Array.from({ length: 20 }, () => ({ token: tokenOf(ana) })));
  expect(answers.map((answer) => answer.result).sort()).toEqual([
    ...Array(19).fill('ignored'),
    'started',
  ]);
  expect(await entries()).toMatchObject([{ state: 'open' }]);
});

test.each(['started', 'refused'])(
  'one tap sent ten times at once gets the same answer: %s',
  async (result) => {
    const { ana, tokenOf, sendAtOnce } = await doorOnTwoServers();
    const tap = { token: result === 'started' ? tokenOf(ana) : 'smudged', tapId: randomUUID() };
    const answers = await sendAtOnce(Array(10).fill(tap));
    expect(answers).toEqual(Array(10).fill({ ...answers[0], result }));
  },
);

test('a nonce that two people send at once is used once', async () => {
  const { ana, owner, tokenOf, sendAtOnce } = await doorOnTwoServers();
  const answers = await sendAtOnce(
    [ana, owner].map((person) => ({ token: tokenOf(person, { nonce: 'a'.repeat(16) }) })),
  );
  expect(answers.map((answer) => answer.reason ?? answer.result).sort()).toEqual([
    'started',
    'used_nonce',
  ]);
});
