import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Verifier } from '@tallyshift/core';

export const publicKeyOf = (seed: string): string =>
  bytesToHex(ed25519.getPublicKey(hexToBytes(seed)));

export const signText = (text: string, seed: string): string =>
  bytesToHex(ed25519.sign(utf8ToBytes(text), hexToBytes(seed)));

export const verifyText: Verifier = (text, signature, publicKey) =>
  ed25519.verify(hexToBytes(signature), utf8ToBytes(text), hexToBytes(publicKey));
