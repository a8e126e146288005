import { admit, type Access, type Admitted, type Endpoint, type Seconds } from '@tallyshift/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findCaller } from '../accounts/callers';
import { Download, type Routes, type Services } from './routes';
import { checkWithZod, schemaOf } from './schemas';

const bearerOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export function addRoutes<Table extends Record<string, Endpoint>>(
  app: FastifyInstance,
  table: Table,
  routes: Routes<Table>,
  services: Services,
  clock: () => Seconds,
) {
  app.decorateRequest('caller', null);
  checkWithZod(app);

  for (const [name, endpoint] of Object.entries(table)) {
    const handle = routes[name] as (call: unknown) => Promise<unknown>;
    const db = endpoint.access === 'door' ? services.doorDb : services.db;
    const own = { ...services, db };
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.bodyBytes,
      schema: schemaOf(name, endpoint),
      // Before the body is read, so that a stranger's input is never even parsed.
      async onRequest(request) {
        const caller =
          endpoint.access === 'public' ? null : await findCaller(db, bearerOf(request), clock());
        request.setDecorator('caller', admit(endpoint, caller));
      },
      async handler(request, reply) {
        const { params, query, body, ip } = request;
        const caller = request.getDecorator<Admitted[Access]>('caller');
        const answer = await handle({
          params,
          query,
          body,
          caller,
          bearer: bearerOf(request),
          ip,
          now: clock(),
          ...own,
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
