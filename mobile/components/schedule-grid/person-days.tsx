import { restWarnings } from '@tallyshift/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { typeShown } from '@/lib/schedule/draft';
import type { Columns } from '@/lib/schedule/grid-layout';
import { typeOf } from '@/lib/schedule/grid-month';
import { shiftsInRow, warningsOn } from '@/lib/schedule/grid-row';
import { DaySlot } from './day-slot';

interface Props extends Columns {
  staffId: string;
  top: number;
}

/** One person's cells. It follows only that person's part of the draft. */
export const PersonDays = memo(function PersonDays(props: Props) {
  const { staffId, top, firstColumn, endColumn, dayWidth } = props;
  const { grid, store } = useOpenGrid();
  const changes = useStore(store, (state) => state.changes[staffId]);
  const cursorDate = useStore(store, ({ cursor }) => cursor?.staffId === staffId && cursor.date);
  const warnings = restWarnings(shiftsInRow(grid, staffId, changes));
  return (
    <View style={[styles.row, { top, left: firstColumn * dayWidth }]}>
      {grid.dates.slice(firstColumn, endColumn).map((date) => (
        <DaySlot
          key={date}
          staffId={staffId}
          date={date}
          width={dayWidth}
          type={typeOf(grid, typeShown(grid.saved[staffId]?.[date], changes?.[date]))}
          unsaved={changes?.[date] !== undefined}
          warning={warningsOn(warnings, grid.month, date).join('. ')}
          atCursor={date === cursorDate}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { position: 'absolute', flexDirection: 'row' } });
