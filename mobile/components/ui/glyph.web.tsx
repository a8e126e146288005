import { iconFont } from '@/constants/theme';
import type { GlyphLook } from './glyph';

/** The font draws an icon for its name. As generated content, the name is not found, copied or translated. */
export function Glyph({ name, size, color }: GlyphLook) {
  return (
    <span
      aria-hidden
      data-glyph={name.replaceAll('-', '_')}
      style={{ color, font: `${size}px/1 ${iconFont}` }}
    >
      <style href="glyph" precedence="default">
        {RULES}
      </style>
    </span>
  );
}

const RULES = `
  [data-glyph] { display: inline-block; flex: none; width: 1em; height: 1em; overflow: hidden; letter-spacing: normal; white-space: nowrap }
  [data-glyph]::before { content: attr(data-glyph) }`;
