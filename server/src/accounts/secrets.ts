import { createHash, createHmac, randomBytes } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// A hash keeps a core busy, and a burst of sign-ins must leave some for taps.
const inTurn = pLimit(Math.ceil(availableParallelism() / 4));

// The library's default is Argon2id. NFKC, because keyboards differ in how they spell an accent.
export const hashSecret = (secret: string) => inTurn(() => hash(secret.normalize('NFKC')));

export const matchesSecret = (stored: string, secret: string) =>
  inTurn(() => verify(stored, secret.normalize('NFKC')));

export const newToken = () => randomBytes(32).toString('base64url');

/** The same for the same token and id, and unknowable without both. */
export const deriveToken = (token: string, id: string) =>
  createHmac('sha256', token).update(id).digest('base64url');

/** A token is random and long, so a fast hash is enough. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest();
