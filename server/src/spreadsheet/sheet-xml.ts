import type { Column, Row, Sheet } from './sheet';
import { styleNumber, type RowKind } from './styles';
import { literal, PROLOGUE, SPREADSHEET } from './xml';

/** Each text of a workbook, with the number by which its cells refer to it. */
export type Texts = Map<string, number>;

const FROZEN_HEADINGS =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

function cellContent(value: string | number, texts: Texts) {
  if (typeof value === 'number') return `><v>${value}</v>`;
  if (!texts.has(value)) texts.set(value, texts.size);
  return ` t="s"><v>${texts.get(value)}</v>`;
}

/** For sheets of up to 26 columns. */
const letterOf = (column: number) => String.fromCharCode(65 + column);

function rowWriter(columns: Column[], kind: RowKind, texts: Texts) {
  const cells = columns.map(([, format], index) => ({
    letter: letterOf(index),
    style: styleNumber(kind, format),
  }));
  return (row: Row, number: number) => {
    let xml = `<row r="${number}">`;
    cells.forEach(({ letter, style }, index) => {
      const value = row[index] ?? null;
      if (value !== null)
        xml += `<c r="${letter}${number}" s="${style}"${cellContent(value, texts)}</c>`;
    });
    return `${xml}</row>`;
  };
}

export async function* sheetXml({ columns, rows, rowCount, total }: Sheet, texts: Texts) {
  const widths = columns.map(
    ([, , width], index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const lastCell = `${letterOf(columns.length - 1)}${rowCount + (total ? 2 : 1)}`;
  yield `${PROLOGUE}<worksheet ${SPREADSHEET}><dimension ref="A1:${lastCell}"/>`;
  yield `${FROZEN_HEADINGS}<cols>${widths.join('')}</cols><sheetData>`;

  let written = 0;
  const headings = columns.map(([heading]) => heading);
  const bodyRow = rowWriter(columns, 'body', texts);
  yield rowWriter(columns, 'headings', texts)(headings, ++written);
  for await (const batch of rows) yield batch.map((row) => bodyRow(row, ++written)).join('');
  if (total) yield rowWriter(columns, 'total', texts)(total, ++written);
  yield '</sheetData></worksheet>';
}

/** Read it after the sheets, which fill `texts`. */
export function* textsXml(texts: Texts) {
  yield `${PROLOGUE}<sst ${SPREADSHEET}>`;
  for (const text of texts.keys()) yield `<si><t xml:space="preserve">${literal(text)}</t></si>`;
  yield '</sst>';
}
