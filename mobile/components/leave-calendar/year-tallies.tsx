import { StyleSheet, View } from 'react-native';
import { stateLook } from '@/components/leave/state-look';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Caption, Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { TypeTally } from '@/lib/leave/away-rows';
import { DAY_STATES, describeTally } from '@/lib/leave/leave-words';

/** The company's days of each type in a year. It is also the key to the calendar's marks. */
export function YearTallies({ year, tallies }: { year: number; tallies: TypeTally[] }) {
  const { outline } = usePalette();
  const title = `Everyone’s days in ${year}`;
  return (
    <Card aria-label={title}>
      <Caption>{title}</Caption>
      <View style={styles.wrap}>
        {tallies.length === 0 && (
          <Text variant="note" color="muted">
            None taken, planned or asked for.
          </Text>
        )}
        {tallies.map(({ type, ...tally }) => (
          <View key={type.id} style={[styles.item, styles.tally]}>
            <TypeMark type={type} size={22} />
            <Text variant="label" style={styles.words}>
              {type.name}
              <Text variant="detail" color="muted">{`  ${describeTally(tally)}`}</Text>
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.wrap}>
        {DAY_STATES.map(({ state, label }) => (
          <View key={state} style={styles.item}>
            <View style={[styles.sample, stateLook(state, outline)]} />
            <Text variant="small" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tally: { width: 330, maxWidth: '100%' },
  words: { flex: 1, minWidth: 0 },
  sample: { width: 22, height: 14, borderRadius: 4 },
});
