import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Verifier } from '@tallyshift/core';

ed25519.hashes.sha512 = sha512;

export const publicKeyOf = (seed: string): string =>
  bytesToHex(ed25519.getPublicKey(hexToBytes(seed)));

export const signText = (text: string, seed: string): string =>
  bytesToHex(ed25519.sign(utf8ToBytes(text), hexToBytes(seed)));

export const verifyText: Verifier = (text, signature, publicKey) =>
  ed25519.verify(hexToBytes(signature), utf8ToBytes(text), hexToBytes(publicKey));
