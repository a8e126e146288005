import { hash } from 'node:crypto';
import { MINUTE, Refusal } from '@tallyshift/core';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

const WINDOW_MINUTES = 15;
const SIGN_INS_PER_IP = 600;
const WRONG_GUESSES = 10;

function tooMany(limit: string, { msBeforeNext }: RateLimiterRes) {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = Math.ceil(retryAfterSeconds / MINUTE);
  const message = `The limit is ${limit} in ${WINDOW_MINUTES} minutes. Try again in ${wait} min.`;
  return new Refusal('too_many', { message, retryAfterSeconds });
}

/** The counters are rows, so every process shares them. */
export function createRateLimits(pool: Pool) {
  const counter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_counters',
      tableCreated: true,
      duration: WINDOW_MINUTES * MINUTE,
      keyPrefix,
      points,
    });
  const signIns = counter('sign-in', SIGN_INS_PER_IP);
  const guesses = counter('guess', WRONG_GUESSES);

  const count = (limiter: RateLimiterPostgres, key: string, limit: string) =>
    limiter.consume(key).catch((reason: unknown) => {
      throw reason instanceof RateLimiterRes ? tooMany(limit, reason) : reason;
    });

  return {
    countSignIn: (ip: string) => count(signIns, hash('sha256', ip), `${SIGN_INS_PER_IP} sign-ins`),

    /** Tries a secret, and counts the try as wrong if it gives nothing. */
    async guess<Result>(
      what: 'passwords' | 'invite codes' | 'PINs',
      guesser: string,
      attempt: () => Promise<Result>,
    ) {
      const key = hash('sha256', `${what} ${guesser}`);
      const limit = `${WRONG_GUESSES} wrong ${what}`;
      const checkTriesLeft = async () => {
        const used = await guesses.get(key);
        if (used?.remainingPoints === 0) throw tooMany(limit, used);
      };
      await checkTriesLeft();
      const result = await attempt();
      // Asked again, or a burst of guesses would all pass before the first was counted.
      await (result ? checkTriesLeft() : count(guesses, key, limit));
      return result;
    },
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
