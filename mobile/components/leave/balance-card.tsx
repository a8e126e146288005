import { StyleSheet, View } from 'react-native';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Card, Text, Totals } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { showCount, showNumber } from '@/lib/display';
import type { TypedBalance } from '@/lib/leave/away-rows';
import { DAY_STATES } from '@/lib/leave/leave-words';
import { stateLook } from './state-look';

/** A type with an allowance: how much of it is used, and how much is left. */
export function BalanceCard({ balance }: { balance: TypedBalance }) {
  const { brand, raised } = usePalette();
  const left = balance.left ?? 0;
  return (
    <Card aria-label={`${balance.type.name} allowance`}>
      <View style={styles.head}>
        <TypeMark type={balance.type} />
        <Text variant="strong" style={styles.name}>
          {balance.type.name}
        </Text>
        <Text variant="note" color="muted">
          {showCount(balance.allowance ?? 0, 'day')}
        </Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {DAY_STATES.filter(({ state }) => balance[state] > 0).map(({ state }) => (
          <View
            key={state}
            style={[styles.share, stateLook(state, brand), { flex: balance[state] }]}
          />
        ))}
        {left > balance.pending && (
          <View style={[styles.share, { flex: left - balance.pending, backgroundColor: raised }]} />
        )}
      </View>
      <Totals
        items={[
          ...DAY_STATES.map(({ state, label }) => ({ label, value: showNumber(balance[state]) })),
          { label: 'Left', value: showNumber(left), color: left < 0 ? 'danger' : 'accent' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, minWidth: 0 },
  meter: { flexDirection: 'row', gap: 2 },
  share: { height: 10, borderRadius: radius.round },
});
