import { expect, test } from './harness';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

test('a delegate corrects a tapped entry, and the employee reads who changed what and why', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  const dora = await bakery.hire('Dora', { perms: { time: true } });
  await bakery.tap(ana, '09:00');
  await bakery.tap(ana, '17:00', { via: 'qr' });

  const page = await openDevice({ as: dora, at: '/time' });
  await page.getByRole('tab', { name: 'Entries' }).click();
  await button(page, /Ana.*Tapped/).click();
  await expect(page.getByText('Tapped by NFC')).toBeVisible();
  await expect(page.getByText('Tapped by QR code')).toBeVisible();
  await button(page, 'Edit entry').click();
  await page.getByLabel('Start time').fill('08:00');
  await button(page, 'Add a break').click();
  await expect(page.getByRole('group', { name: 'Worked: 8 h 30 min' })).toBeVisible();
  await button(page, 'Save entry').click();
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await page.getByLabel('Reason').fill('Came early for the ovens');
  await button(page, 'Save entry').click();
  await expect(page.getByText('Tapped by NFC, then edited')).toBeVisible();
  await expect(page.getByText('Edited by Dora')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Ana.*8 h 30 min.*Edited.*30 min overtime/)).toBeVisible();

  const phone = await openDevice({ as: ana });
  await expect(phone.getByRole('group', { name: 'Estimated pay: $175.00' })).toBeVisible();
  await button(phone, /8:00.*Edited/).click();
  await expect(phone.getByRole('group', { name: 'History' })).toHaveText(
    /Edited by Dora.*Before.*9:00\sAM – 5:00\sPM.*After.*8:00\sAM – 5:00\sPM\sUnpaid break 12:30\sPM – 1:00\sPM.*Came early for the ovens.*Clocked out.*Clocked in/,
  );
  await expect(button(phone, 'Edit entry')).toHaveCount(0);
});

test('a night shift is typed, refused where it overlaps, mended, and deleted with a trace', async ({
  bakery,
  openDevice,
  setClock,
}) => {
  const bob = await bakery.add('Bob');
  await bakery.typeEntry(bob, '2026-03-03 05:00', '09:00');
  await setClock(bakery.at('2026-03-04 12:00'));

  const page = await openDevice({ as: bakery.owner, at: '/time', expectedErrors: /409/ });
  await page.getByRole('tab', { name: 'Entries' }).click();
  await button(page, 'Add entry').click();
  await button(page, 'Person: Choose').click();
  await page.getByRole('radio', { name: 'Bob' }).click();
  await page.getByLabel('Start date').fill('2026-03-02');
  await page.getByLabel('Start time').fill('22:00');
  await page.getByLabel('End time').fill('06:00');
  await expect(page.getByLabel('End date')).toHaveValue('2026-03-03');
  await button(page, 'Save entry').click();
  await expect(page.getByText(/This overlaps the entry/)).toBeVisible();
  await page.getByLabel('End time').fill('02:00');
  await button(page, 'Save entry').click();

  await button(page, /Bob.*10:00\sPM – 2:00\sAM next day/).click();
  await button(page, 'Delete entry').click();
  await page.getByLabel('Reason').fill('That was last week');
  await button(page, 'Delete').click();
  await expect(button(page, /Bob/)).toHaveCount(1);
  await button(page, 'Deleted entries').click();
  await button(page, /Deleted by Olivia.*That was last week/).click();
  await expect(page.getByRole('group', { name: 'History' })).toHaveText(
    /Deleted by Olivia.*Added by Olivia/,
  );
});

test('a tap at the door shows in the open list by itself', async ({ bakery, openDevice }) => {
  const ana = await bakery.hire('Ana');
  const page = await openDevice({ as: bakery.owner, at: '/time' });
  await page.getByRole('tab', { name: 'Entries' }).click();
  await expect(page.getByText('No entries in this period')).toBeVisible();
  await bakery.tap(ana);
  await expect(button(page, /Ana.*Running/)).toBeVisible();
});
