import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Card } from './card';
import { Text } from './text';

interface Total {
  label: string;
  value: string;
  color?: ColorName;
}

/** Figures side by side. Those that do not fit go to a second line, so none is ever cut short. */
export function Totals({ items }: { items: readonly Total[] }) {
  const { line } = usePalette();
  return (
    <Card aria-label="Totals" style={styles.card}>
      {items.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.column}
        >
          <View style={[styles.divider, { backgroundColor: line }]} />
          <Text variant="figure" color={color} tabular>
            {value}
          </Text>
          <Text variant="small" color="muted">
            {label}
          </Text>
        </View>
      ))}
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
  column: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.sm },
  // Just outside its column, where the card clips it from the first column of each line.
  divider: { position: 'absolute', left: -1, top: 6, bottom: 6, width: 1 },
});
