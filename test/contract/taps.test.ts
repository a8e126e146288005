import { DAY, HOUR, toInstant } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { newDeviceKey } from '../../dev/scenario';
import { tapFunctionOf } from '../fake/tap-function';
import { expectEntries, MARCH, test } from './fixtures';

const refused = (reason) => ({ result: 'refused', reason, message: 'Tap again' });

test('a tap starts an entry and the next ends it, each on its minute', async ({ bakery, ana }) => {
  const started = await bakery.tap(ana, '09:00:59');
  const id = started.entryId;
  expect(started).toMatchObject({ result: 'started', name: 'Ana' });
  expect(await ana.api.getEntry({ id })).toMatchObject({ state: 'open', source: 'nfc' });
  expect(await bakery.tap(ana, '17:00:01', { via: 'qr' })).toMatchObject({
    result: 'ended',
    name: 'Ana',
    entryId: id,
    entrySeconds: 8 * HOUR,
  });
  expect(await ana.api.getEntry({ id })).toMatchObject({
    source: 'nfc',
    startVia: 'nfc',
    endVia: 'qr',
  });
  await expectEntries(bakery, ['09:00', '17:00']);
});

test('the tap function turns a token into one of four words', async ({ backend, bakery, ana }) => {
  const tap = tapFunctionOf(await bakery.addRecorder());
  expect(await tap(bakery.tokenOf(ana))).toBe('started');
  expect(await tap(bakery.tokenOf(ana))).toBe('ignored');
  expect(await tap('a bus ticket')).toBe('refused');
  backend.clock.advance(HOUR);
  expect(await tap(bakery.tokenOf(ana))).toBe('ended');
});

test('taps within 60 s are ignored and do not extend the window', async ({ bakery, ana }) => {
  await bakery.tap(ana, '09:00:00');
  expect(await bakery.tap(ana, '09:00:30')).toMatchObject({ result: 'ignored', name: 'Ana' });
  expect((await bakery.tap(ana, '09:01:00')).result).toBe('ignored');
  expect((await bakery.tap(ana, '09:01:01')).result).toBe('ended');
  await expectEntries(bakery, ['09:00', '09:01']);
});

test('twenty taps at once give each person one entry', async ({ bakery, owner, ana }) => {
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => bakery.tap(n % 2 ? ana : owner)),
  );
  const started = answers.filter((answer) => answer.result === 'started');
  expect(started.map((answer) => answer.name).sort()).toEqual(['Ana', 'Olivia']);
  await expectEntries(bakery, ['08:00', null], ['08:00', null]);
});

test('a resent tap gets its first answer and changes nothing', async ({ bakery, owner, ana }) => {
  const tap = { token: bakery.tokenOf(ana), tapId: randomUUID() };
  const first = await owner.api.sendTap(tap);
  await bakery.tap(ana, '16:00');
  expect(await owner.api.sendTap(tap)).toEqual(first);
  await expectEntries(bakery, ['08:00', '16:00']);
});

test('a malformed or forged token is refused', async ({ bakery, owner, ana }) => {
  const send = (token) => owner.api.sendTap({ token });
  const good = bakery.tokenOf(ana);
  for (const token of ['', good.slice(0, -1), `2${good.slice(1)}`, `${good}\n`]) {
    expect(await send(token)).toEqual(refused('malformed'));
  }
  expect(await send(bakery.tokenOf({ ...ana, key: newDeviceKey() }))).toEqual(
    refused('bad_signature'),
  );
  expect(await send(bakery.tokenOf(ana, { staffId: owner.id }))).toEqual(refused('bad_signature'));
  expect(await send(bakery.tokenOf(ana, { staffId: randomUUID() }))).toEqual(
    refused('unknown_key'),
  );
  await expectEntries(bakery);
});

test.for([-120, 120])(
  'a token made %i s from the tap counts, and a second more does not',
  async (gap, { backend, bakery, owner, ana }) => {
    const send = (off) =>
      owner.api.sendTap({ token: bakery.tokenOf(ana, { ts: backend.clock.seconds() + off }) });
    expect(await send(gap + Math.sign(gap))).toEqual(refused('stale'));
    expect((await send(gap)).result).toBe('started');
  },
);

test.for([-30 * DAY, 120])(
  'a tap seen %i s from now counts, and a second more does not',
  async (gap, { backend, bakery, owner, ana }) => {
    const send = (ts) =>
      owner.api.sendTap({ token: bakery.tokenOf(ana, { ts }), seenAt: toInstant(ts) });
    const edge = backend.clock.seconds() + gap;
    expect(await send(edge + Math.sign(gap))).toEqual(refused('bad_time'));
    expect((await send(edge)).result).toBe('started');
  },
);

test('a nonce works once, and a refusal does not use it up', async ({
  backend,
  bakery,
  owner,
  ana,
}) => {
  const token = bakery.tokenOf(ana);
  expect(await owner.api.sendTap({ token, seenAt: '1970-01-01T00:00:00Z' })).toEqual(
    refused('bad_time'),
  );
  expect((await owner.api.sendTap({ token })).result).toBe('started');
  const repeat = bakery.tokenOf(ana);
  expect((await owner.api.sendTap({ token: repeat })).result).toBe('ignored');
  backend.clock.advance(90);
  expect(await owner.api.sendTap({ token })).toEqual(refused('used_nonce'));
  expect(await owner.api.sendTap({ token: repeat })).toEqual(refused('used_nonce'));
});

test('an archived person’s taps count only if seen before the archiving', async ({
  bakery,
  owner,
  ana,
}) => {
  await owner.api.archiveStaff({ id: ana.id });
  expect(await bakery.tap(ana, '09:00')).toEqual(refused('archived'));
  expect((await bakery.queuedTap(ana, '07:00')).result).toBe('started');
});

test('the tap after a forgotten clock-out starts a new day', async ({ bakery, owner, ana }) => {
  await bakery.tap(ana, '2026-03-02 09:00');
  expect((await bakery.tap(ana, '2026-03-03 09:00')).result).toBe('started');
  await bakery.tap(ana, '2026-03-03 17:00');
  expect((await owner.api.getReport(MARCH)).totals).toMatchObject({
    missingClockOuts: 1,
    pay: 160,
  });
});

test('a tap ends a typed entry that is running, unless that leaves it no length', async ({
  bakery,
  ana,
}) => {
  const { id } = await bakery.typeEntry(ana, '08:00', null);
  expect(await bakery.tap(ana, '08:00:40')).toMatchObject({
    result: 'ignored',
    reason: 'no_length',
  });
  expect(await bakery.tap(ana, '16:00')).toMatchObject({ result: 'ended', entryId: id });
});
