import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export interface GlyphLook {
  name: keyof typeof MaterialIcons.glyphMap;
  size: number;
  color: string;
}

export const Glyph = (look: GlyphLook) => <MaterialIcons aria-hidden {...look} />;
