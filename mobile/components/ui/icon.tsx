import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'muted' }: Props) {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
