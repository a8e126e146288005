import { expect, test } from './harness';

const WEEK = { from: '2026-03-02', to: '2026-03-08' };

test('a missing clock-out is fixed in three presses, and is then paid', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  await bakery.tap(ana, '2026-03-02 09:00');
  await bakery.tap(ana, '2026-03-03 09:00');

  const page = await openDevice({ as: bakery.owner, at: '/time' });
  await expect(page.getByRole('tab', { name: 'Time, 1 to check' })).toBeVisible();
  await page.getByRole('button', { name: 'Needs review: 1 item' }).click();
  await page.getByRole('button', { name: 'Add a missed tap' }).click();
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('17:00');
  await page.getByRole('button', { name: 'Add tap' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Time', exact: true })).toBeVisible();
  expect((await bakery.owner.api.getReport(WEEK)).totals).toMatchObject({
    pay: 160,
    missingClockOuts: 0,
  });
});

test('one added clock-in turns a night that nobody worked back into two days', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  await bakery.typeEntry(ana, '2026-02-27 09:00', '17:00');
  for (const when of ['2026-03-02 17:00', '2026-03-03 08:58', '2026-03-03 17:00'])
    await bakery.tap(ana, when);

  const page = await openDevice({ as: bakery.owner, at: '/needs-review' });
  await page
    .getByRole('group', { name: 'Very long day: Ana' })
    .getByRole('button', { name: 'Add a missed tap' })
    .click();
  await expect(page.getByLabel('Reason')).toHaveValue('Forgot to clock in');
  await expect(page.getByRole('group', { name: 'With this tap' })).toHaveText(
    /9:00\sAM – 5:00\sPMMon.*8:58\sAM – 5:00\sPMTue/,
  );
  await page.getByRole('button', { name: 'Add tap' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect((await bakery.owner.api.getReport(WEEK)).totals.pay).toBe(321);
});

test('held taps leave the list when the day is corrected, or when they are dismissed', async ({
  bakery,
  openDevice,
  setClock,
}) => {
  const ana = await bakery.hire('Ana');
  await setClock(bakery.at('19:00'));
  await bakery.typeEntry(ana, '09:00', '17:00');
  await bakery.queuedTap(ana, '09:02');
  await bakery.queuedTap(ana, '17:30');

  const page = await openDevice({ as: bakery.owner, at: '/needs-review' });
  const held = page.getByRole('group', { name: 'Held tap: Ana' });
  await held.filter({ hasText: '5:30' }).getByRole('button', { name: 'Check the day' }).click();
  await page.getByRole('button', { name: /9:00\sAM – 5:00\sPM/ }).click();
  await page.getByLabel('End time').fill('17:30');
  await page.getByLabel('Reason').fill('She left when she tapped');
  await page.getByRole('button', { name: 'Save entry' }).click();

  await expect(held).toHaveText([/9:02/]);
  await held.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect((await bakery.owner.api.getReport(WEEK)).totals.pay).toBe(175);
});
