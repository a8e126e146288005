import type { Page } from '@playwright/test';
import { expect, test } from './harness';

const expectScreen = (page: Page, title: string) =>
  expect(page).toHaveTitle(`${title} · Tallyshift`);

test('Back, Forward and reload keep the way through inner screens', async ({
  bakery,
  openDevice,
}) => {
  await bakery.add('Bob');
  const page = await openDevice({ as: bakery.owner, at: '/team' });
  await page.getByRole('button', { name: /Bob/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await expectScreen(page, 'Edit details');

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Bob');
  await page.goBack();
  await expectScreen(page, 'Bob');
  await page.goBack();
  await expectScreen(page, 'Team');
  await page.goForward();
  await expectScreen(page, 'Bob');
});

test('after a link, the screen’s own Back climbs to the tab', async ({ bakery, openDevice }) => {
  const bob = await bakery.add('Bob');
  const page = await openDevice({ as: bakery.owner, at: `/person/${bob.id}/edit` });
  await expectScreen(page, 'Edit details');
  for (const parent of ['Bob', 'Team']) {
    await page.getByRole('button', { name: 'Back' }).click();
    await expectScreen(page, parent);
  }
});

test('a sheet takes the keyboard’s focus, keeps it, and gives it back', async ({
  bakery,
  openDevice,
}) => {
  const bob = await bakery.add('Bob');
  const page = await openDevice({ as: bakery.owner, at: `/person/${bob.id}` });
  const opener = page.getByRole('button', { name: 'Archive employee' });
  await opener.press('Enter');

  const inSheet = (name: string) => page.getByRole('dialog').getByRole('button', { name });
  await expect(inSheet('Close')).toBeFocused();
  for (const next of ['Archive', 'Cancel', 'Close']) {
    await page.keyboard.press('Tab');
    await expect(inSheet(next)).toBeFocused();
    await expect(inSheet(next)).toHaveCSS('outline-style', 'auto');
  }
  await page.keyboard.press('Shift+Tab');
  await expect(inSheet('Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await opener.press('Enter');
  await expect(inSheet('Close')).toBeFocused();
  await page.mouse.click(200, 20);
  await expect(opener).toBeFocused();
});

test('the keyboard never lands on a tab that is out of sight', async ({ bakery, openDevice }) => {
  const page = await openDevice({ as: bakery.owner, at: '/time' });
  await page.getByRole('tab', { name: 'Team' }).click();
  await expectScreen(page, 'Team');
  for (let step = 0; step < 20; step++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').allInnerTexts()).toEqual([]);
  }
});

test('a reload stays on a tab’s view, also after a visit to another tab', async ({
  bakery,
  openDevice,
}) => {
  const page = await openDevice({ as: bakery.owner, at: '/time' });
  const tab = (name) => page.getByRole('tab', { name, exact: true });
  for (const name of ['Report', 'Team', 'Time']) await tab(name).click();
  await expect(page).toHaveURL('/time?view=report');
  await page.reload();
  await expect(tab('Report')).toHaveAttribute('aria-selected', 'true');
});
