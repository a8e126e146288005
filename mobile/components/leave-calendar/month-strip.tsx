import {
  countDays,
  covers,
  datesIn,
  dayOfMonth,
  isWeekend,
  weekdayOf,
  type IsoDate,
  type Period,
} from '@tallyshift/core';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { stateLook } from '@/components/leave/state-look';
import { Text } from '@/components/ui';
import { usePalette } from '@/hooks/use-palette';
import { showDate } from '@/lib/display';
import type { Absence } from '@/lib/leave/away-rows';
import { runsOf } from '@/lib/leave/runs';

export interface MonthScale {
  month: Period;
  today: IsoDate;
  /** There is room to write in a single day. */
  wide: boolean;
}

function placeOf(run: Period, month: Period): ViewStyle {
  const share = 100 / countDays(month);
  return { left: `${(dayOfMonth(run.from) - 1) * share}%`, width: `${countDays(run) * share}%` };
}

/** The day numbers over the strips. A phone has room for today and for Mondays. */
export function DayRuler({ month, today, wide }: MonthScale) {
  const crowded = (date: IsoDate) =>
    covers(month, today) && Math.abs(dayOfMonth(date) - dayOfMonth(today)) < 4;
  const shown = datesIn(month).filter(
    (date) => wide || date === today || (weekdayOf(date) === 1 && !crowded(date)),
  );
  return (
    <View aria-hidden style={styles.ruler}>
      {shown.map((date) => (
        <View key={date} style={[styles.span, placeOf({ from: date, to: date }, month)]}>
          <View style={styles.tick}>
            <Text
              variant="tiny"
              color={date === today ? 'accent' : 'muted'}
              centered
              allowFontScaling={false}
            >
              {`${showDate(date, wide ? 'narrowWeekday' : 'shortWeekday')}\n${dayOfMonth(date)}`}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** A person's month from left to right, with weekends shaded and a bar for each absence. */
export function MonthStrip({ month, today, wide, absences }: MonthScale & { absences: Absence[] }) {
  const { card, raised, brand, text, line } = usePalette();
  const weekends = runsOf(datesIn(month).filter(isWeekend));
  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.axis, { backgroundColor: line }]} />
      {weekends.map((run) => (
        <View
          key={run.from}
          style={[styles.span, placeOf(run, month), styles.weekend, { backgroundColor: raised }]}
        />
      ))}
      {covers(month, today) && (
        <View style={[styles.span, placeOf({ from: today, to: today }, month)]}>
          <View style={[styles.today, { backgroundColor: brand }]} />
        </View>
      )}
      {absences.map(({ type, state, rest, ...run }, index) => (
        <View
          key={index}
          style={[
            styles.span,
            placeOf(run, month),
            { backgroundColor: card },
            stateLook(state, type.colour),
            rest ? styles.rest : styles.leave,
          ]}
        >
          {!rest && (wide || countDays(run) > type.label.length) && (
            <Text
              variant="tiny"
              allowFontScaling={false}
              numberOfLines={1}
              style={{ color: state === 'taken' ? type.ink : text }}
            >
              {type.label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 32 },
  tick: { width: 32 },
  strip: { height: 28, justifyContent: 'center' },
  axis: { height: 1 },
  span: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
  weekend: { opacity: 0.6 },
  today: { width: 2, height: '100%' },
  leave: { top: 3, bottom: 3 },
  rest: { top: 12, bottom: 12 },
});
