import proxy from '@fastify/http-proxy';
import { endpoints } from '@tallyshift/core';
import Fastify from 'fastify';
import { stageRoutes } from '../stage/routes';
import { API, HOST, METRO, PORT } from './ports';

const API_PATHS = ['/health', '/openapi.json', ...Object.values(endpoints).map(({ path }) => path)];

/** Gives the API and Metro one origin, as a build has. It stays up while the API restarts. */
export async function openFrontDoor() {
  const front = Fastify();
  await front.register(stageRoutes);
  for (const prefix of new Set(API_PATHS.map((path) => `/${path.split('/')[1]}`))) {
    await front.register(proxy, { upstream: API, prefix, rewritePrefix: prefix });
  }
  // The outbox is in the API's process.
  await front.register(proxy, { upstream: API, prefix: '/dev/mail', rewritePrefix: '/dev/mail' });
  await front.register(proxy, { upstream: METRO, websocket: true });
  await front.listen({ host: HOST, port: PORT });
}
