import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { stagePage } from './page';

const FILES = {
  './stage.css': 'text/css',
  './reset-pane.js': 'text/javascript',
  '../../mobile/assets/images/mark.svg': 'image/svg+xml',
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf': 'font/ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf': 'font/ttf',
};

export async function stageRoutes(server: FastifyInstance) {
  server.get('/dev', (_, reply) => reply.type('text/html').send(stagePage));
  for (const [file, type] of Object.entries(FILES)) {
    const path = createRequire(import.meta.url).resolve(file);
    server.get(`/dev/${basename(file)}`, async (_, reply) =>
      reply.type(type).send(await readFile(path)),
    );
  }
}
