import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { newDeviceKey, openCompany, signInAgain } from '../../dev/scenario';
import { createTapDesk } from '../../mobile/lib/recorder/tap-desk';
import { startRealBackend } from '../support/real-backend';
import { memoryStore } from './memory-store';

const NETWORKS = {
  up: (call) => call(),
  down: () => Promise.reject(new Error('Offline')),
  losingAnswers: (call) => call().then(NETWORKS.down),
};

let backend, bakery, ana, recorder, storage, network;

beforeAll(async () => void (backend = await startRealBackend()));
afterAll(() => backend.stop());

beforeEach(async () => {
  backend.clock.set('2026-03-02T14:00:00Z');
  bakery = await openCompany(backend);
  ana = await bakery.hire('Ana');
  recorder = await bakery.addRecorder();
  storage = memoryStore();
  network = NETWORKS.up;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
});
afterEach(() => void vi.useRealTimers());

/** Starts the recorder's app, and waits until it knows whether it is online. */
async function startDesk() {
  const state = {};
  const shown = [];
  let changed = () => {};
  const desk = createTapDesk({
    companyId: bakery.company.id,
    storage,
    client: {
      sendTap: (tap) => network(() => recorder.api.sendTap(tap)),
      getRoster: () => network(() => recorder.api.getRoster()),
    },
    now: backend.clock.seconds,
    newId: randomUUID,
    report(change) {
      Object.assign(state, change);
      if (change.notice) shown.push(change.notice.headline);
      changed();
    },
  });
  async function until(holds) {
    while (!holds()) await new Promise((resolve) => (changed = resolve));
  }
  const quit = desk.open();
  await until(() => 'link' in state && 'waiting' in state);

  return {
    state,
    shown,
    until,
    quit,
    tap: (token = bakery.tokenOf(ana)) => desk.receive(token, 'nfc'),
    async reconnect() {
      network = NETWORKS.up;
      vi.advanceTimersByTime(5_000);
      await until(() => state.waiting === 0);
    },
  };
}

/** Taps while answers are held back for a second. Gives the function that lets them through. */
async function tapOnSlowNetwork(desk, token) {
  let release, answerReady;
  const released = new Promise((resolve) => (release = resolve));
  const ready = new Promise((resolve) => (answerReady = resolve));
  network = async (call) => {
    const answer = await call();
    answerReady();
    return released.then(() => answer);
  };
  const tapping = desk.tap(token);
  await ready;
  await vi.advanceTimersByTimeAsync(999);
  expect(desk.shown).toEqual([]);
  vi.advanceTimersByTime(1);
  await tapping;
  return release;
}

const entries = async () =>
  (await bakery.owner.api.listEntries()).items.map(({ start, end }) => [start, end]);
const reviewKinds = async () =>
  (await bakery.owner.api.listReviewItems()).items.map(({ kind }) => kind);

describe('online', () => {
  test('shows each result, with the entry’s length under Ended', async () => {
    const desk = await startDesk();
    await desk.tap();
    backend.clock.advance(30);
    await desk.tap();
    backend.clock.set(bakery.at('17:30'));
    await desk.tap();

    expect(desk.shown).toEqual(['Ana – Started', 'Ana – Already recorded', 'Ana – Ended']);
    expect(desk.state).toMatchObject({ waiting: 0, notice: { detail: '8 h 30 min' } });
  });

  test('accepts a phone that was enrolled after the roster was read', async () => {
    const desk = await startDesk();
    const key = newDeviceKey();
    await (await signInAgain(backend, ana)).api.enrolKey({ publicKey: key.publicKey });
    await desk.tap(bakery.tokenOf({ id: ana.id, key }));
    expect(desk.shown).toEqual(['Ana – Started']);
  });

  test('says so, and sends nothing, when the tap cannot be stored', async () => {
    const desk = await startDesk();
    storage.writesLeft = 0;
    await desk.tap();
    expect(desk.shown).toEqual(['Tap again']);
    expect(await entries()).toEqual([]);
  });
});

