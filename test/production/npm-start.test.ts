import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFailed } from 'vitest';
import { eventually, test } from './fixtures';

const LISTENING = /listening at (http:[^"]+)/;

test('npm start serves the build, and stopping npm stops the server', async ({ database }) => {
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_URL: '',
  };
  const npm = spawn('npm', ['start'], { env, detached: true });
  onTestFailed(() => void process.kill(-npm.pid, 'SIGKILL'));
  let log = '';
  npm.stdout.on('data', (text) => (log += text));
  await eventually(() => log).toMatch(LISTENING);
  const health = `${LISTENING.exec(log)[1]}/health`;
  expect((await fetch(health)).status).toBe(200);

  npm.kill('SIGTERM');
  await once(npm, 'exit');
  await expect(fetch(health)).rejects.toThrow('fetch failed');
});
