import type { Admitted, CallReply, CheckedInput, Endpoint, Seconds } from '@tallyshift/core';
import type { Books, Memory } from './memory';

export class FileReply {
  constructor(
    readonly name: string,
    readonly type: string,
    readonly bytes: Uint8Array,
  ) {}
}

type Request<E extends Endpoint> = CheckedInput<E> & {
  memory: Memory;
  caller: Admitted[E['access']];
  /** The caller's company. */
  books: Admitted[E['access']] extends { company: unknown } ? Books : undefined;
  now: Seconds;
};

export type Handlers<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: Table[Name] extends { reply: unknown }
    ? (
        request: Request<Table[Name]>,
      ) => CallReply<Table[Name]> | Promise<CallReply<Table[Name]>> | FileReply
    : (request: Request<Table[Name]>) => void;
};
