import type { Notifier } from '@tallyshift/core';
import type { FastifyBaseLogger } from 'fastify';

/** Uses the notifier, if one was handed in, without waiting for it or failing with it. */
export const notifying =
  (notifier: Notifier | undefined, log: FastifyBaseLogger) =>
  (action: (notifier: Notifier) => Promise<void>) =>
    void Promise.resolve()
      .then(() => notifier && action(notifier))
      .catch((error: unknown) => log.warn(error, 'The notifier failed.'));

export type WithNotifier = ReturnType<typeof notifying>;
