import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { showNumber } from '@/lib/display';
import type { AwayRow, TypedBalance } from '@/lib/leave/away-rows';
import { showRun } from '@/lib/leave/leave-words';
import { MonthStrip, type MonthScale } from './month-strip';

interface Columns {
  wide: boolean;
  name?: ReactNode;
  totals?: ReactNode;
  children: ReactNode;
}

/** The days lie between name and totals in a wide window, and under them on a phone. */
export function AwayColumns({ wide, name, totals, children }: Columns) {
  return (
    <>
      <View style={styles.line}>
        <View style={wide ? styles.side : styles.fill}>{name}</View>
        {wide && <View style={styles.fill}>{children}</View>}
        <View style={[styles.totals, wide && styles.side]}>{totals}</View>
      </View>
      {!wide && children}
    </>
  );
}

/** The year's taken and planned days, out of the allowance if there is one. */
const usedOf = ({ taken, planned, allowance }: TypedBalance) =>
  `${taken + planned}${allowance === null ? '' : ` of ${showNumber(allowance)}`}`;

export function AwayCard({
  row: { person, absences, balances },
  scale,
}: {
  row: AwayRow;
  scale: MonthScale;
}) {
  const leave = absences.filter(({ rest }) => !rest);
  const spoken = [
    person.name,
    ...leave.map((absence) => `${absence.type.name} ${showRun(absence)}, ${absence.state}`),
    ...balances.map((balance) => `${balance.type.name} in the year: ${usedOf(balance)}`),
  ];
  return (
    <Card
      aria-label={spoken.join('. ')}
      onPress={() => router.push(`/days-off/${person.id}`)}
      style={styles.card}
    >
      <AwayColumns
        wide={scale.wide}
        name={
          <Text
            variant="label"
            color={person.status === 'archived' ? 'muted' : 'text'}
            numberOfLines={2}
          >
            {person.status === 'archived' ? `${person.name} (archived)` : person.name}
          </Text>
        }
        totals={balances.map((balance) => (
          <View key={balance.offTypeId} style={styles.total}>
            <TypeMark type={balance.type} size={22} />
            <Text variant="small" tabular>
              {usedOf(balance)}
            </Text>
          </View>
        ))}
      >
        <MonthStrip {...scale} absences={absences} />
      </AwayColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  side: { width: '14%' },
  totals: {
    maxWidth: '65%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
