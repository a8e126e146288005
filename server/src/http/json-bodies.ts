import type { FastifyInstance } from 'fastify';

/** Many clients label even an empty body, and `curl -d` mislabels JSON, so the label is not asked. */
export function readBodiesAsJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}
