import { datesIn, dayOfMonth, weekAround, type IsoDate, type Period } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useMember } from '@/hooks/use-standing';
import { calendarWeeks } from '@/lib/calendar-weeks';
import { showDate } from '@/lib/display';
import { showDays } from '@/lib/leave/leave-words';

/** The weeks of a span. Days that count are tinted, and the others are struck out. */
export function CountedDays({ span, dates }: { span: Period; dates: IsoDate[] }) {
  const { accentTint } = usePalette();
  const { weekStart } = useMember().company;
  return (
    <View
      accessible
      role="img"
      aria-label={`Days that count: ${showDays(dates) || 'none'}`}
      style={styles.weeks}
    >
      <View style={styles.week}>
        {datesIn(weekAround(span.from, weekStart)).map((date) => (
          <Text
            key={date}
            variant="tiny"
            color="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {showDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {calendarWeeks(span, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => {
            const counts = date !== null && dates.includes(date);
            return (
              <View
                key={column}
                style={[styles.column, styles.day, counts && { backgroundColor: accentTint }]}
              >
                <Text
                  variant="label"
                  color={counts ? 'accent' : 'muted'}
                  centered
                  tabular
                  style={!counts && date !== null && styles.struck}
                >
                  {date ? dayOfMonth(date) : '·'}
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
