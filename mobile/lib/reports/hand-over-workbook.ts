import { WORKBOOK_TYPE } from '@tallyshift/core';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. The file stays in the cache, since the app that gets it may read it later. */
export async function handOverWorkbook(name: string, bytes: Uint8Array<ArrayBuffer>) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: WORKBOOK_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: 'Export Excel',
  });
}
