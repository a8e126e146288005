import { checkTableSize, Refusal } from '@tallyshift/core';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const UNPACKED_MB = 20;

const FILLED_CELL = /[<:]c r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const ERROR_CELL = /([<:]c [^<>]*?)\bt="e"/g;
const UNCOMPUTED_CELL =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

function unpack(bytes: Uint8Array) {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (unpacked <= UNPACKED_MB * 2 ** 20) return true;
      throw new Refusal('invalid', {
        message: `This workbook unpacks to more than ${UNPACKED_MB} MB. Save the staff sheet as a file of its own.`,
      });
    },
  });
}

/** The reader fills a sheet's whole rectangle, which one stray cell can make larger than memory. */
function checkExtent(xml: string) {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  checkTableSize(rows, columns);
}

/** The reader takes `#N/A`, or a formula with no result, for an empty cell, which would get a default. */
const withFaultsAsText = (xml: string) =>
  xml.replace(ERROR_CELL, '$1t="str"').replace(UNCOMPUTED_CELL, '<c $1 t="str"><v>=$2</v></c>');

export async function readSheets(bytes: Uint8Array) {
  const parts = unpack(bytes);
  for (const [path, content] of Object.entries(parts)) {
    const xml = Buffer.from(content).toString('latin1');
    if (!xml.includes('sheetData>')) continue;
    checkExtent(xml);
    parts[path] = Buffer.from(withFaultsAsText(xml), 'latin1');
  }
  return readWorkbook(new Uint8Array(zipSync(parts, { level: 0 })).buffer);
}
