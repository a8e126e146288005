import type { Readable } from 'node:stream';
import type { Admitted, CallReply, CheckedInput, Endpoint, Seconds } from '@tallyshift/core';
import type AsyncLock from 'async-lock';
import type { Db } from '../database/connect';
import type { FileThread } from '../file-thread/thread';
import type { Doorbell } from '../notifications/doorbell';
import type { WithNotifier } from '../notifications/notifier';
import type { DoorTurns } from '../taps/door-turns';
import type { RateLimits } from './rate-limits';

export interface Services {
  db: Db;
  /** What `db` is for a recorder's calls, so that nothing else keeps a tap waiting for a connection. */
  doorDb: Db;
  doorTurns: DoorTurns;
  /** For downloads of a whole company, which last as long as their reader takes. */
  companyDataDb: Db;
  databaseUrl: string;
  fileThread: FileThread;
  /** Requests queue here for their company's lock, where waiting holds no connection. */
  companyTurns: AsyncLock;
  sendsMail: boolean;
  rateLimits: RateLimits;
  doorbell: Doorbell;
  withNotifier: WithNotifier;
}

export type Call<E extends Endpoint> = Services &
  CheckedInput<E> & {
    caller: Admitted[E['access']];
    /** The token that the caller sent. */
    bearer: string;
    ip: string;
    now: Seconds;
  };

/** A reply that is a file. Its name must be plain ASCII, and never a user's text. */
export class Download {
  constructor(
    readonly name: string,
    readonly type: string,
    readonly content: Readable,
  ) {}
}

type Answer<E extends Endpoint> = E extends { reply: unknown }
  ? Promise<CallReply<E> | Download>
  : Promise<void>;

/** One handler for each endpoint of a table. */
export type Routes<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: (call: Call<Table[Name]>) => Answer<Table[Name]>;
};
