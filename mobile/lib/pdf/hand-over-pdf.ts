import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MARGIN_POINTS as margin, type Printout } from './printout';

const A4 = { short: 595, long: 842 };
const LETTER = { short: 612, long: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** Opens the share sheet. The file stays in the cache, since the app that gets it may read it later. */
export async function handOverPdf({ name, orientation, html }: Printout) {
  const { short, long } = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  // Android takes its margins from the page's style, and iOS from the option.
  const pageStyle = Platform.OS === 'android' ? `<style>@page { margin: ${margin}pt }</style>` : '';
  const { uri } = await printToFileAsync({
    html: `<!doctype html><meta charset="utf-8">${pageStyle}${html}`,
    ...(orientation === 'portrait'
      ? { width: short, height: long }
      : { width: long, height: short }),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Otherwise Android applies the phone's text size, and the page overflows.
    textZoom: 100,
  });
  const file = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Share the schedule',
  });
}
