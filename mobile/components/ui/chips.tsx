import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { OneOf } from './choice';
import { Icon } from './icon';
import { CountBadge } from './pills';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipOptions {
  label: string;
  chosen: boolean;
  onPress: () => void;
  count?: number;
  leading?: ReactNode;
  /** The chip opens a picker, and is not itself one of the choices. */
  opens?: boolean;
}

export function Chip({ label, chosen, onPress, count, leading, opens }: ChipOptions) {
  const { accentTint, line } = usePalette();
  const ink = chosen ? 'accent' : 'text';
  const look = chosen
    ? { backgroundColor: accentTint, borderColor: accentTint }
    : { borderColor: line };
  return (
    <Touchable
      role={opens ? 'button' : 'radio'}
      aria-checked={opens ? undefined : chosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, look]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <CountBadge
            count={count}
            fill={chosen ? 'brandFill' : 'raised'}
            ink={chosen ? 'onFill' : 'text'}
          />
        )}
        {opens && <Icon name="expand-more" size={18} color={ink} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.gutter]}
    >
      {children}
    </ScrollView>
  );
}

/** One choice among chips. Its children are further chips, after the choices. */
export function FilterChips<Value>({
  label,
  choices,
  value,
  onChange,
  children,
}: OneOf<Value> & { children?: ReactNode }) {
  return (
    <ChipScroller>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            count={choice.count}
            chosen={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
      {children}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  gutter: { paddingHorizontal: space.lg },
  row: { flexDirection: 'row', gap: space.sm },
  target: { justifyContent: 'center', borderRadius: radius.round, outlineOffset: -2 },
  chip: {
    // Under the focus ring.
    zIndex: -1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  leading: { marginLeft: -space.xs },
  label: { maxWidth: 220, flexShrink: 1 },
});
