import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import icons from '@fontsource/material-icons/files/material-icons-icons-400-normal.woff2';
import { useLayoutEffect } from 'react';
import { fonts, iconFont } from '@/constants/theme';
import { WHOLE_FONTS } from '@/constants/whole-fonts';

const LATIN_FONTS = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};
/** Western letters, punctuation, the euro and the minus. */
const LATIN = 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212';

const declare = (files: Record<string, string | number>, options: FontFaceDescriptors) =>
  Object.entries(files).map(([family, address]) => {
    const face = new FontFace(family, `url("${address}")`, options);
    document.fonts.add(face);
    return face;
  });

/** No screen waits for a font, and a whole font is fetched only for a letter that the small one lacks. */
export function useTypefaces() {
  useLayoutEffect(() => {
    // Of two faces of a family, a browser tries the later one first.
    declare(WHOLE_FONTS, { display: 'swap' });
    const small = [
      ...declare(LATIN_FONTS, { display: 'block', unicodeRange: LATIN }),
      ...declare({ [iconFont]: icons }, { display: 'block' }),
    ];
    void Promise.allSettled(small.map((face) => face.load()));
  }, []);
  return true;
}
