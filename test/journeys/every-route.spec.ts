import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import { readFileSync } from 'node:fs';
import { watchLoading } from '../../dev/browser/loading';
import { signUp } from '../../dev/scenario';
import { fillBakery } from '../support/fill-bakery';
import { expect, test } from './harness';
import { startRecorder } from './harness/door';
import { linkTo, TOUR, type Stop } from './harness/tour';

test.describe.configure({ mode: 'parallel', timeout: 400_000 });

declare const axe: typeof Axe;
const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Runs in the page, so that axe's large report stays there. */
async function seriousFaults(runOnly?: string) {
  const { violations, passes } = await axe.run({ runOnly, resultTypes: ['violations'] });
  if (!passes.some(({ id }) => id === 'color-contrast')) return ['No contrast was measured'];
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Text that passes a side of the window, outside anything that scrolls sideways. */
const textOffScreen = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      for (let part = text.parentElement; part; part = part.parentElement)
        if (/auto|scroll/.test(getComputedStyle(part).overflowX)) return false;
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((text) => text.textContent);

/** Controls too small for a finger. */
const smallTargets = () =>
  [...document.querySelectorAll('button, input, [role][tabindex="0"]:not([role=presentation])')]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return control.checkVisibility() && Math.min(width, height) < 43.5;
    })
    .map((control) => control.ariaLabel ?? control.textContent);

async function faultsOf(page: Page) {
  const faults = (await page.evaluate(textOffScreen)).map((text) => `Off screen: ${text}`);
  if (await page.evaluate(() => document.body.scrollWidth > innerWidth)) faults.push('Too wide');
  faults.push(...(await page.evaluate(smallTargets)).map((name) => `Too small: ${name}`));

  // The banners' clear layer covers the page, and axe measures no contrast under a cover.
  await page
    .locator('[role=status]')
    .last()
    .evaluate((layer) => (layer.style.display = 'none'));
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    // Only colours differ between the themes.
    const onlyRule = colorScheme === 'light' ? 'color-contrast' : undefined;
    for (const fault of await page.evaluate(seriousFaults, onlyRule))
      faults.push(`${colorScheme}, ${fault}`);
  }
  return faults;
}

for (const [who, stops] of Object.entries<Stop[]>(TOUR)) {
  test(`the ${who}'s screens open by link, fit a small phone and pass axe in both themes`, async ({
    backend,
    bakery,
    openDevice,
  }) => {
    const { ana, ids } = await fillBakery(bakery);
    const { owner } = bakery;
    const as = { newcomer: await signUp(backend), employee: ana, owner, recorder: owner }[who];
    const page = await openDevice({ as, viewport: { width: 320, height: 900 } });
    if (who === 'recorder') await startRecorder(page);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await page.evaluate(() =>
      localStorage.setItem('appearance', '{"state":{"choice":"system"},"version":0}'),
    );

    const loaded = watchLoading(page);
    const noise: string[] = [];
    page.on('console', (message) => noise.push(message.text()));
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== backend.origin) noise.push(request.url());
    });
    async function inspect(view: string) {
      await loaded();
      expect.soft([...(await faultsOf(page)), ...noise.splice(0)], view).toEqual([]);
    }

    for (const stop of stops) {
      await page.goto(linkTo(stop, ids));
      await expect(page).toHaveTitle(`${stop.title} · Tallyshift`);
      await page.evaluate(AXE);
      await inspect(stop.route);
      for (const [role, name] of stop.presses ?? []) {
        await page.getByRole(role, { name }).first().click();
        if (role !== 'tab') await expect(page.getByRole('dialog')).toBeVisible();
        await inspect(`${stop.route}, ${name}`);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
      }
    }
  });
}
