import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { xlsxOf } from './xlsx';

const COLUMNS = [
  ['Name', 'text', 28],
  ['Pay', 'amount', 18],
  ['Day', 'date', 12],
];

const readBack = async (sheets) =>
  (
    await new ExcelJS.Workbook().xlsx.load(
      await buffer(xlsxOf(sheets.map((sheet) => ({ rowCount: 1, ...sheet })))),
    )
  ).worksheets;

test('any text and any number is read back as it was, in any batches', async () => {
  const awkward = fc.constantFrom(...'<>&"\' \t\n\r\u0000\u0085\uffff=', '_x0041_', ']]>', '&amp;');
  const text = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 2 })),
    minLength: 1,
  });
  const cents = fc.integer({ min: -1e14, max: 1e14 }).map((count) => count / 100);
  const batches = fc.array(fc.array(fc.tuple(text, fc.option(cents))), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(batches, batches, async (...written) => {
      const sheets = await readBack(
        written.map((rows, index) => ({ name: `R&D ${index}`, columns: COLUMNS, rows })),
      );
      const valuesOf = (sheet) =>
        (sheet.getRows(2, sheet.rowCount - 1) ?? []).map((row) =>
          [1, 2].map((at) => row.getCell(at).value),
        );
      expect(sheets.map(valuesOf)).toEqual(written.map((rows) => rows.flat()));
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('columns have their format and width, and only the headings and the total are bold', async () => {
  const [sheet] = await readBack([
    { name: 'Pay', columns: COLUMNS, rows: [[['Ana', 1.5, 46_083]]], total: ['Total', 1.5] },
  ]);
  expect(sheet.columns.map((column) => column.width)).toEqual([28, 18, 12]);
  expect(['A2', 'B2', 'C2', 'B3'].map((cell) => sheet.getCell(cell).numFmt)).toEqual([
    '@',
    '#,##0.00',
    'yyyy-mm-dd',
    '#,##0.00',
  ]);
  expect(['A1', 'A2', 'A3'].filter((cell) => sheet.getCell(cell).font.bold)).toEqual(['A1', 'A3']);
});

test('rows that fail to come fail the file, so that no short one passes for whole', async () => {
  async function* rows() {
    yield [['Ana', 1]];
    throw new Error('Cut off');
  }
  await expect(readBack([{ name: 'Pay', columns: COLUMNS, rows: rows() }])).rejects.toThrow(
    'Cut off',
  );
});
