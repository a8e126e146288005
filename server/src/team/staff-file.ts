import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { checkTableSize, isHeadingRow, LIMITS, Refusal, type StaffTable } from '@tallyshift/core';
import Papa from 'papaparse';
import { readSheets } from './staff-workbook';

const DELIMITERS = [';', '\t', ',', '|'];
const ROWS_ABOVE_HEADINGS = 50;
const ZIP = '504b0304';
const COMPOUND_FILE = 'd0cf11e0';

const unreadable = (message: string) => new Refusal('invalid', { message });

function readCsv(bytes: Uint8Array): StaffTable {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  if (/[\ufffd\0]/.test(text)) {
    throw unreadable(
      'This file’s text is not UTF-8. In your spreadsheet, choose Save As and then “CSV UTF-8”.',
    );
  }
  // A title or decimal commas mislead a guess by counting, so the headings decide.
  const parse = (delimiter: string, preview: number) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  const delimiter = DELIMITERS.find((each) =>
    parse(each, ROWS_ABOVE_HEADINGS).data.some(isHeadingRow),
  );
  if (!delimiter) return [];
  const { data, errors } = parse(delimiter, LIMITS.importRows + 1);
  if (errors[0])
    throw unreadable(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`,
    );
  checkTableSize(
    data.length,
    data.reduce((widest, row) => Math.max(widest, row.length), 0),
  );
  return data;
}

async function readXlsx(bytes: Uint8Array): Promise<StaffTable> {
  const sheets = await readSheets(bytes);
  const lists = sheets.filter(({ data }) => data.slice(0, ROWS_ABOVE_HEADINGS).some(isHeadingRow));
  if (lists.length > 1) {
    throw unreadable(
      `The sheets ${lists.map(({ sheet }) => `“${sheet}”`).join(' and ')} each hold staff. Keep one.`,
    );
  }
  return lists[0]?.data ?? [];
}

/** Goes by the file's first bytes, since devices label CSV files in many ways. */
export async function readStaffFile(bytes: Uint8Array): Promise<StaffTable> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE)
    throw unreadable(
      'This is an old .xls workbook, or one with a password. Save it as a plain .xlsx.',
    );
  return signature === ZIP
    ? await readXlsx(bytes).catch((error: unknown) => {
        throw error instanceof Refusal
          ? error
          : unreadable(
              'This file is damaged, or is no .xlsx workbook. Save it again as .xlsx or CSV.',
            );
      })
    : readCsv(bytes);
}
