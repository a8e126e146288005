import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSlow } from '@/hooks/use-slow';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: 'brandFill', ink: 'onFill' },
  secondary: { fill: 'raised', ink: 'text' },
  tinted: { fill: 'accentTint', ink: 'accent' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  quiet: { fill: undefined, ink: 'accent' },
  faint: { fill: undefined, ink: 'muted' },
  /** For the gradient. */
  inverse: { fill: 'onFill', ink: 'brandFill' },
  veiled: { fill: 'veil', ink: 'onFill' },
} as const;

interface ButtonOptions {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  /** Ignores presses at once, and shows a spinner if the wait is long. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy = false,
  style,
  ...rest
}: ButtonOptions) {
  const palette = usePalette();
  const slow = useSlow(busy);
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: palette[fill] },
        style,
      ]}
      {...rest}
    >
      {slow && <ActivityIndicator aria-label="Loading" color={palette[ink]} />}
      {icon && !slow && <Icon name={icon} color={ink} />}
      <Text variant={compact ? 'action' : 'button'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface GlyphButtonOptions {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

/** A button that shows only an icon. Its label is for screen readers. */
export function GlyphButton({ icon, label, color = 'accent', ...rest }: GlyphButtonOptions) {
  return (
    <Touchable aria-label={label} style={styles.round} {...rest}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

/** The round orange button. Give it to a screen's `floating`. */
export function AddButton({ label, onPress }: Pick<ButtonOptions, 'label' | 'onPress'>) {
  const { brand } = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.round, styles.add, { backgroundColor: brand }]}
    >
      <Icon name="add" size={28} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.target, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  add: { width: sizes.addButton, height: sizes.addButton },
});
