import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

/** Not `getRandomBytes`, which may fall back to `Math.random` in a development build. */
export const randomHex = (bytes: number) => bytesToHex(getRandomValues(new Uint8Array(bytes)));
