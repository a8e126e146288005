import type { TapInput } from '@tallyshift/core';
import type { KeyValueStorage } from '../adapters';

export type StoredTap = Required<Omit<TapInput, 'queued'>>;

/** Taps are numbered as they come. `first` is the oldest still here, and `end` the next number. */
interface Bounds {
  first: number;
  end: number;
}

let lastStep: Promise<unknown> = Promise.resolve();

/** Each step reads the bounds and then writes, so no two may interleave. */
function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = lastStep.then(step, step);
  lastStep = result;
  return result;
}

/**
 * One company's unsent taps, a key each, so that no step costs more with a backlog.
 * Nothing is kept in memory: a second browser tab, or a restart, sees the same queue.
 */
export function openTapQueue(storage: KeyValueStorage, companyId: string) {
  const key = (name: number | 'bounds') => `door.queue.v1.${companyId}.${name}`;
  const saveBounds = (bounds: Bounds) => storage.setItem(key('bounds'), JSON.stringify(bounds));

  async function readBounds(): Promise<Bounds> {
    const stored = await storage.getItem(key('bounds'));
    const bounds: Bounds = stored ? JSON.parse(stored) : { first: 0, end: 0 };
    // The stored end lags, so that writing the tap is the one step that adds it.
    while (await storage.getItem(key(bounds.end))) bounds.end += 1;
    return bounds;
  }

  async function oldest() {
    const { first, end } = await readBounds();
    for (let number = first; number < end; number += 1) {
      const stored = await storage.getItem(key(number));
      if (stored) return { number, tap: JSON.parse(stored) as StoredTap };
    }
    return null;
  }

  async function remove(number: number) {
    const { first, end } = await readBounds();
    await saveBounds({ first: Math.max(first, number + 1), end });
    await storage.removeItem(key(number));
  }

  return {
    add: (tap: StoredTap) =>
      inTurn(async () => {
        const bounds = await readBounds();
        await saveBounds(bounds);
        await storage.setItem(key(bounds.end), JSON.stringify(tap));
      }),

    size: () => inTurn(readBounds).then(({ first, end }) => end - first),

    /** Hands over each tap, oldest first. One whose delivery rejects stays, and ends the run. */
    async drain(deliver: (tap: StoredTap) => Promise<unknown>, onGone?: (tap: StoredTap) => void) {
      for (let next = await inTurn(oldest); next; next = await inTurn(oldest)) {
        const { number, tap } = next;
        await deliver(tap);
        await inTurn(() => remove(number));
        onGone?.(tap);
      }
    },
  };
}
