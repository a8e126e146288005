import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { databaseUrl } from '../database';
import { DEMO_LOGINS, DEMO_PASSWORD, RECORDER_PIN } from '../demo/logins';
import { playDemo } from '../demo/play-demo';
import { openFrontDoor } from './front-door';
import { API, checkPortsFree, METRO, METRO_PORT, ORIGIN } from './ports';
import { createIfMissing, seedOnce } from './prepare-database';

const EXPO_ALONE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a package's command for as long as this process lives, and the other way round. */
function runAlongside(command: string, ...args: string[]) {
  const script = createRequire(import.meta.url).resolve(command);
  const child = spawn(process.execPath, [script, ...args], {
    cwd: dirname(import.meta.dirname),
    // Metro builds every screen at the start, so that none waits for it later.
    env: { ...process.env, ...EXPO_ALONE, EXPO_NO_METRO_LAZY: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

const readOnceUp = (url: string): Promise<string> =>
  fetch(url)
    .then((reply) => reply.text())
    .catch(() => setTimeout(500, url).then(readOnceUp));

/** Asks for the app as a browser would, so that it is built by the time its address is shown. */
async function warmUp() {
  console.log('Building the app…');
  const page = await readOnceUp(METRO);
  for (const [, script] of page.matchAll(/<script src="([^"]+)"/g))
    await readOnceUp(METRO + script);
  await readOnceUp(`${API}/health`);
}

const demoWelcome = () => `
  Tallyshift is running.

  Phone, recorder and owner side by side   ${ORIGIN}/dev
  The app on its own                       ${ORIGIN}
  The mail that it would send              ${ORIGIN}/dev/mail

${DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(28)}${email}`).join('\n')}

  Every password is "${DEMO_PASSWORD}", and the recorder's PIN is ${RECORDER_PIN}. Ctrl-C stops everything.
`;

const plainWelcome = () => `
  Tallyshift is running at ${ORIGIN}. Ctrl-C stops everything.
  The database has accounts of its own, so the demo bakery was not added.
`;

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  await checkPortsFree();
  await createIfMissing(databaseUrl);
  const hasDemo = await seedOnce(databaseUrl, (backend) => {
    console.log('Seeding two months of the demo bakery…');
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return playDemo(backend, Math.floor(Date.now() / 1000), timeZone);
  });
  runAlongside(
    'expo/bin/cli',
    'start',
    '--localhost',
    `--port=${METRO_PORT}`,
    ...process.argv.slice(2),
  );
  runAlongside('tsx/cli', 'watch', '--clear-screen=false', 'run/serve.ts');
  await warmUp();
  await openFrontDoor();
  console.log(hasDemo ? demoWelcome() : plainWelcome());
} catch (error) {
  console.error(`\n${error instanceof Error ? error.message : error}\n`);
  process.exit(1);
}
