import {
  judgeToken,
  readToken,
  TOKEN_LIFETIME,
  type Roster,
  type Seconds,
  type TapReason,
} from '@tallyshift/core';
import type { KeyValueStorage } from '../adapters';
import { verifyText } from '../tap-signature';

const rosterKey = (companyId: string) => `door.roster.v1.${companyId}`;
const NONCES_KEY = 'door.nonces.v1';

interface Verdict {
  refusal: TapReason | null;
  name?: string;
}

export const forgetRoster = (storage: KeyValueStorage, companyId: string) =>
  storage.removeItem(rosterKey(companyId));

/**
 * What a recorder can tell about a token without the server. Its stored parts only spare the
 * server's verdict a wait, so failing to read or write them stops no tap.
 */
export async function loadTokenCheck(storage: KeyValueStorage, companyId: string) {
  const read = async (key: string) =>
    JSON.parse((await storage.getItem(key).catch(() => null)) ?? '[]');
  const write = (key: string, list: unknown[]) =>
    storage.setItem(key, JSON.stringify(list)).catch(() => {});

  let people: Roster['people'] = await read(rosterKey(companyId));
  let used: { nonce: string; ts: Seconds }[] = await read(NONCES_KEY);

  return {
    learn(roster: Roster) {
      people = roster.people;
      return write(rosterKey(companyId), people);
    },

    /** A token that passes has used its nonce. */
    judge(text: string, seenAt: Seconds): Verdict {
      const token = readToken(text);
      if (!token) return { refusal: 'malformed' };
      const { nonce, ts } = token;
      const signer = people.find(({ staffId }) => staffId === token.staffId);
      const nonceUsed = used.some((earlier) => earlier.nonce === nonce);
      const refusal = judgeToken(token, {
        companyId,
        seenAt,
        signer,
        nonceUsed,
        verify: verifyText,
      });
      // Without a key only the server can tell: the person may have joined since the last roster.
      if (refusal && refusal !== 'unknown_key') return { refusal };

      used = [...used.filter((earlier) => seenAt - earlier.ts <= TOKEN_LIFETIME), { nonce, ts }];
      void write(NONCES_KEY, used);
      return { refusal: null, name: signer?.name };
    },
  };
}
