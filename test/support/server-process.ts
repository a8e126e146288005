import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { fileURLToPath } from 'node:url';
import { asText, type Wire } from '../../dev/scenario';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// node:http and not fetch, which would take much of the CPU that the server is being timed on.
const wireOver =
  (origin: string, agent: Agent): Wire =>
  ({ method, path, query, body, token }) =>
    new Promise((resolve, reject) => {
      const headers = asText({
        authorization: token && `Bearer ${token}`,
        'content-type': 'application/json',
      });
      const url = `${origin}${path}?${new URLSearchParams(asText(query))}`;
      const call = request(url, { method, headers, agent }, (reply) => {
        const chunks: Buffer[] = [];
        reply.on('error', reject).on('data', (chunk: Buffer) => chunks.push(chunk));
        reply.on('end', () => {
          const bytes = Buffer.concat(chunks);
          const isJson = reply.headers['content-type']?.includes('json');
          resolve({
            status: reply.statusCode ?? 0,
            headers: asText(reply.headers),
            body: isJson ? JSON.parse(String(bytes)) : bytes,
          });
        });
      });
      call.on('error', reject).end(body instanceof Uint8Array ? body : JSON.stringify(body));
    });

/** The production entry in a process of its own, as `npm run build:server` left it. */
export async function startServerProcess(settings: Record<string, string>) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', SMTP_URL: '', ...settings };
  const child = spawn(process.execPath, ['server/dist/main.js'], { cwd: ROOT, env });
  const exited = once(child, 'close');
  let log = '';
  const origin = await new Promise<string>((resolve, reject) => {
    const hear = (text: Buffer) => {
      log += text;
      const address = /listening at (http:[^"]+)/.exec(String(text))?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    void exited.then(() => reject(new Error(log)));
  });

  const agent = new Agent({ keepAlive: true });
  return {
    origin,
    pid: Number(child.pid),
    wire: wireOver(origin, agent),
    log: () => log,
    /** Gives its exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      agent.destroy();
      return code as number | null;
    },
  };
}
