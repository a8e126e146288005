import { expect, test } from 'vitest';
import { pinBlockedUntil, setPin, tryPin } from '../../mobile/lib/recorder/pin-lock';
import { memoryStore } from './memory-store';

const NOW = 1_772_460_000;

async function locked(salt = 'salt') {
  const secrets = memoryStore();
  await setPin(secrets, '4821', salt);
  return secrets;
}

test('only the right PIN opens it', async () => {
  const secrets = await locked();
  expect(await tryPin(secrets, '4822', NOW)).toBe(false);
  expect(await tryPin(secrets, '4821', NOW)).toBe(true);
  expect(await tryPin(memoryStore(), '4821', NOW)).toBe(false);
});

test('what is stored is a salted hash', async () => {
  const stored = async (salt) => [...(await locked(salt)).values.values()].join();
  expect(await stored('a')).not.toContain('4821');
  expect(JSON.parse(await stored('a')).hash).not.toBe(JSON.parse(await stored('b')).hash);
});

test('from the third mistake the delay doubles, up to an hour', async () => {
  const secrets = await locked();
  const delays = [];
  for (let now = NOW; delays.length < 11; now += delays.at(-1)) {
    await tryPin(secrets, '0000', now);
    delays.push(Math.max(0, (await pinBlockedUntil(secrets, now)) - now));
  }
  expect(delays).toEqual([0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
});

test('during a delay the right PIN fails too, and does not lengthen it', async () => {
  const secrets = await locked();
  for (const pin of ['0000', '0001', '0002']) await tryPin(secrets, pin, NOW);
  expect(await tryPin(secrets, '4821', NOW + 29)).toBe(false);
  expect(await tryPin(secrets, '4821', NOW + 30)).toBe(true);
});

test('a clock that was reset does not make a delay last for years', async () => {
  const secrets = await locked();
  for (const pin of ['0000', '0001', '0002']) await tryPin(secrets, pin, NOW);
  expect(await tryPin(secrets, '4821', 60)).toBe(true);
});
