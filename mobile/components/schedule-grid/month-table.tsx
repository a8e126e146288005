import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { usePalette } from '@/hooks/use-palette';
import { usePolling } from '@/hooks/use-polling';
import { useServices } from '@/hooks/use-services';
import { useRail } from '@/hooks/use-sideways';
import { unseenQuery } from '@/lib/schedule/grid-api';
import {
  fitColumns,
  FOOT_HEIGHT,
  HEAD_HEIGHT,
  openingColumn,
  ROW_HEIGHT,
  sliceInView,
  SPARE,
} from '@/lib/schedule/grid-layout';
import { BandLabel, DayHeads, DayTotals } from './day-bands';
import { GridFrame, useLeastDayWidth } from './grid-frame';
import { PersonDays } from './person-days';
import { PersonName } from './person-name';

interface Props {
  /** A close guess of its height, which serves until that is measured. */
  likelyHeight: number | undefined;
}

/** A view that grows to hold everything is scrolled back to its start, and no event says so. */
function useFirstInView(opening: number, outOfView: number) {
  const [first, setFirst] = useState(Math.floor(opening));
  if (first > 0 && outOfView < 1) setFirst(0);
  return [first, setFirst] as const;
}

/** Staff by day. Only the rows and columns in view are mounted. */
export function MonthTable({ likelyHeight }: Props) {
  const { people, dates, today, company } = useOpenGrid().grid;
  const { card } = usePalette();
  const rail = useRail();
  const unseen = useQuery({
    ...unseenQuery(useServices().api),
    refetchInterval: usePolling(20),
  }).data;
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState({ width, height: likelyHeight ?? height });
  const { nameWidth, dayWidth } = fitColumns(view.width, dates.length, useLeastDayWidth());
  const daysWidth = view.width - nameWidth;
  const rowsHeight = view.height - HEAD_HEIGHT - FOOT_HEIGHT;

  const startColumn = openingColumn(dates, today, company.weekStart, daysWidth / dayWidth);
  const [row, setRow] = useFirstInView(0, people.length - rowsHeight / ROW_HEIGHT);
  const [column, setColumn] = useFirstInView(startColumn, dates.length - daysWidth / dayWidth);
  // The first drawing holds only what shows. The rest follows without holding up a press.
  const spare = useDeferredValue<number>(SPARE, 0);
  const [firstRow, endRow] = sliceInView(row, rowsHeight, ROW_HEIGHT, spare);
  const [firstColumn, endColumn] = sliceInView(column, daysWidth, dayWidth, spare);
  const columns = { firstColumn, endColumn, dayWidth };
  const bands = spare > 0 ? { firstColumn: 0, endColumn: dates.length, dayWidth } : columns;
  const inView = people.slice(firstRow, endRow);
  const topOf = (index: number) => (firstRow + index) * ROW_HEIGHT;

  return (
    <View
      onLayout={(event) => event.nativeEvent.layout.width > 0 && setView(event.nativeEvent.layout)}
      style={[styles.room, !rail && styles.edgeToEdge]}
    >
      <View style={[styles.card, { backgroundColor: card }]}>
        <GridFrame
          {...{ nameWidth, dayWidth, startColumn }}
          bodySize={{ width: dates.length * dayWidth, height: people.length * ROW_HEIGHT }}
          head={{ side: <BandLabel band="head" />, days: <DayHeads {...bands} /> }}
          foot={{ side: <BandLabel band="foot" />, days: <DayTotals {...bands} /> }}
          body={{
            side: inView.map((person, index) => (
              <PersonName
                key={person.id}
                person={person}
                top={topOf(index)}
                unseen={unseen?.includes(person.id) ?? false}
              />
            )),
            days: inView.map(({ id }, index) => (
              <PersonDays key={id} staffId={id} top={topOf(index)} {...columns} />
            )),
          }}
          onTopRow={setRow}
          onLeftColumn={setColumn}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  edgeToEdge: { marginHorizontal: -space.lg },
  card: {
    position: 'absolute',
    width: '100%',
    maxHeight: '100%',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
