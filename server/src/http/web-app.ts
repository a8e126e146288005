import fastifyStatic from '@fastify/static';
import { Refusal } from '@tallyshift/core';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[-.][0-9a-f]{32}[.@]/;

/** Serves the browser app, if there is one, and answers what no route took. */
export async function serveWebApp(app: FastifyInstance, webRoot: string | undefined) {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'Cache-Control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    // The app's own routes exist only in the browser, so a reload on one gets the app.
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webRoot && wantsPage) return reply.sendFile('index.html');
    throw new Refusal('not_found', { message: 'There is no such call. See /openapi.json.' });
  });
}
