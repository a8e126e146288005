import type { Seconds } from '../calendar/instants';

/** How far a token's time may lie from the moment that a recorder sees it. */
export const TOKEN_LIFETIME = 120;

export interface TapClaim {
  companyId: string;
  staffId: string;
  /** 16 hex digits. */
  nonce: string;
  ts: Seconds;
}

export interface TapToken extends TapClaim {
  signedText: string;
  /** 128 hex digits. */
  signature: string;
}

/** `sign` gives the Ed25519 signature of a text, in hex. */
export function writeToken(
  { companyId, staffId, nonce, ts }: TapClaim,
  sign: (text: string) => string,
): string {
  const text = `1.${companyId}.${staffId}.${nonce}.${ts}`.toUpperCase();
  return `${text}.${sign(text).toUpperCase()}`;
}

const UUID = '[0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12}';
const TOKEN = new RegExp(`^1\\.${UUID}\\.${UUID}\\.[0-9A-F]{16}\\.\\d{10}\\.[0-9A-F]{128}$`);

/** Null if the text is no token. Ids and hex come out in lower case. */
export function readToken(text: string): TapToken | null {
  if (!TOKEN.test(text)) return null;
  const [, companyId = '', staffId = '', nonce = '', ts, signature = ''] = text
    .toLowerCase()
    .split('.');
  const signedText = text.slice(0, text.lastIndexOf('.'));
  return { companyId, staffId, nonce, ts: Number(ts), signedText, signature };
}
