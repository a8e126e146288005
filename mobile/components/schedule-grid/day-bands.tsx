import { dayOfMonth, isLocked, isWeekend, type IsoDate } from '@tallyshift/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Icon, Text } from '@/components/ui';
import { radius, space, type ColorName } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { usePalette } from '@/hooks/use-palette';
import { showDate } from '@/lib/display';
import { FOOT_HEIGHT, HEAD_HEIGHT, type Columns } from '@/lib/schedule/grid-layout';
import { countOnShift } from '@/lib/schedule/grid-row';

/** What lies behind a day's whole column. */
export function columnFill(date: IsoDate, today: IsoDate): ColorName {
  if (date === today) return 'accentTint';
  return isWeekend(date) ? 'weekend' : 'card';
}

export function BandLabel({ band }: { band: 'head' | 'foot' }) {
  const { line } = usePalette();
  return (
    <View style={[styles[band], styles.label, { borderColor: line }]}>
      <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {band === 'head' ? 'Staff' : 'On shift'}
      </Text>
    </View>
  );
}

export const DayHeads = memo(function DayHeads({ firstColumn, endColumn, dayWidth }: Columns) {
  const { dates, today, company } = useOpenGrid().grid;
  const palette = usePalette();
  return (
    <View
      style={[
        styles.head,
        styles.days,
        { borderColor: palette.line, paddingLeft: firstColumn * dayWidth },
      ]}
    >
      {dates.slice(firstColumn, endColumn).map((date) => (
        <View
          key={date}
          style={[
            styles.day,
            { width: dayWidth, backgroundColor: palette[columnFill(date, today)] },
          ]}
        >
          <Text
            variant="tiny"
            color={date === today ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {showDate(date, 'shortWeekday')}
          </Text>
          <View style={[styles.number, date === today && { backgroundColor: palette.brandFill }]}>
            {isLocked(company, date) && <Icon name="lock" size={10} />}
            <Text
              variant="label"
              color={date === today ? 'onFill' : 'text'}
              tabular
              maxFontSizeMultiplier={1.2}
            >
              {dayOfMonth(date)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
});

function DayTotal({ date, width }: { date: IsoDate; width: number }) {
  const { grid, store } = useOpenGrid();
  const backgroundColor = usePalette()[columnFill(date, grid.today)];
  // Only the rows that change this day, so that a press has no other day count everyone again.
  const changes = useStore(
    store,
    useShallow((state) =>
      Object.fromEntries(Object.entries(state.changes).filter(([, row]) => row[date])),
    ),
  );
  const count = countOnShift(grid, changes, date);
  return (
    <View
      accessible
      role="img"
      aria-label={`${showDate(date, 'day')}: ${count} on shift`}
      style={[styles.day, { width, backgroundColor }]}
    >
      <Text
        variant={count < 100 ? 'label' : 'small'}
        color={count > 0 ? 'text' : 'muted'}
        tabular
        maxFontSizeMultiplier={1.2}
      >
        {count}
      </Text>
    </View>
  );
}

export const DayTotals = memo(function DayTotals({ firstColumn, endColumn, dayWidth }: Columns) {
  const { dates } = useOpenGrid().grid;
  const { line } = usePalette();
  return (
    <View
      style={[styles.foot, styles.days, { borderColor: line, paddingLeft: firstColumn * dayWidth }]}
    >
      {dates.slice(firstColumn, endColumn).map((date) => (
        <DayTotal key={date} date={date} width={dayWidth} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  head: { height: HEAD_HEIGHT, borderBottomWidth: 1 },
  foot: { height: FOOT_HEIGHT, borderTopWidth: 1 },
  label: { justifyContent: 'center', paddingLeft: space.md, borderRightWidth: 1 },
  days: { flexDirection: 'row' },
  day: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  number: {
    minWidth: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