describe('offline', () => {
  test('taps wait through a restart and a night, and keep their times', async () => {
    const before = await startDesk();
    network = NETWORKS.down;
    await before.tap();
    before.quit();

    backend.clock.set(bakery.at('17:00'));
    const desk = await startDesk();
    expect(desk.state).toMatchObject({ waiting: 1, link: 'offline' });
    await desk.tap();
    expect([...before.shown, ...desk.shown]).toEqual(['Ana – Saved', 'Ana – Saved']);
    expect(desk.state.waiting).toBe(2);

    backend.clock.set(bakery.at('2026-03-03 07:00'));
    await desk.reconnect();
    expect(await entries()).toEqual([['2026-03-02T14:00:00Z', '2026-03-02T22:00:00Z']]);
    expect(desk.shown).toEqual(['Ana – Saved']);
  });

  test.each([
    ['stale', () => bakery.tokenOf(ana, { ts: backend.clock.seconds() - 121 })],
    ['from the future', () => bakery.tokenOf(ana, { ts: backend.clock.seconds() + 121 })],
    ['forged', () => bakery.tokenOf({ id: ana.id, key: newDeviceKey() })],
    ['for another company', () => bakery.tokenOf(ana, { companyId: randomUUID() })],
    ['malformed', () => bakery.tokenOf(ana).slice(1)],
    [
      'signed with no point of the curve',
      () => bakery.tokenOf(ana).slice(0, -128) + 'F'.repeat(128),
    ],
  ])('refuses a token that is %s', async (_, token) => {
    const desk = await startDesk();
    network = NETWORKS.down;
    await desk.tap(token());
    expect(desk.shown).toEqual(['Tap again']);
    expect(desk.state.waiting).toBe(0);
  });

  test('refuses a reused token, also after a restart', async () => {
    const token = bakery.tokenOf(ana);
    const before = await startDesk();
    network = NETWORKS.down;
    await before.tap(token);
    await before.tap(token);
    before.quit();
    const desk = await startDesk();
    await desk.tap(token);
    expect([...before.shown, ...desk.shown]).toEqual(['Ana – Saved', 'Tap again', 'Tap again']);
  });

  test('keeps the tap of someone it has no key for, for the server to judge', async () => {
    const desk = await startDesk();
    network = NETWORKS.down;
    await desk.tap(bakery.tokenOf(await bakery.hire('Ben')));
    await desk.tap(bakery.tokenOf({ id: randomUUID(), key: newDeviceKey() }));
    expect(desk.shown).toEqual(['Saved', 'Saved']);

    await desk.reconnect();
    expect(await entries()).toHaveLength(1);
    expect(await reviewKinds()).toEqual(['refused_tap']);
  });
});

describe('on a bad network', () => {
  test('an answer lost on its way back, and the resend, give one entry', async () => {
    const desk = await startDesk();
    network = NETWORKS.losingAnswers;
    await desk.tap();
    expect(desk.state.waiting).toBe(1);

    backend.clock.advance(600);
    await desk.reconnect();
    expect(await entries()).toEqual([['2026-03-02T14:00:00Z', null]]);
    expect(await reviewKinds()).toEqual([]);
  });

  test('shows Saved after a second, and the result when it comes', async () => {
    const desk = await startDesk();
    const release = await tapOnSlowNetwork(desk);
    expect(desk.state).toMatchObject({ waiting: 1, notice: { headline: 'Ana – Saved' } });

    release();
    await desk.until(() => desk.state.waiting === 0);
    expect(desk.shown).toEqual(['Ana – Saved', 'Ana – Started']);
  });

  test('a late result does not replace what the next person is reading', async () => {
    const desk = await startDesk();
    const release = await tapOnSlowNetwork(desk);
    await desk.tap('not a token');
    release();
    await desk.until(() => desk.state.waiting === 0);
    expect(desk.shown).toEqual(['Ana – Saved', 'Tap again']);
  });

  test('a refusal that comes after Saved goes up for review', async () => {
    const desk = await startDesk();
    await bakery.owner.api.archiveStaff({ id: ana.id });
    (await tapOnSlowNetwork(desk))();
    await desk.until(() => desk.state.waiting === 0);
    expect(desk.shown).toEqual(['Ana – Saved', 'Tap again']);
    expect(await reviewKinds()).toEqual(['refused_tap']);
  });
});
