import { zipOf } from '../zip';
import type { Sheet } from './sheet';
import { sheetXml, textsXml, type Texts } from './sheet-xml';
import { STYLES_XML } from './styles';
import { literal, PROLOGUE, SCHEMAS, SPREADSHEET } from './xml';

const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** A file in the zip. Its kind ends the names of both its content type and its link's type. */
interface Part {
  path: string;
  kind: string;
}

function linksXml(parts: Part[]) {
  const links = parts.map(
    ({ path, kind }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${kind}" Target="${path}"/>`,
  );
  return `${PROLOGUE}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

function contentTypesXml(parts: Part[]) {
  const types = [
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...parts.map(
      ({ path, kind }) =>
        `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`,
    ),
  ];
  return `${PROLOGUE}<Types xmlns="${SCHEMAS}/package/2006/content-types">${types.join('')}</Types>`;
}

function workbookXml(sheets: Sheet[]) {
  const tabs = sheets.map(
    ({ name }, index) =>
      `<sheet name="${literal(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `${PROLOGUE}<workbook ${SPREADSHEET} xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`;
}

/** The bytes of an .xlsx file (ECMA-376). Its sheets are read one after the other. */
export function xlsxOf(sheets: Sheet[]) {
  const texts: Texts = new Map();
  // The sheets come first, since the workbook knows them by their links' numbers.
  const parts = [
    ...sheets.map((sheet, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      kind: 'worksheet',
      text: sheetXml(sheet, texts),
    })),
    { path: 'sharedStrings.xml', kind: 'sharedStrings', text: textsXml(texts) },
    { path: 'styles.xml', kind: 'styles', text: STYLES_XML },
  ];
  const workbook = { path: 'workbook.xml', kind: 'sheet.main', text: workbookXml(sheets) };
  return zipOf([
    { path: '[Content_Types].xml', text: contentTypesXml([workbook, ...parts]) },
    { path: '_rels/.rels', text: linksXml([{ path: 'xl/workbook.xml', kind: 'officeDocument' }]) },
    { path: 'xl/_rels/workbook.xml.rels', text: linksXml(parts) },
    ...[workbook, ...parts].map(({ path, text }) => ({ path: `xl/${path}`, text })),
  ]);
}
