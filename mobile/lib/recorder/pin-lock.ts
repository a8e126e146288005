import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { HOUR, type Seconds } from '@tallyshift/core';
import type { KeyValueStorage } from '../adapters';

const KEY = 'door.pin.v1';
const FREE_MISTAKES = 2;
const FIRST_DELAY = 30;

interface PinRecord {
  salt: string;
  hash: string;
  mistakes: number;
  lastMistakeAt: Seconds;
}

const hashOf = (pin: string, salt: string) => bytesToHex(sha256(utf8ToBytes(salt + pin)));

const save = (secrets: KeyValueStorage, record: PinRecord) =>
  secrets.setItem(KEY, JSON.stringify(record));

async function load(secrets: KeyValueStorage): Promise<PinRecord | null> {
  return JSON.parse((await secrets.getItem(KEY)) ?? 'null');
}

function endOfDelay({ mistakes, lastMistakeAt }: PinRecord, now: Seconds): Seconds {
  if (mistakes <= FREE_MISTAKES) return 0;
  const delay = Math.min(HOUR, FIRST_DELAY * 2 ** (mistakes - FREE_MISTAKES - 1));
  // A clock that a flat battery reset must not lock the owner out for years.
  return now < lastMistakeAt - delay ? 0 : lastMistakeAt + delay;
}

export const setPin = (secrets: KeyValueStorage, pin: string, salt: string) =>
  save(secrets, { salt, hash: hashOf(pin, salt), mistakes: 0, lastMistakeAt: 0 });

export const forgetPin = (secrets: KeyValueStorage) => secrets.removeItem(KEY);

/** When the next PIN may be tried. */
export async function pinBlockedUntil(secrets: KeyValueStorage, now: Seconds): Promise<Seconds> {
  const record = await load(secrets);
  return record ? endOfDelay(record, now) : 0;
}

/** During a delay even the right PIN fails, and no try is counted. */
export async function tryPin(
  secrets: KeyValueStorage,
  pin: string,
  now: Seconds,
): Promise<boolean> {
  const record = await load(secrets);
  if (!record || now < endOfDelay(record, now)) return false;
  if (hashOf(pin, record.salt) === record.hash) return true;
  await save(secrets, { ...record, mistakes: record.mistakes + 1, lastMistakeAt: now });
  return false;
}
