import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Set up once. Fastify's plugin for helmet does that again for every request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    // The QR decoder is WebAssembly, and upgrading requests would break plain HTTP on a LAN.
    directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
  },
});

export function addSecurityHeaders(app: FastifyInstance) {
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
