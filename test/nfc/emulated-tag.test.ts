import { expect, test } from 'vitest';
import { nfcDevice, settled, TOKEN } from './nfc-device';

async function tap(door, token = TOKEN, os = 'ios') {
  const { phone, field } = nfcDevice(os);
  const sending = phone.send(token);
  await field.touch(door.tag);
  const outcome = await sending;
  await settled();
  return outcome;
}

async function listen(door) {
  const heard = [];
  const stop = door.recorder.listen((token) => heard.push(token));
  await settled();
  return { heard, stop };
}

test('a recorder hears each token once, from either kind of phone', async () => {
  const door = nfcDevice('android');
  const { heard } = await listen(door);
  const another = TOKEN.replace('0123', '3210');

  expect(await tap(door, TOKEN, 'ios')).toBe('sent');
  expect(await tap(door, another, 'android')).toBe('sent');
  expect(heard).toEqual([TOKEN, another]);
});

test('a phone is told of failure while nobody listens', async () => {
  const door = nfcDevice('android');
  expect(await tap(door)).toBe('failed');

  const { heard, stop } = await listen(door);
  stop();
  await settled();
  expect(await tap(door)).toBe('failed');
  expect(heard).toEqual([]);
});

test('listening again at once leaves one listener, the new one', async () => {
  const door = nfcDevice('android');
  const first = await listen(door);
  first.stop();
  const second = await listen(door);

  await tap(door);
  expect([first.heard, second.heard]).toEqual([[], [TOKEN]]);
});

test('a token written just before the app died is heard when it starts again', async () => {
  const stored = { type: 'text', content: TOKEN, writable: true, enabled: true };
  const { heard } = await listen(nfcDevice('android', { stored }));
  expect(heard).toEqual([TOKEN]);
  expect((await listen(nfcDevice('android', { stored }))).heard).toEqual([]);
});

test('a token written while the app is starting again is not wiped', async () => {
  const stored = { type: 'text', content: '', writable: true, enabled: true };
  const door = nfcDevice('android', { stored });
  const { getEnabled } = door.Hce;
  door.Hce.getEnabled = async () => {
    // The app has read the empty tag, and is too busy to hear of the write yet.
    door.Hce.getEnabled = getEnabled;
    stored.content = TOKEN;
    return true;
  };
  const { heard } = await listen(door);

  door.events.emit('hceState', 'writeFull');
  await settled();
  expect(heard).toEqual([TOKEN]);
});

test('a recorder never starts reader mode, which would turn emulation off', async () => {
  const door = nfcDevice('android');
  await door.recorder.availability();
  await listen(door);
  expect(door.field.isIdle()).toBe(true);
});

test.each([
  ['android', {}, 'ready'],
  ['android', { enabled: false }, 'disabled'],
  ['android', { supported: false }, 'missing'],
  ['android', { linked: false }, 'missing'],
  ['ios', {}, 'missing'],
])('on %s with %o the tag is %s', async (os, hardware, availability) => {
  const door = nfcDevice(os, hardware);
  (await listen(door)).stop();
  expect(await door.recorder.availability()).toBe(availability);
});
