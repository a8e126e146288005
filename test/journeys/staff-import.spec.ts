import ExcelJS from 'exceljs';
import { expect, test } from './harness';
import { startFileThread } from './harness/file-thread';

async function choose(page, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a(nother)? file/ }).click();
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('a file with a bad row adds nobody, and once it is fixed adds everyone once', async ({
  bakery,
  openDevice,
}) => {
  await startFileThread(bakery);
  const page = await openDevice({ as: bakery.owner, at: '/team', expectedErrors: /status of 400/ });
  const rates = async () =>
    (await bakery.owner.api.listStaff()).items
      .filter(({ isOwner }) => !isOwner)
      .map(({ name, hourlyRate }) => [name, hourlyRate]);
  const utf16 = (rate) => Buffer.from(`\ufeffRate;Name\n€18,50;Zoë Müller\n${rate};Ben`, 'utf16le');

  await page.getByRole('button', { name: 'Import from a file' }).click();
  await choose(page, 'staff.csv', utf16('lots'));
  await expect(page.getByText('Rate “lots”: Enter a number.')).toBeVisible();

  await choose(page, 'staff.csv', utf16('16'));
  await expect(page.getByRole('group', { name: 'New: 2' })).toBeVisible();
  expect(await rates()).toEqual([]);
  await page.getByRole('button', { name: 'Add 2 employees' }).click();
  await expect(page.getByRole('button', { name: /Zoë Müller.*\$18\.50/ })).toBeVisible();

  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Staff').addRows([
    ['Name', 'Rate'],
    ['ben', 99],
    ['Cy', 17.25],
  ]);
  await page.getByRole('button', { name: 'Import from a file' }).click();
  await choose(page, 'staff.xlsx', Buffer.from(await workbook.xlsx.writeBuffer()));
  await expect(page.getByRole('group', { name: 'Already on the team: 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Add 1 employee' }).click();
  await expect.poll(rates).toEqual([
    ['Ben', 16],
    ['Cy', 17.25],
    ['Zoë Müller', 18.5],
  ]);
});
