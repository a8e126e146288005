import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientOf, RECORDER_PIN, signInAgain } from '../../dev/scenario';
import { expectRefusal, pagesOf, test } from './fixtures';

test('a device trades its sign-in for a recorder’s token', async ({ backend, owner }) => {
  const tablet = await signInAgain(backend, owner);
  const recorder = await tablet.api.createRecorder({ name: 'Door', pin: '0042' });
  expect(recorder).toEqual({ id: expect.any(String), token: expect.any(String) });
  await expectRefusal(tablet.api.getMe(), 401);
  const { company } = await owner.api.getMe();
  expect(company.hasRecorderPin).toBe(true);
  expect(company).not.toHaveProperty('recorderPinHash');
});

test('a traded sign-in can ask for the same answer again, and for nothing else', async ({
  backend,
  owner,
}) => {
  const { api } = await signInAgain(backend, owner);
  const door = { id: randomUUID(), name: 'Door', pin: '0042' };
  const [first, ...twins] = await Promise.all(
    [door, door, door].map((body) => api.createRecorder(body)),
  );
  expect([...twins, await api.createRecorder(door)]).toEqual([first, first, first]);
  await clientOf(backend.wire, first.token).api.getRoster();
  expect((await owner.api.listRecorders()).items).toHaveLength(1);

  await expectRefusal(api.createRecorder({ ...door, pin: '9999' }), 403, 'pin');
  for (const id of [randomUUID(), undefined])
    await expectRefusal(api.createRecorder({ ...door, id }), 401);
  for (const call of [api.getMe, api.getRoster, api.logout]) await expectRefusal(call(), 401);

  await owner.api.revokeRecorder(door);
  await expectRefusal(api.createRecorder(door), 401);
});

test('a PIN is four digits', async ({ owner }) => {
  for (const pin of ['123', '12345', 'abcd', 1234]) {
    await expectRefusal(owner.api.createRecorder({ name: 'Door', pin }), 400, 'pin');
    await expectRefusal(owner.api.resetRecorderPin({ pin }), 400, 'pin');
  }
});

test('later recorders must give the first one’s PIN until the owner resets it', async ({
  bakery,
  owner,
}) => {
  const first = await bakery.addRecorder();
  const dee = await bakery.hire('Dee', { perms: { time: true } });
  const enter = (pin) => dee.api.createRecorder({ name: 'Yard', pin });
  await expectRefusal(enter('9999'), 403, 'pin');
  await owner.api.resetRecorderPin({ pin: '9999' });
  await expectRefusal(enter(RECORDER_PIN), 403, 'pin');
  await enter('9999');
  expect((await first.api.getRoster()).company.name).toBe('Bakery');
});

test('a recorder reads names and current public keys, and no pay', async ({
  bakery,
  owner,
  ana,
}) => {
  const recorder = await bakery.addRecorder();
  await owner.api.logout();
  expect(await recorder.api.getRoster()).toEqual({
    company: { id: bakery.company.id, name: 'Bakery', timeZone: 'America/New_York' },
    people: [
      {
        staffId: ana.id,
        name: 'Ana',
        archivedAt: null,
        keys: [{ publicKey: ana.key.publicKey, retiredAt: null }],
      },
      { staffId: owner.id, name: 'Olivia', archivedAt: null, keys: [] },
    ],
  });
});

test('the owner sees when each recorder was last heard from', async ({
  backend,
  bakery,
  owner,
}) => {
  const door = await bakery.addRecorder('Door');
  backend.clock.set(bakery.at('09:00'));
  await bakery.addRecorder('Yard');
  backend.clock.set(bakery.at('10:00'));
  await door.api.sendTap({ token: bakery.tokenOf(owner) });
  expect(await pagesOf((cursor) => owner.api.listRecorders({ limit: 1, cursor }))).toMatchObject([
    [{ name: 'Door', createdByName: 'Olivia', lastHeardAt: bakery.at('10:00') }],
    [{ name: 'Yard', lastHeardAt: bakery.at('09:00') }],
  ]);
});

test('a recorder that is revoked or leaves gets 401 and is no longer listed', async ({
  bakery,
  owner,
}) => {
  const [door, yard] = [await bakery.addRecorder('Door'), await bakery.addRecorder('Yard')];
  await owner.api.revokeRecorder({ id: door.id });
  await yard.api.logout();
  for (const { api } of [door, yard])
    await expectRefusal(api.sendTap({ token: bakery.tokenOf(owner) }), 401);
  expect((await owner.api.listRecorders()).items).toEqual([]);
});
