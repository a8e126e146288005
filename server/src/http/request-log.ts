import type { FastifyInstance } from 'fastify';

/** One line a request. It names the route and not the address, whose query can hold a secret. */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, ip, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      ip,
    });
    done();
  });
}
