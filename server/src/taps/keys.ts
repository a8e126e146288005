import { verify } from 'node:crypto';
import { isDeepStrictEqual, promisify } from 'node:util';
import {
  LIMITS,
  toInstant,
  type Person,
  type Seconds,
  type TapKey,
  type TapToken,
  type Verifier,
} from '@tallyshift/core';
import { sql } from 'kysely';
import type { Db } from '../database/connect';

function toVerify(...[text, signature, publicKey]: Parameters<Verifier>) {
  const x = Buffer.from(publicKey, 'hex').toString('base64url');
  const key = { kty: 'OKP', crv: 'Ed25519', x };
  return [null, Buffer.from(text), { key, format: 'jwk' }, Buffer.from(signature, 'hex')] as const;
}

const verifyHere: Verifier = (...signed) => verify(...toVerify(...signed));
const verifyOnAnotherThread = promisify(verify);

/** A check is a fifth of a tap's work, so the likeliest one is made ahead, on another thread. */
export async function verifierFor(token: TapToken | null, newest?: TapKey): Promise<Verifier> {
  if (!token || !newest) return verifyHere;
  const likeliest = [token.signedText, token.signature, newest.publicKey] as const;
  const fits = await verifyOnAnotherThread(...toVerify(...likeliest));
  return (...signed) => (isDeepStrictEqual(signed, likeliest) ? fits : verifyHere(...signed));
}

type KeyHolder = { sign_in_id: string } | { company_id: string; staff_id: string };

const retiring = (db: Db, holder: KeyHolder, now: Seconds) =>
  db
    .updateTable('tap_keys')
    .set({ retired_at: toInstant(now) })
    .where((where) => where.and(holder))
    .where('retired_at', 'is', null);

export async function retireKeys(db: Db, holder: KeyHolder, now: Seconds) {
  await retiring(db, holder, now).execute();
}

/** A key that is sent again becomes the newest, and belongs to this sign-in. */
export async function enrolKey(
  transaction: Db,
  person: Person,
  signInId: string,
  publicKey: string,
  now: Seconds,
) {
  const holder = { company_id: person.companyId, staff_id: person.id };
  await transaction
    .insertInto('tap_keys')
    .values({ ...holder, public_key: publicKey, sign_in_id: signInId })
    .onConflict((conflict) =>
      conflict
        .columns(['company_id', 'staff_id', 'public_key'])
        .doUpdateSet({ sign_in_id: signInId, retired_at: null, position: sql`default` }),
    )
    .execute();
  const newest = transaction
    .selectFrom('tap_keys')
    .select('public_key')
    .where((where) => where.and(holder))
    .where('retired_at', 'is', null)
    .orderBy('position', 'desc')
    .limit(LIMITS.keysPerPerson);
  await retiring(transaction, holder, now).where('public_key', 'not in', newest).execute();
}
