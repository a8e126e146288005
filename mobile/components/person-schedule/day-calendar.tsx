import { datesIn, dayOfMonth, monthAround, weekAround, type IsoDate } from '@tallyshift/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Text, Touchable } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { calendarWeeks } from '@/lib/calendar-weeks';
import { showDate } from '@/lib/display';
import { typeOn, type PersonPlan } from '@/lib/schedule/person-month';

interface Props {
  plan: PersonPlan;
  today: IsoDate;
  chosen: IsoDate;
  choose: (date: IsoDate) => void;
}

/** Seven columns leave no room for the largest text sizes. The card beneath has the day in full. */
const MOST_TEXT_GROWTH = 1.3;

/** A narrower window has no room for seven targets inside its gutters. */
const LEAST_WINDOW = 7 * sizes.target + 2 * (space.sm + space.lg);

function DayTile({ plan, today, chosen, choose, date }: Props & { date: IsoDate }) {
  const palette = usePalette();
  const type = typeOn(plan, date);
  const isToday = date === today;
  const ink = { color: type?.ink ?? palette[isToday ? 'accent' : 'muted'] };
  return (
    <Touchable
      role="radio"
      aria-checked={date === chosen}
      aria-label={`${showDate(date, 'longDay')}${isToday ? ', today' : ''}: ${type?.name ?? 'nothing planned'}`}
      onPress={() => choose(date)}
      style={[styles.column, styles.day]}
    >
      <View style={[styles.tile, type && { backgroundColor: type.colour }]}>
        <Text
          variant="action"
          tabular
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          style={[ink, isToday && styles.today]}
        >
          {dayOfMonth(date)}
        </Text>
        <Text variant="tiny" maxFontSizeMultiplier={MOST_TEXT_GROWTH} numberOfLines={1} style={ink}>
          {type?.label}
        </Text>
      </View>
      {date === chosen && <View style={[styles.ring, { borderColor: palette.text }]} />}
    </Touchable>
  );
}

/** The chosen day's month. A planned day has its type's colour and label. */
export function DayCalendar(props: Props) {
  const { weekStart } = props.plan.company;
  const narrow = useWindowDimensions().width < LEAST_WINDOW;
  return (
    <Card aria-label="Calendar" style={[styles.card, narrow && styles.edgeToEdge]}>
      <View aria-hidden style={[styles.week, styles.head]}>
        {datesIn(weekAround(props.chosen, weekStart)).map((date) => (
          <Text
            key={date}
            variant="small"
            color="muted"
            centered
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            style={styles.column}
          >
            {showDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {calendarWeeks(monthAround(props.chosen), weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <DayTile key={column} date={date} {...props} />
            ) : (
              <View key={column} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: 0 },
  edgeToEdge: { marginHorizontal: -space.lg, paddingHorizontal: space.xs },
  head: { paddingVertical: space.xs },
  week: { flexDirection: 'row' },
  column: { width: `${100 / 7}%`, minWidth: 0 },
  day: { padding: 3 },
  tile: { minHeight: 42, alignItems: 'center', paddingTop: space.xs, borderRadius: radius.field },
  today: { textDecorationLine: 'underline' },
  ring: { position: 'absolute', inset: -1, borderWidth: 2, borderRadius: radius.pill },
});
