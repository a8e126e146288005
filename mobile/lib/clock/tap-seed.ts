import type { KeyValueStorage } from '../adapters';
import { randomHex } from '../random-hex';

const KEY = 'tap-key.v1';

/** The secret half of this device's key for one person, made the first time it is asked for. */
export async function tapSeedOf(secrets: KeyValueStorage, staffId: string): Promise<string> {
  const kept: { staffId: string; seed: string } | null = JSON.parse(
    (await secrets.getItem(KEY)) ?? 'null',
  );
  if (kept?.staffId === staffId) return kept.seed;
  const seed = randomHex(32);
  await secrets.setItem(KEY, JSON.stringify({ staffId, seed }));
  return seed;
}

export const forgetTapSeed = (secrets: KeyValueStorage) => secrets.removeItem(KEY);
