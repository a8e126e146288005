import type { Readable } from 'node:stream';
import {
  admit,
  errorReply,
  invalidInput,
  type Access,
  type Admitted,
  type CallReply,
  type CheckedInput,
  type Endpoint,
  type Seconds,
} from '@tallyshift/core';
import type AsyncLock from 'async-lock';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { findCaller } from '../accounts/callers';
import type { Db } from '../database/connect';
import type { FileThread } from '../file-thread/thread';
import type { Doorbell } from '../notifications/doorbell';
import type { WithNotifier } from '../notifications/notifier';
import type { RateLimits } from './rate-limits';

export interface Services {
  db: Db;
  /** What `db` is for a recorder's calls, so that nothing else keeps a tap waiting for a connection. */
  doorDb: Db;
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
  CheckedInput<E> & { caller: Admitted[E['access']]; now: Seconds; address: string };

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

const withFile = (type: string, reply: Endpoint['reply']) => ({
  content: {
    ...(reply instanceof z.ZodObject && { 'application/json': { schema: reply } }),
    [type]: { schema: z.file() },
  },
});

const schemaOf = (
  name: string,
  { summary, access, params, query, body, takesFile, status, reply, sendsFile }: Endpoint,
) => ({
  operationId: name,
  summary,
  security: access === 'public' ? [] : [{ bearer: [] }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  consumes: takesFile,
  response: {
    [status]: sendsFile ? withFile(sendsFile, reply) : (reply ?? z.undefined()),
    default: errorReply,
  },
});

export function addRoutes<Table extends Record<string, Endpoint>>(
  app: FastifyInstance,
  table: Table,
  routes: Routes<Table>,
  services: Services,
  clock: () => Seconds,
) {
  app.decorateRequest('caller', null);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (answer) => JSON.stringify(compiled.parse(answer));
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input ?? {});
      return error ? { error: invalidInput(error.issues) } : { value: data };
    };
  });

  for (const [name, endpoint] of Object.entries(table)) {
    const handle = routes[name] as (call: unknown) => Promise<unknown>;
    const db = endpoint.access === 'door' ? services.doorDb : services.db;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.bodyBytes,
      schema: schemaOf(name, endpoint),
      // Before the body is read, so that a stranger's input is never even parsed.
      async onRequest(request) {
        const caller =
          endpoint.access === 'public'
            ? null
            : await findCaller(db, request.headers.authorization, clock());
        request.setDecorator('caller', admit(endpoint, caller));
      },
      async handler(request, reply) {
        const { params, query, body, ip: address } = request;
        const caller = request.getDecorator<Admitted[Access]>('caller');
        const answer = await handle({
          ...services,
          db,
          params,
          query,
          body,
          caller,
          address,
          now: clock(),
        });
        reply.code(endpoint.status).header('Cache-Control', 'no-store');
        if (!(answer instanceof Download)) return reply.send(answer);
        reply
          .type(answer.type)
          .header('Content-Disposition', `attachment; filename="${answer.name}"`);
        return reply.send(answer.content);
      },
    });
  }
}
