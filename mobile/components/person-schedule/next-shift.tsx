import { addDays, MINUTE, type IsoDate, type Staff } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Card, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useChosenDay, usePersonPlan } from '@/hooks/use-person-plan';
import { showDate } from '@/lib/display';
import { nextShiftOf } from '@/lib/schedule/person-month';
import { showTypeDetail } from '@/lib/schedule/type-words';

function dayWords(date: IsoDate, today: IsoDate) {
  if (date < today) return 'Since yesterday';
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : showDate(date, 'longDay');
}

/** Stays the same whichever month is shown. Pressing it shows its day. */
export function NextShift({ person }: { person: Staff }) {
  const { today, choose } = useChosenDay();
  const now = useNow(MINUTE);
  const plan = usePersonPlan(person, today).data;
  const next = plan && nextShiftOf(plan, now, today);
  if (!next) return null;
  const { date, type, underWay } = next;
  return (
    <Card onPress={() => choose(date)} style={styles.card}>
      <View style={styles.words}>
        <Text variant="caption" color="accent">
          {underWay ? 'Current shift' : 'Next shift'}
        </Text>
        <Text variant="figure">{dayWords(date, today)}</Text>
        <Text variant="note" color="muted">
          {type.name} · {showTypeDetail(type, date)}
        </Text>
      </View>
      <TypeMark type={type} size={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
});
