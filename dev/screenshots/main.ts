import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { found, toSeconds } from '@tallyshift/core';
import { buildServer } from '@tallyshift/server';
import { join } from 'node:path';
import { chromiumPath } from '../browser/chromium';
import { watchLoading } from '../browser/loading';
import { administer, siblingUrl } from '../database';
import { loginOf } from '../demo/logins';
import { playDemo } from '../demo/play-demo';
import { settableClock, signInAgain, wireTo, type Backend } from '../scenario';
import type { PaneName } from '../stage/panes';
import { saveSideBySide } from './frames';

/** A Thursday morning late in the month. */
const NOW = '2026-03-26T15:42:00Z';
const ANA_CAME_IN = '2026-03-26T11:27:00Z';
const ZONE = 'America/New_York';

const DATABASE = 'tallyshift_screenshots';
const WEB_EXPORT = join(import.meta.dirname, '../dist');
const IMAGES = join(import.meta.dirname, '../../docs/images');

interface Scene {
  pane: PaneName;
  path: string;
  segment?: string;
}

const PICTURES: { file: string; viewport: ViewportSize; scenes: Scene[] }[] = [
  {
    file: 'phones.png',
    viewport: { width: 402, height: 874 },
    scenes: [
      { pane: 'phone', path: '/my-time' },
      { pane: 'recorder', path: '/recorder' },
      { pane: 'owner', path: '/time', segment: 'Report' },
      { pane: 'owner', path: '/schedule' },
      { pane: 'owner', path: '/leave' },
    ],
  },
  {
    file: 'wide.png',
    viewport: { width: 1536, height: 864 },
    scenes: [{ pane: 'owner', path: '/schedule' }],
  },
];

async function setStage(backend: Backend) {
  await playDemo(backend, toSeconds(NOW), ZONE);
  // The demo leaves Ana's tap of the day to whoever tries it.
  const { api } = await signInAgain(backend, loginOf('Olivia'));
  const { items } = await api.listStaff();
  const ana = found(items.find(({ email }) => email === loginOf('Ana').email));
  await api.createEntry({ staffId: ana.id, start: ANA_CAME_IN, end: null });
}

async function shoot(browser: Browser, origin: string, viewport: ViewportSize, scene: Scene) {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5, locale: 'en-US' });
  const loaded = watchLoading(page);
  await page.addInitScript(`window.name = '${scene.pane}'`);
  await page.goto(origin + scene.path);
  if (scene.segment) await page.getByRole('tab', { name: scene.segment }).click();
  await loaded();
  return page.screenshot().finally(() => page.close());
}

const dropDatabase = () => administer(`drop database if exists ${DATABASE} with (force)`);

await dropDatabase();
await administer(`create database ${DATABASE}`);
const clock = settableClock();
const server = await buildServer({
  databaseUrl: siblingUrl(DATABASE),
  clock: clock.now,
  webRoot: WEB_EXPORT,
});
const browser = await chromium.launch({
  executablePath: chromiumPath(),
  args: ['--font-render-hinting=none', '--disable-lcd-text'],
});
try {
  await setStage({ clock, wire: wireTo(server) });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  for (const { file, viewport, scenes } of PICTURES) {
    const shots = [];
    for (const scene of scenes) shots.push(await shoot(browser, origin, viewport, scene));
    await saveSideBySide(shots, join(IMAGES, file));
  }
} finally {
  await browser.close();
  await server.close();
  await dropDatabase();
}
