import type { Period } from '@tallyshift/core';
import { paperColors } from '@/constants/theme';
import { showDate } from '../display';
import { markup, type Markup } from './markup';

export interface Printout {
  /** The file's name, without its ending. */
  name: string;
  orientation: 'portrait' | 'landscape';
  /** Its style and its pages. It loads nothing, and uses the system's fonts, which cover every script. */
  html: string;
}

export const MARGIN_POINTS = 28;

/** At four bytes each, this many stay within the 255 bytes of a file name. */
const NAME_CHARACTERS = 50;

/** `Schedule-Ana-Lima-2026-03`. Only letters and digits are kept, of any script. */
export function printoutName(whose: string, month: Period) {
  const start = [...whose].slice(0, NAME_CHARACTERS).join('');
  const words = start.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return ['Schedule', ...words, month.from.slice(0, 7)].join('-');
}

const { ink, faint, rule, shade, sheet, brand } = paperColors;

const SHARED_STYLE = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  section { color: ${ink}; font: 9pt/1.25 -apple-system, Roboto, 'Segoe UI', 'Noto Sans', Arial, sans-serif;
    overflow-wrap: anywhere; padding: 0 1pt; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  section + section { break-before: page; }
  header { display: flex; align-items: center; gap: 10pt; margin-bottom: 12pt; }
  header svg { flex: none; width: 34pt; height: 34pt; }
  header div { flex: 1; }
  header p { color: ${faint}; }
  h1 { font-size: 17pt; }
  h1.long { font-size: 11pt; }
  h2 { font-size: 15pt; white-space: nowrap; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { border: 0.75pt solid ${rule}; }
  .shaded { background: ${shade}; }`;

export const pagesWith = (style: string, pages: Markup[]) =>
  `<style>${SHARED_STYLE}${style}</style>${markup`${pages}`.html}`;

/** Long names are set smaller, so that they need not be cut. */
export const lengthClass = (name: string) => (name.length > 36 ? 'long' : 'short');

export const pageHead = (title: string, subtitle: string, month: Period) => markup`
  <header>
    <svg viewBox="0 0 100 100" role="img" aria-label="Tallyshift">
      <rect width="100" height="100" rx="24" fill="${brand}"/>
      <path d="M31 29v42M43.67 29v42M56.33 29v42M69 29v42M21 62l58-24" fill="none"
        stroke="${sheet}" stroke-width="6" stroke-linecap="round"/>
    </svg>
    <div>
      <h1 class="${lengthClass(title)}"><bdi>${title}</bdi></h1>
      <p><bdi>${subtitle}</bdi></p>
    </div>
    <h2>${showDate(month.from, 'month')}</h2>
  </header>`;
