import type { FastifyInstance } from 'fastify';

/**
 * A body is JSON, unless its route takes a file. The label is not asked: many clients label even
 * an empty body, and `curl -d` mislabels JSON.
 */
export function readBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (request.routeOptions.schema?.consumes) return done(null, bytes);
    return bytes.length === 0 ? done(null, undefined) : parseJson(request, bytes.toString(), done);
  });
}
