import { DAY, type Seconds } from '@tallyshift/core';
import type ExcelJS from 'exceljs';

const CELL_FORMATS = {
  text: '@',
  date: 'yyyy-mm-dd',
  dateTime: 'yyyy-mm-dd hh:mm',
  count: 'General',
  amount: '#,##0.00',
};

export type Column = [heading: string, format: keyof typeof CELL_FORMATS, width: number];

export const sharedColumns = (currency: string) =>
  ({
    name: ['Name', 'text', 28],
    date: ['Date', 'date', 12],
    hours: ['Hours', 'amount', 11],
    overtime: ['Overtime', 'amount', 11],
    pay: [`Pay (${currency})`, 'amount', 18],
  }) satisfies Record<string, Column>;

type CellValue = string | number | null;

const DAY_NUMBER_OF_1970 = 25_569;

// A few microseconds. Without them some readers take 08:00 for 07:59:59.999.
const NUDGE = 1e-10;

/** A date and time as spreadsheets count them. */
export const dayNumber = (reading: Seconds) =>
  DAY_NUMBER_OF_1970 + reading / DAY + (reading % DAY ? NUDGE : 0);

// A spreadsheet reads _x0041_ as the letter A. That spells such an underscore, and what XML cannot hold.
const literal = (text: string) =>
  text.replace(
    /_(?=x[0-9a-f]{4})|(?![\t\n])[\p{Cc}\ufffe\uffff]/giu,
    (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

/** Adds a sheet with frozen headings. Each row is written out as soon as it is added. */
export function addSheet(
  workbook: ExcelJS.stream.xlsx.WorkbookWriter,
  name: string,
  columns: Column[],
) {
  const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(([, , width]) => ({ width }));

  // Cells share their column's style object, which spares the library comparing styles.
  const rowWriter = (styleOf: (column: Column) => Partial<ExcelJS.Style>) => {
    const styles = columns.map(styleOf);
    return (values: CellValue[]) => {
      const row = sheet.addRow([]);
      styles.forEach((style, index) => {
        const value = values[index] ?? null;
        if (value === null) return;
        const cell = row.getCell(index + 1);
        cell.value = typeof value === 'string' ? literal(value) : value;
        cell.style = style;
      });
      row.commit();
    };
  };
  const bold = { name: 'Calibri', size: 11, bold: true };
  const addHeadings = rowWriter(([, format]) => ({
    font: bold,
    alignment: { horizontal: format === 'text' ? 'left' : 'right' },
  }));
  addHeadings(columns.map(([heading]) => heading));

  return {
    addRow: rowWriter(([, format]) => ({ numFmt: CELL_FORMATS[format] })),
    addTotal: rowWriter(([, format]) => ({ numFmt: CELL_FORMATS[format], font: bold })),
    finish: () => sheet.commit(),
  };
}
