import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';

/** Two fields side by side, and one over the other where a date or a time would be cut short. */
export function FieldPair({ children }: { children: ReactNode }) {
  const flexBasis = 145 * useTextScale();
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
