import { readStaffTable } from '@tallyshift/core';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readStaffFile } from './staff-file';

const PEOPLE = [
  { name: 'Zoë Müller', hourlyRate: 18.5, overtimeMultiplier: 1.25, dailyNormHours: 7.5 },
  { name: 'Ruiz, José "Pepe"; 李', hourlyRate: 1250, overtimeMultiplier: 1.5, dailyNormHours: 8 },
];
const HEADINGS = {
  name: 'Name',
  hourlyRate: 'Rate',
  overtimeMultiplier: 'Overtime multiplier',
  dailyNormHours: 'Daily norm',
};

const read = async (bytes) => readStaffTable(await readStaffFile(bytes));

async function workbookOf(sheets) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return workbook.xlsx.writeBuffer();
}

const ENCODINGS = {
  plain: (text) => Buffer.from(text),
  marked: (text) => Buffer.from(`\ufeff${text}`),
  utf16le: (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  utf16be: (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
};

test('a file gives the same people however it was saved', async () => {
  const ways = fc.record({
    order: fc.shuffledSubarray(Object.keys(HEADINGS), { minLength: 4 }),
    heading: fc.constantFrom(
      (text) => text,
      (text) => text.toUpperCase(),
      (text) => ` ${text.toLowerCase()} (2026) `,
    ),
    above: fc.constantFrom([], [['Staff, March; all shops'], []]),
    decimal: fc.constantFrom('.', ','),
    money: fc.constantFrom('#', '$#', '#\u00a0€', 'CHF #', '£#/h'),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    format: fc.constantFrom(...Object.keys(ENCODINGS), 'xlsx'),
  });
  await fc.assert(
    fc.asyncProperty(ways, async ({ order, heading, above, decimal, money, format, ...csv }) => {
      const cellOf = (person) => (field) =>
        (field === 'hourlyRate' ? money : '#').replace(
          '#',
          String(person[field]).replace('.', decimal),
        );
      const rows = [
        ...above,
        order.map((field) => heading(HEADINGS[field])),
        ...PEOPLE.flatMap((person) => [order.map(cellOf(person)), ['', '', '', '']]),
      ];
      const text = rows.map((row) => Papa.unparse([row], csv)).join(csv.newline);
      expect(
        await read(format === 'xlsx' ? await workbookOf({ Staff: rows }) : ENCODINGS[format](text)),
      ).toMatchObject(PEOPLE);
    }),
    { seed: 41, numRuns: 150 },
  );
});

test('a workbook’s formulas, times and cover sheet are read as they show', async () => {
  const file = await workbookOf({
    Cover: [['Payroll']],
    Staff: [
      [],
      [null, 'Name', 'Rate', 'Daily norm'],
      [null, 'Ana', { formula: '16.1*1.1', result: 16.1 * 1.1 }, new Date('1899-12-30T07:30Z')],
    ],
  });
  expect(await read(file)).toMatchObject([
    { row: 3, name: 'Ana', hourlyRate: 17.71, dailyNormHours: 7.5 },
  ]);
});

async function anaWith(address, cell) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Staff');
  sheet.addRows([
    ['Name', 'Rate', 'Daily norm', 'Notes'],
    ['Ana', 20, 6],
  ]);
  Object.assign(sheet.getCell(address), cell);
  return workbook.xlsx.writeBuffer();
}

test.each([
  ['a row of totals', () => Buffer.from('Name,Rate,Daily norm\nAna,20,6\nTOTAL:,20,6')],
  ['an error in another column', () => anaWith('D2', { value: { error: '#N/A' } })],
  ['a far cell with only a format', () => anaWith('XFD200000', { numFmt: '0.00' })],
])('%s is passed over', async (_, file) => {
  expect(await read(await file())).toMatchObject([{ name: 'Ana', dailyNormHours: 6 }]);
});

test.each([
  ['Daily norm “#N/A”', () => anaWith('C2', { value: { error: '#N/A' } })],
  [
    'Daily norm “#DIV/0!”',
    () => anaWith('C2', { value: { formula: '30/0', result: { error: '#DIV/0!' } } }),
  ],
  ['Daily norm “=30/5”', () => anaWith('C2', { value: { formula: '30/5' } })],
  ['row 90000 and column 16384', () => anaWith('XFD90000', { value: 'x' })],
  [
    'row 101 and column 16002',
    () => Buffer.from(`Name,Rate${','.repeat(16_000)}${'\nAna,1'.repeat(100)}`),
  ],
  ['limit is 100000 rows', () => Buffer.from(`Name,Rate${'\n'.repeat(100_000)}Ana,1`)],
  ['CSV UTF-8', () => Buffer.from('Name;Rate\nZoë;18', 'latin1')],
  ['headings Name and Rate', () => Buffer.from('Ana,18')],
  ['nobody under the headings', () => Buffer.from('Name,Rate\n')],
  ['Two columns hold the rate', () => Buffer.from('Name,Rate,Hourly rate\nAna,1,2')],
  ['Row 2 has a quotation mark', () => Buffer.from('Name,Rate\n"Ana,18\nBob,20')],
  ['Write 25000 for thousands', () => Buffer.from('Name;Rate\nAna;25.000')],
  ['old .xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damaged', async () => (await workbookOf({ Staff: [['Name']] })).subarray(0, 500)],
  [
    '“A” and “B” each hold staff',
    () => workbookOf({ A: [['Name', 'Rate']], B: [['Name', 'Rate']] }),
  ],
  [
    'unpacks to more than 20 MB',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(21 * 2 ** 20) }),
  ],
])('a file that cannot be read names the cause: %s', async (cause, file) => {
  await expect(read(await file())).rejects.toThrow(cause);
});
