import { expect, test, vi } from 'vitest';
import { openQueryCache } from '@/lib/query-cache';
import { storageInMemory } from '../support/device-storage';

vi.mock('expo-constants', () => ({ default: {} }));
vi.useFakeTimers();

/** Android reads a value through a window of 2 MB. */
function androidStorage() {
  const storage = storageInMemory();
  async function getItem(key) {
    const value = await storage.getItem(key);
    if (Buffer.byteLength(value ?? '') > 2 ** 21) throw new Error('Row too big');
    return value;
  }
  return { ...storage, getItem };
}

test('the newest replies outlive a restart, however much has been read', async () => {
  const storage = androidStorage();
  const { queryClient } = await openQueryCache(storage);
  for (let week = 1; week <= 12; week += 1) {
    queryClient.setQueryData(['week', week], '週'.repeat(90_000));
    await vi.advanceTimersByTimeAsync(5000);
  }
  queryClient.setQueryData(['year'], 'x'.repeat(3_000_000));
  await vi.advanceTimersByTimeAsync(5000);

  const restarted = (await openQueryCache(storage)).queryClient;
  expect(restarted.getQueryData(['week', 12])).toHaveLength(90_000);
});

test('a large team’s replies do not crowd out the user’s own', async () => {
  const storage = storageInMemory();
  const { queryClient } = await openQueryCache(storage);
  queryClient.setQueryData(['own'], { shifts: 'x'.repeat(20_000) });
  await vi.advanceTimersByTimeAsync(5000);
  queryClient.setQueryData(['team'], { shifts: 'x'.repeat(640_000) });
  await vi.advanceTimersByTimeAsync(5000);

  const restarted = (await openQueryCache(storage)).queryClient;
  expect(restarted.getQueriesData({}).map(([key]) => key)).toEqual([['own']]);
});
