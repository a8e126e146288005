import { toSeconds } from '@tallyshift/core';
import readWorkbook from 'read-excel-file/node';
import { openRota } from '../support/rota';
import { expect, test } from './harness';
import { startFileThread } from './harness/file-thread';
import { approveShown } from './harness/leave';

const button = (page, name) => page.getByRole('button', { name });

/*
 * Worked out by hand. Ana earns 18.35, and 19.10 from 16 March.
 *   Ana  2 Mar  8 h 7 min       146.80 + 3.21125    150.01125
 *        9 Mar  8 h                                 146.80
 *       17 Mar  9 h             152.80 + 28.65      181.45
 *       18 Mar  7 h 43 min      463 / 60 × 19.10    147.38833
 *       23–24   2 days off      16 × 19.10          305.60      931.25
 *   Ben  3–4    14 h 50 min     890 / 60 × 16.15    239.55833   239.56
 *   Cy  10–11   15 h            15 × 20                         300.00
 */
const CENTS = { Ana: 93_125, Ben: 23_956, Cy: 30_000 };

test('a messy month is closed, and its workbook adds up to the report', async ({
  backend: { clock },
  bakery,
  openDevice,
}) => {
  test.slow();
  await startFileThread(bakery);
  const { api } = bakery.owner;
  const rota = await openRota(bakery);
  const ana = await bakery.hire('Ana', { hourlyRate: 18.35 });
  const ben = await bakery.hire('Ben', { hourlyRate: 16.15 });
  const cy = await bakery.add('Cy');
  const backDoor = await bakery.addRecorder('Back door');
  await rota.plan(ana, { Morning: [2, 9, 17, 18, 23, 24] });
  await rota.plan(ben, { Morning: [3, 4, 12, 13] });
  await rota.plan(cy, { Morning: [10, 11] });

  async function work(person, day, start, end?) {
    const { entryId } = await bakery.tap(person, `2026-03-${day} ${start}`);
    if (end) await bakery.tap(person, end);
    return entryId;
  }
  await work(ana, '02', '08:00', '16:07');
  await work(ben, '03', '06:00', '13:30');
  await work(ben, '04', '06:00', '13:20');
  await api.archiveStaff({ id: ben.id });
  await work(ana, '09', '06:00');
  await api.changeStaff({ id: ana.id, hourlyRate: 19.1, termsFrom: '2026-03-16' });
  const cutShort = await work(ana, '17', '06:00', '12:00');
  await work(ana, '18', '06:02');
  const offTypeId = (await rota.readTypes()).offs[0].id;
  await ana.api.fileLeave({ offTypeId, from: '2026-03-23', to: '2026-03-24' });
  clock.set(bakery.at('2026-04-01 09:00'));

  const phone = await openDevice({ as: ana, at: `/entry/${cutShort}` });
  await test.step('Ana asks for a correction', async () => {
    await button(phone, 'Ask for a correction').click();
    await phone.getByLabel('End time').fill('15:00');
    await phone.getByLabel('What happened?').fill('I drove the deliveries afterwards');
    await button(phone, 'Send request').click();
    await expect(phone.getByText('Pending')).toBeVisible();
  });

  const owner = await openDevice({ as: bakery.owner, at: '/time' });
  await test.step('Cy, who has no phone, is filled from the schedule', async () => {
    await owner.getByRole('tab', { name: 'Report' }).click();
    await owner.getByRole('radio', { name: 'Month' }).click();
    await button(owner, 'Previous month').click();
    await button(owner, /Cy.*15 h planned/).click();
    await button(owner, 'Fill from schedule').click();
    await button(owner, 'Add 2 shifts').click();
    await expect(button(owner, /Cy.*Typed/)).toHaveCount(2);
  });

  await owner.getByRole('tab', { name: 'More' }).click();
  await button(owner, 'Close the period').click();
  await test.step('the silent recorder comes online with a late tap', async () => {
    await expect(button(owner, '3 items to review')).toBeVisible();
    await expect(button(owner, 'Back door may still hold taps')).toBeVisible();
    const seenAt = bakery.at('2026-03-18 13:45');
    const token = bakery.tokenOf(ana, { ts: toSeconds(seenAt) });
    await backDoor.api.sendTap({ token, seenAt, queued: true });
    await owner.clock.fastForward(10_000);
    await expect(button(owner, 'Back door may still hold taps')).toBeHidden();
  });

  await test.step('the owner settles the rest', async () => {
    await button(owner, '2 items to review').click();
    await button(owner, 'Accept').click();
    await button(owner, 'Add a missed tap').click();
    await expect(owner.getByRole('dialog').getByLabel('Time', { exact: true })).toHaveValue(
      '14:00',
    );
    await button(owner, 'Add tap').click();
    await expect(owner.getByText('Nothing to review')).toBeVisible();
    await owner.goBack();
    await button(owner, 'Ana’s leave is pending').click();
    await approveShown(owner);
    await owner.goBack();
    await expect(owner.getByText('Nothing is unresolved')).toBeVisible();
    await expect(owner.getByRole('group', { name: 'Estimated pay: $1,470.81' })).toBeVisible();
  });

  const downloading = owner.waitForEvent('download');
  await button(owner, 'Lock and export').click();
  await button(owner.getByRole('dialog'), 'Lock and export').click();
  const download = await downloading;
  await expect(owner.getByText('This period is closed')).toBeVisible();
  expect(download.suggestedFilename()).toBe('tallyshift-2026-03-01-to-2026-03-31.xlsx');

  const sheets = await readWorkbook(await download.path());
  function rowsOf(name) {
    const [headings, ...rows] = sheets.find(({ sheet }) => sheet === name).data;
    return rows.map((row) => Object.fromEntries(headings.map((key, at) => [key, row[at]])));
  }
  const paid = {};
  for (const row of [...rowsOf('Entries'), ...rowsOf('Paid days off')])
    paid[row.Name] = (paid[row.Name] ?? 0) + Math.round(row['Pay (USD)'] * 100);
  expect(paid).toEqual(CENTS);
  expect(
    rowsOf('Summary').map((row) => [
      row.Name,
      row['Pay (USD)'],
      row['Planned (h)'],
      row['Over plan (h)'],
    ]),
  ).toEqual([
    ['Ana', 931.25, 30, 2.83],
    ['Ben', 239.56, 15, -0.17],
    ['Cy', 300, 15, 0],
    ['Total', 1470.81, 60, 2.67],
  ]);

  await phone.reload();
  await expect(phone.getByText('On request: I drove the deliveries afterwards')).toBeVisible();
  await expect(phone.getByText('This day is locked')).toBeVisible();
});
