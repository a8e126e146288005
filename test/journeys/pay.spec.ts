import readWorkbook from 'read-excel-file/node';
import { signInAgain } from '../../dev/scenario';
import { expect, test } from './harness';
import { startRecorder } from './harness/door';
import { startFileThread } from './harness/file-thread';

test.describe(() => {
  test.use({ entry: 'dev' });

  test('acceptance check 4: nine hours with a half-hour break pay 175.00', async ({
    backend,
    bakery,
    openDevice,
    setClock,
  }) => {
    const ana = await bakery.hire('Ana', { hourlyRate: 20, dailyNormHours: 8 });
    const { entryId } = await bakery.tap(ana, '08:00');
    await bakery.owner.api.editEntry({
      id: entryId,
      breaks: [{ start: bakery.at('12:00'), end: bakery.at('12:30'), paid: false }],
      editReason: 'Lunch',
    });
    const recorder = await startRecorder(
      await openDevice({ as: await signInAgain(backend, bakery.owner) }),
    );
    const phone = await openDevice({ as: ana });
    const hold = phone.getByRole('button', { name: 'Hold near recorder' });
    await expect(hold).toBeEnabled();

    await setClock(bakery.at('17:00'));
    await hold.click();
    await expect(recorder.getByRole('alert')).toContainText('Ana – Ended');

    const owner = await openDevice({ as: bakery.owner });
    await owner.getByRole('tab', { name: 'Report' }).click();
    for (const name of ['Worked: 8.5 h', 'Overtime: 0.5 h', 'Estimated pay: $175.00']) {
      await expect(owner.getByRole('group', { name })).toBeVisible();
    }
  });
});

test('acceptance check 7: the Excel file has a row for each entry', async ({
  bakery,
  openDevice,
  setClock,
}) => {
  await startFileThread(bakery);
  const [ana, bob] = [await bakery.add('Ana'), await bakery.add('Bob', { hourlyRate: 16.15 })];
  await setClock(bakery.at('2026-03-06 12:00'));
  await bakery.typeEntry(ana, '2026-02-27 08:00', '16:00');
  await bakery.typeEntry(ana, '2026-03-02 08:00', '17:00', [['12:00', '12:30']]);
  await bakery.typeEntry(ana, '2026-03-04 08:00', null);
  await bakery.typeEntry(bob, '2026-03-03 22:00', '2026-03-04 05:30');

  const owner = await openDevice({ as: bakery.owner });
  await owner.getByRole('tab', { name: 'Report' }).click();
  await expect(owner.getByRole('group', { name: 'Estimated pay: $296.13' })).toBeVisible();
  const downloading = owner.waitForEvent('download');
  await owner.getByRole('button', { name: 'Export Excel' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('tallyshift-2026-03-02-to-2026-03-08.xlsx');

  const sheets = await readWorkbook(await download.path());
  const march = (day, time = '00:00') => new Date(`2026-03-0${day}T${time}Z`);
  expect(sheets[0]).toEqual({
    sheet: 'Entries',
    data: [
      [
        'Name',
        'Date',
        'Start',
        'End',
        expect.stringMatching(/^Breaks/),
        'Hours',
        'Overtime',
        'Pay (USD)',
        'Note',
      ],
      ['Ana', march(2), march(2, '08:00'), march(2, '17:00'), 30, 8.5, 0.5, 175, null],
      ['Ana', march(4), march(4, '08:00'), null, 0, 0, 0, 0, 'Missing clock-out'],
      ['Bob', march(3), march(3, '22:00'), march(4, '05:30'), 0, 7.5, 0, 121.13, null],
    ],
  });
  expect(sheets.at(-1).data.at(-1)).toEqual(expect.arrayContaining(['Total', 16, 296.13]));
});
