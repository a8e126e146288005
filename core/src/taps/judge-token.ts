import type { Seconds } from '../calendar/instants';
import type { TapReason } from './api';
import { TOKEN_LIFETIME, type TapToken } from './token';

/** Checks an Ed25519 signature. The signature and the key are hex. */
export type Verifier = (text: string, signature: string, publicKey: string) => boolean;

export interface TapKey {
  publicKey: string;
  retiredAt: Seconds | null;
}

/** What the server, or a recorder on its own, knows when it sees a token. */
export interface Sighting {
  companyId: string;
  seenAt: Seconds;
  /** The person that the token names, if the company has them. */
  signer: { archivedAt: Seconds | null; keys: TapKey[] } | undefined;
  nonceUsed: boolean;
  verify: Verifier;
}

/** Why a token is refused, or null if it is good. */
export function judgeToken(token: TapToken | null, sighting: Sighting): TapReason | null {
  const { companyId, seenAt, signer, nonceUsed, verify } = sighting;
  const endedBefore = (end: Seconds | null) => end !== null && end <= seenAt;
  if (!token) return 'malformed';
  if (token.companyId !== companyId) return 'other_company';
  if (Math.abs(token.ts - seenAt) > TOKEN_LIFETIME) return 'stale';
  if (nonceUsed) return 'used_nonce';
  if (signer && endedBefore(signer.archivedAt)) return 'archived';
  const keys = signer?.keys.filter((key) => !endedBefore(key.retiredAt)) ?? [];
  if (keys.length === 0) return 'unknown_key';
  const signed = keys.some((key) => verify(token.signedText, token.signature, key.publicKey));
  return signed ? null : 'bad_signature';
}
