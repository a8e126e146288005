import {
  covers,
  datesIn,
  dayOfMonth,
  weekAround,
  type IsoDate,
  type Period,
} from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useMember } from '@/hooks/use-standing';
import { showDate } from '@/lib/display';
import { showDays } from '@/lib/leave/leave-words';

/** The weeks of a span. Days that count are tinted, and the others are struck out. */
export function CountedDays({ span, dates }: { span: Period; dates: IsoDate[] }) {
  const { accentTint } = usePalette();
  const { weekStart } = useMember().company;
  const weekOf = (date: IsoDate) => datesIn(weekAround(date, weekStart));
  const weekStarts = new Set(datesIn(span).map((date) => weekAround(date, weekStart).from));
  return (
    <View
      accessible
      role="img"
      aria-label={`Days that count: ${showDays(dates) || 'none'}`}
      style={styles.weeks}
    >
      <View style={styles.week}>
        {weekOf(span.from).map((date) => (
          <Text
            key={date}
            variant="tiny"
            color="muted"
            centered
            numberOfLines={1}
            style={styles.column}
          >
            {showDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {[...weekStarts].map((first) => (
        <View key={first} style={styles.week}>
          {weekOf(first).map((date) => {
            const counts = dates.includes(date);
            return (
              <View
                key={date}
                style={[styles.column, styles.day, counts && { backgroundColor: accentTint }]}
              >
                <Text
                  variant="label"
                  color={counts ? 'accent' : 'muted'}
                  centered
                  tabular
                  style={!counts && covers(span, date) && styles.struck}
                >
                  {covers(span, date) ? dayOfMonth(date) : '·'}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: space.xs, maxWidth: sizes.column.narrow },
  week: { flexDirection: 'row', gap: space.xs },
  column: { flex: 1 },
  day: { paddingVertical: 6, borderRadius: radius.field },
  struck: { textDecorationLine: 'line-through' },
});
