import { datesIn } from '@tallyshift/core';
import { withShifts } from '../support/usual-shifts';
import { expect, test } from './harness';

const DESK = { width: 1280, height: 800 };

const cell = (page, name, day) => page.getByLabel(new RegExp(`^${name}, \\w+, Mar ${day}:`));
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('the second manager to save a cell is told, and keeps the draft', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  const sam = await bakery.hire('Sam', { perms: { schedule: true } });
  const { savedFor } = await withShifts(bakery);
  const first = await openDevice({ as: bakery.owner, at: '/schedule' });
  const second = await openDevice({ as: sam, at: '/schedule', expectedErrors: /status of 409/ });

  await second.getByRole('radio', { name: 'Morning' }).click();
  await cell(second, 'Ana', 3).click();
  await cell(second, 'Ana', 6).click();

  await cell(first, 'Ana', 3).click();
  await first.getByRole('dialog').getByRole('radio', { name: 'Night' }).click();
  await button(first, 'Save 1 change').click();
  await expect(first.getByText('Saved 1 change')).toBeVisible();

  await button(second, 'Save 2 changes').click();
  await expect(second.getByRole('dialog')).toContainText('Ana, Tue, Mar 3');
  await expect(second.getByRole('dialog')).toContainText('Olivia set Night. Yours is Morning.');
  await button(second, 'Keep editing').click();
  await expect(cell(second, 'Ana', 3)).toHaveAccessibleName(/Morning. Unsaved/);
  expect(await savedFor(ana)).toEqual({ 3: 'Night' });

  await button(second, 'Save 2 changes').click();
  await button(second, 'Save mine over theirs').click();
  await expect(second.getByText('Saved 2 changes')).toBeVisible();
  expect(await savedFor(ana)).toEqual({ 3: 'Morning', 6: 'Morning' });
});

test('a month is painted with the mouse and typed with the keyboard', async ({
  bakery,
  openDevice,
}) => {
  const [ana, bob] = [await bakery.add('Ana'), await bakery.add('Bob')];
  const { savedFor } = await withShifts(bakery);
  const page = await openDevice({ as: bakery.owner, at: '/schedule', viewport: DESK });
  const keys = async (...names) => {
    for (const name of names) await page.keyboard.press(name);
  };

  await page.getByRole('radio', { name: 'Morning' }).click();
  await expect(cell(page, 'Ana', 31)).toBeInViewport();
  await cell(page, 'Ana', 2).dragTo(cell(page, 'Bob', 4));
  await cell(page, 'Ana', 20).dragTo(cell(page, 'Ana', 16));
  await expect(button(page, 'Save 11 changes')).toBeVisible();
  await keys('Control+z');
  await expect(button(page, 'Save 6 changes')).toBeVisible();

  await keys(
    'n',
    '2',
    'v',
    'ArrowDown',
    'Shift+ArrowRight',
    'Home',
    'ArrowRight',
    'Delete',
    'End',
    'Enter',
  );
  await page.getByRole('dialog').getByRole('radio', { name: 'Day off' }).press('Enter');
  await expect(page.getByLabel('Month grid')).toBeFocused();
  await keys('Control+s');
  await expect(page.getByText('Saved 11 changes')).toBeVisible();

  const mornings = (...days) => Object.fromEntries(days.map((day) => [day, 'Morning']));
  expect(await savedFor(ana)).toEqual({
    ...mornings(2, 3, 4),
    16: 'Night',
    17: 'Night',
    18: 'Vacation',
  });
  expect(await savedFor(bob)).toEqual({ ...mornings(3, 4, 19, 20), 31: 'Day off' });
});

test('with 500 staff only what is in view is mounted, and a press redraws one cell', async ({
  bakery,
  openDevice,
}) => {
  const { idOf } = await withShifts(bakery);
  const cells = [];
  for (let number = 100; number < 600; number++) {
    const { id: staffId } = await bakery.add(`Worker ${number}`);
    for (const date of datesIn({ from: '2026-03-01', to: '2026-03-31' }).filter(
      (_, index) => index % 4 < 3,
    ))
      cells.push({ staffId, date, kind: 'shift', typeId: idOf('Morning') });
  }
  await bakery.owner.api.saveCells({ cells });
  const page = await openDevice({ as: bakery.owner, at: '/schedule' });
  const grid = page.getByLabel('Month grid');
  const mounted = page.getByLabel(/^Worker \d+, /);

  await expect(cell(page, 'Worker 100', 2)).toBeInViewport();
  expect(await mounted.count()).toBeLessThan(350);
  await grid.evaluate((box) => box.scrollTo(box.scrollWidth / 2, box.scrollHeight / 2));
  await expect(cell(page, 'Worker 354', 20)).toBeInViewport();
  await expect(page.getByText('Worker 354')).toBeInViewport();
  await expect(page.getByLabel('Sat, Mar 21: 500 on shift')).toBeInViewport();
  expect(await mounted.count()).toBeLessThan(350);

  await page.getByRole('radio', { name: 'Erase' }).click();
  const redrawn = await grid.evaluateHandle((box) => {
    const parts = new Set();
    new MutationObserver((records) => {
      for (const { target } of records)
        parts.add(
          (target instanceof Element ? target : target.parentElement).closest('[aria-label]'),
        );
    }).observe(box, { subtree: true, childList: true, attributes: true, characterData: true });
    return parts;
  });
  await cell(page, 'Worker 354', 21).click();
  await expect(button(page, 'Save 1 change')).toBeVisible();
  expect(
    await redrawn.evaluate((parts) => [...parts].map((part) => part.ariaLabel).sort()),
  ).toEqual([
    'Month grid',
    'Sat, Mar 21: 499 on shift',
    'Worker 354, Sat, Mar 21: Empty. Unsaved',
    'Worker 354: 184 h',
  ]);

  await page.getByRole('searchbox').fill('599');
  await expect(cell(page, 'Worker 599', 2)).toBeInViewport();
});

test('a phone turned sideways keeps the draft, and shows four rows and every tab', async ({
  bakery,
  openDevice,
}) => {
  for (const name of ['Ana', 'Bob', 'Cy', 'Dee', 'Eve']) await bakery.add(name);
  await withShifts(bakery);
  const page = await openDevice({ as: bakery.owner, at: '/schedule' });
  await page.getByRole('radio', { name: 'Morning' }).click();
  await cell(page, 'Ana', 3).click();

  await page.setViewportSize({ width: 844, height: 390 });
  const wholly = { ratio: 0.9 };
  await expect(page.getByRole('tab', { name: 'More' })).toBeInViewport(wholly);
  await expect(cell(page, 'Dee', 3)).toBeInViewport(wholly);
  await cell(page, 'Dee', 3).click();
  await expect(cell(page, 'Ana', 3)).toBeInViewport(wholly);
  await expect(button(page, 'Save 2 changes')).toBeInViewport(wholly);
});

test('a window that widens to hold the month shows its first days', async ({
  bakery,
  openDevice,
  setClock,
}) => {
  await bakery.add('Ana');
  await withShifts(bakery);
  await setClock(bakery.at('2026-03-19 09:00'));
  const page = await openDevice({ as: bakery.owner, at: '/schedule' });
  await expect(cell(page, 'Ana', 19)).toBeInViewport();

  await page.setViewportSize(DESK);
  await expect(cell(page, 'Ana', 1)).toBeInViewport();
});
