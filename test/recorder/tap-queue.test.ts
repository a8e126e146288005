import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTapQueue } from '../../mobile/lib/recorder/tap-queue';
import { memoryStore } from './memory-store';

const tap = (tapId) => ({
  tapId,
  token: 'T'.repeat(232),
  via: 'nfc',
  seenAt: '2026-03-02T14:00:00Z',
});

async function drained(queue) {
  const ids = [];
  await queue.drain(async ({ tapId }) => ids.push(tapId));
  return ids;
}

test('reads the stored format of version 1', async () => {
  const storage = memoryStore();
  storage.values.set('door.queue.v1.bakery.bounds', '{"first":7,"end":8}');
  storage.values.set('door.queue.v1.bakery.7', JSON.stringify(tap('a')));
  storage.values.set('door.queue.v1.bakery.8', JSON.stringify(tap('b')));

  expect(await drained(openTapQueue(storage, 'bakery'))).toEqual(['a', 'b']);
  expect([...storage.values.keys()]).toEqual(['door.queue.v1.bakery.bounds']);
});

test('keeps each company’s taps apart', async () => {
  const storage = memoryStore();
  await openTapQueue(storage, 'bakery').add(tap('a'));
  expect(await drained(openTapQueue(storage, 'garage'))).toEqual([]);
  expect(await drained(openTapQueue(storage, 'bakery'))).toEqual(['a']);
});

test('taps added at the same moment, through two openings, keep their order', async () => {
  const storage = memoryStore();
  const queues = [openTapQueue(storage, 'bakery'), openTapQueue(storage, 'bakery')];
  const ids = [...Array(20).keys()];
  await Promise.all(ids.map((id) => queues[id % 2].add(tap(id))));
  expect(await drained(queues[0])).toEqual(ids);
});

test('whichever writes and deliveries fail, each stored tap is delivered, in order', async () => {
  const step = fc.record({ adds: fc.boolean(), writes: fc.nat(5), deliveries: fc.nat(3) });
  const holds = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    const storage = memoryStore();
    const stored = [];
    const delivered = [];

    for (const [id, { adds, writes, deliveries }] of steps.entries()) {
      const afterRestart = openTapQueue(storage, 'bakery');
      const limit = delivered.length + deliveries;
      const deliver = async ({ tapId }) => {
        if (delivered.length === limit) throw new Error('Offline');
        delivered.push(tapId);
      };
      storage.writesLeft = writes;
      const work = adds
        ? afterRestart.add(tap(id)).then(() => stored.push(id))
        : afterRestart.drain(deliver);
      await work.catch(() => {});
    }

    storage.writesLeft = Infinity;
    const queue = openTapQueue(storage, 'bakery');
    const waiting = await queue.size();
    const rest = await drained(queue);
    expect(rest).toHaveLength(waiting);
    expect([...new Set([...delivered, ...rest])]).toEqual(stored);
  });
  await fc.assert(holds, { seed: 1 });
});

test('storing and sending a tap costs no more behind a backlog of 5,000', async () => {
  async function costOfOneTap(backlog) {
    const storage = memoryStore();
    const queue = openTapQueue(storage, 'bakery');
    for (let id = 0; id < backlog; id += 1) await queue.add(tap(id));
    storage.traffic = 0;
    await queue.add(tap(backlog));
    expect(await queue.size()).toBe(backlog + 1);
    const onlyTheFirst = async ({ tapId }) => tapId === 0 || Promise.reject(new Error('Offline'));
    await expect(queue.drain(onlyTheFirst)).rejects.toThrow('Offline');
    return storage.traffic;
  }
  expect(await costOfOneTap(5_000)).toBeLessThan((await costOfOneTap(5)) * 1.1);
});
