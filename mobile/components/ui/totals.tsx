import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useLargeText } from '@/hooks/use-text-scale';
import { Card } from './card';
import { Text } from './text';

interface Total {
  label: string;
  value: string;
  color?: ColorName;
}

function Figure({ label, value, color, share }: Total & { share?: `${number}%` }) {
  const { line } = usePalette();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.column, share && { minWidth: share, flexGrow: 1 }]}
    >
      <View style={[styles.divider, { backgroundColor: line }]} />
      <Text variant="figure" color={color} tabular centered>
        {value}
      </Text>
      <Text variant="small" color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

/** Figures side by side. If they do not fit, the latter half goes to a second line. */
export function Totals({ items }: { items: readonly Total[] }) {
  const [stacked, setStacked] = useState(false);
  const large = useLargeText();
  const middle = Math.ceil(items.length / 2);
  // Both lines give their first figure the same share, which puts the dividers after them in line.
  const share = stacked && !large && items.length > 3 ? (`${100 / middle}%` as const) : undefined;
  const figures = items.map((total, index) => (
    <Figure key={total.label} {...total} share={index % middle === 0 ? share : undefined} />
  ));
  return (
    <Card aria-label="Totals" style={styles.card}>
      <View style={[styles.line, { flexGrow: middle }]}>{figures.slice(0, middle)}</View>
      <View
        onLayout={({ nativeEvent }) => setStacked(nativeEvent.layout.x === 0)}
        style={[styles.line, { flexGrow: items.length - middle }]}
      >
        {figures.slice(middle)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: 0,
    overflow: 'hidden',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    rowGap: space.md,
  },
  // It outgrows a figure with a share, which therefore widens only when alone on its line.
  column: {
    flexGrow: 1000,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
  },
  // Just outside its column, where the card clips it from the first column of each line.
  divider: { position: 'absolute', left: -1, top: 6, bottom: 6, width: 1 },
});
