import ExcelJS from 'exceljs';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openCompany } from '../../../dev/scenario';
import { PAY_CASES } from '../../../test/support/pay-cases';
import { startRealBackend } from '../../../test/support/real-backend';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };

let backend;
beforeAll(async () => void (backend = await startRealBackend()));
afterAll(() => backend.stop());

const download = (who, period = YEAR) => who.api.getReport({ ...period, format: 'xlsx' });

async function sheetsOf(bytes) {
  const asRecords = ([headings, ...rows]) =>
    rows.map((row) =>
      Object.fromEntries(
        headings.map((heading, index) => [heading.replace(/ \(.*/, ''), row[index]]),
      ),
    );
  return Object.fromEntries(
    (await readWorkbook(bytes)).map(({ sheet, data }) => [sheet, asRecords(data)]),
  );
}

test.each(PAY_CASES)(
  'report and workbook: $name',
  async ({ entries, rate = 20, change, settings, hours, overtime, pay, rows }) => {
    const { company, owner, add, typeEntry } = await openCompany(backend);
    await owner.api.changeCompany({ id: company.id, ...settings });
    const ana = await add('Ana', { hourlyRate: rate });
    // Latest first, so that each entry must recount those after it.
    for (const [start, end, breaks] of entries.toReversed())
      await typeEntry(ana, `2026-${start}`, `2026-${end}`, breaks);
    if (change) await owner.api.changeStaff({ id: ana.id, ...change });

    const { totals } = await owner.api.getReport(YEAR);
    expect(totals).toMatchObject({ workedHours: hours, overtimeHours: overtime, pay });
    const { Entries, Summary } = await sheetsOf(await download(owner));
    expect(Entries.map((row) => row.Pay)).toEqual(rows);
    expect(Summary).toMatchObject(
      ['Ana', 'Total'].map((Name) => ({ Name, Hours: hours, Overtime: overtime, Pay: pay })),
    );
  },
);

test('rows hold real dates in company time, and open entries say why they pay nothing', async () => {
  const { owner, add, typeEntry, at } = await openCompany(backend, { timeZone: 'Asia/Kathmandu' });
  backend.clock.set(at('2026-03-05 12:00'));
  const ana = await add('Ana');
  await typeEntry(ana, '2026-03-02 20:10', '2026-03-03 04:00', [['23:00', '23:20']]);
  await typeEntry(ana, '2026-03-04 08:00', null);
  await typeEntry(ana, '2026-03-05 08:00', null);

  const sheets = await sheetsOf(await download(owner));
  expect(Object.keys(sheets)).toEqual(['Entries', 'Paid days off', 'Summary']);
  expect(sheets.Entries).toMatchObject([
    {
      Date: new Date('2026-03-02'),
      Start: new Date('2026-03-02T20:10Z'),
      End: new Date('2026-03-03T04:00Z'),
      Breaks: 20,
      Hours: 7.5,
      Pay: 150,
      Note: null,
    },
    { End: null, Hours: 0, Pay: 0, Note: 'Missing clock-out' },
    { End: null, Hours: 0, Pay: 0, Note: 'Still clocked in' },
  ]);
});

test('names stay text, no cell is a formula, and headings are frozen', async () => {
  const { owner, add, typeEntry } = await openCompany(backend);
  const names = [
    '=1+1',
    '@SUM(A1)',
    '<b>x</b> & co',
    'Two\nlines',
    '007',
    'a_x0041_b',
    'a\uffff\ufffeb',
    'a\u0001\r\nb',
    '李明 🥐',
    '__proto__',
  ];
  for (const name of names) await typeEntry(await add(name), '2026-03-02 08:00', '09:00');

  const workbook = await new ExcelJS.Workbook().xlsx.load(await download(owner));
  expect(workbook.worksheets[0].getColumn(1).values.slice(2).sort()).toEqual(names.toSorted());
  for (const sheet of workbook.worksheets) {
    expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
    sheet.eachRow((row) => row.eachCell((cell) => expect(cell.formula).toBeUndefined()));
  }
});

test('a workbook of several reads has every entry once, and adds up to the report to the cent', async () => {
  const { owner, add, typeEntry } = await openCompany(backend);
  const people = await Promise.all(
    Array.from({ length: 24 }, (_, n) =>
      add('Same name', { hourlyRate: (131_337 + 977 * n) / 10_000 }),
    ),
  );
  await Promise.all(
    people.map(async (person, n) => {
      for (let day = 10; day <= 31; day++)
        await typeEntry(person, `2026-01-${day} 08:${10 + n}`, `16:${day + 20}`);
    }),
  );
  const { totals } = await owner.api.getReport(YEAR);
  const { Entries } = await sheetsOf(await download(owner));
  expect(new Set(Entries.map((row) => +row.Start)).size).toBe(24 * 22);
  expect(Entries.reduce((cents, row) => cents + Math.round(row.Pay * 100), 0)).toBe(
    Math.round(totals.pay * 100),
  );
});

test('with pay hidden, a delegate’s workbook holds their own pay and no other, nor a total', async () => {
  const { company, owner, add, hire, typeEntry } = await openCompany(backend);
  const bob = await add('Bob');
  const tim = await hire('Tim', { hourlyRate: 11, perms: { time: true } });
  for (const person of [bob, tim]) await typeEntry(person, '2026-03-02 08:00', '09:00');
  const vacation = (await owner.api.listOffTypes()).items.find((type) => type.paid);
  await owner.api.saveCells({
    cells: [{ staffId: bob.id, date: '2026-03-03', kind: 'off', typeId: vacation.id }],
  });
  await owner.api.changeCompany({ id: company.id, hidePayFromDelegates: true });

  const sheets = await readWorkbook(await download(tim));
  expect(
    sheets.map(({ data: [headings, ...rows] }) =>
      rows.map((row) => row[headings.indexOf('Pay (USD)')]),
    ),
  ).toEqual([[null, 11], [null], [null, 11, null]]);
});

test('each sheet states its extent', async () => {
  const { owner, typeEntry } = await openCompany(backend);
  for (const day of [2, 3, 4]) await typeEntry(owner, `2026-03-0${day} 08:00`, '09:00');
  const vacation = (await owner.api.listOffTypes()).items.find((type) => type.paid);
  await owner.api.saveCells({
    cells: [{ staffId: owner.id, date: '2026-03-05', kind: 'off', typeId: vacation.id }],
  });
  const parts = Object.values(unzipSync(await download(owner)));
  expect(parts.flatMap((xml) => /<dimension ref="(.+?)"/.exec(strFromU8(xml))?.[1] ?? [])).toEqual([
    'A1:I4',
    'A1:E2',
    'A1:G3',
  ]);
});
