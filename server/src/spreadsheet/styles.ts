import type { CellFormat } from './sheet';
import { counted, PROLOGUE, SPREADSHEET } from './xml';

/** Spreadsheets have the formats below 164 built in: 0 is General, 4 is #,##0.00 and 49 is Text. */
const FORMAT_IDS: Record<CellFormat, number> = {
  count: 0,
  amount: 4,
  text: 49,
  date: 164,
  dateTime: 165,
};

const ROW_KINDS = ['body', 'total', 'headings'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

// Empty cells take the first style, so that one is plain.
const STYLES = ROW_KINDS.flatMap((kind) =>
  Object.entries(FORMAT_IDS).map(([format, id]) => ({ kind, format, id })),
);

export const styleNumber = (kind: RowKind, format: CellFormat) =>
  STYLES.findIndex((style) => style.kind === kind && style.format === format);

function styleXml({ kind, format, id }: (typeof STYLES)[number]) {
  const side = kind === 'headings' && format !== 'text' ? 'right' : 'general';
  return `<xf numFmtId="${id}" fontId="${kind === 'body' ? 0 : 1}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment horizontal="${side}"/></xf>`;
}

const font = (weight: string) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern: string) => `<fill><patternFill patternType="${pattern}"/></fill>`;

// Excel wants the sections in this order, and these two fills though no cell has them.
export const STYLES_XML = [
  `${PROLOGUE}<styleSheet ${SPREADSHEET}>`,
  counted('numFmts', [
    `<numFmt numFmtId="${FORMAT_IDS.date}" formatCode="yyyy-mm-dd"/>`,
    `<numFmt numFmtId="${FORMAT_IDS.dateTime}" formatCode="yyyy-mm-dd hh:mm"/>`,
  ]),
  counted('fonts', [font(''), font('<b/>')]),
  counted('fills', [fill('none'), fill('gray125')]),
  counted('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  counted('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
  counted('cellXfs', STYLES.map(styleXml)),
  counted('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
  '</styleSheet>',
].join('');
