import { WORKBOOK_TYPE } from '@tallyshift/core';

// Safari asks before it downloads, and reads the address only after the answer.
const KEEP_ADDRESS_MS = 60_000;

export async function handOverWorkbook(name: string, bytes: Uint8Array<ArrayBuffer>) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: WORKBOOK_TYPE }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
