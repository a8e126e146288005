import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Glyph, type GlyphLook } from './glyph';

export type IconName = GlyphLook['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'muted' }: Props) {
  const palette = usePalette();
  return <Glyph name={name} size={size} color={palette[color]} />;
}
