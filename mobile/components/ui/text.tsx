import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  /** Figures of equal width, for times and money. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        styles.text,
        typeScale[variant],
        { color: palette[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser a long word would push out of its row, and an Arabic name would lie at the right.
  text: { minWidth: 0, textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
