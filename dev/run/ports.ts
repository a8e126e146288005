import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

// The demo's passwords are public, so other machines get in only when HOST says so.
export const HOST = process.env.HOST || LOOPBACK;
export const PORT = Number(process.env.PORT || 4150);
export const METRO_PORT = PORT + 1;
export const API_PORT = PORT + 2;

export const ORIGIN = `http://${[LOOPBACK, '0.0.0.0'].includes(HOST) ? 'localhost' : HOST}:${PORT}`;
export const METRO = `http://${LOOPBACK}:${METRO_PORT}`;
export const API = `http://${LOOPBACK}:${API_PORT}`;

export async function checkPortsFree() {
  for (const port of [PORT, METRO_PORT, API_PORT]) {
    const probe = createServer().listen(port, port === PORT ? HOST : LOOPBACK);
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is in use. Stop what is using it, or set PORT to the first of three free ports.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
