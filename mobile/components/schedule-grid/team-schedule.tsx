import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NoShiftsYet } from '@/components/schedule-types/no-shifts-yet';
import { NOBODY_FOUND } from '@/components/team/people-list';
import { Loaded, SearchBox } from '@/components/ui';
import { space } from '@/constants/theme';
import { OpenGridContext, useGridQuery } from '@/hooks/use-open-grid';
import { useResumedGrid } from '@/hooks/use-resumed-grid';
import { useSideways } from '@/hooks/use-sideways';
import { AssignSheet } from './assign-sheet';
import { BrushBar } from './brush-bar';
import { CopyWeekSheet } from './copy-week-sheet';
import { DraftBar } from './draft-bar';
import { MonthTable } from './month-table';
import { MonthTools } from './month-tools';

/** The month grid with its tools. One draft lasts through every month that is opened. */
export function TeamSchedule() {
  const sideways = useSideways();
  const { store, firstMonth } = useResumedGrid();
  const [month, setMonth] = useState(firstMonth);
  const [search, setSearch] = useState('');
  const [copying, setCopying] = useState(false);
  const [height, setHeight] = useState<number>();
  const query = useGridQuery(month, search, store);
  const grid = query.data?.grid;
  // A failed save is reported beside Save, and the read that fails after it adds nothing.
  const drafting = useStore(
    store,
    ({ changes, earlier }) => earlier.length > 0 || Object.keys(changes).length > 0,
  );
  const error = grid && drafting ? null : query.error;
  const noShifts = grid?.types.shifts.length === 0;
  // Approved leave is on the schedule even before there is a shift type.
  const blank = noShifts && !drafting && Object.keys(grid.saved).length === 0;

  return (
    <View style={styles.page}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <MonthTools
          month={month}
          onChange={setMonth}
          blank={blank}
          onCopyWeek={grid && (() => setCopying(true))}
        >
          {sideways && query.data && !blank && (
            <OpenGridContext value={query.data}>
              <View style={styles.brushes}>
                <BrushBar />
              </View>
            </OpenGridContext>
          )}
          {query.largeTeam && (
            <SearchBox
              label="Search by name"
              value={search}
              onChange={setSearch}
              style={styles.search}
            />
          )}
        </MonthTools>
        <View
          style={styles.middle}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || undefined)}
        >
          <Loaded query={{ ...query, error }}>
            {(open) =>
              blank ? (
                <NoShiftsYet />
              ) : (
                <OpenGridContext value={open}>
                  {noShifts && <NoShiftsYet brief />}
                  {!sideways && <BrushBar />}
                  {open.grid.people.length > 0 ? (
                    <MonthTable key={month.from + search} likelyHeight={height} />
                  ) : (
                    NOBODY_FOUND
                  )}
                  <AssignSheet />
                  {copying && <CopyWeekSheet onClose={() => setCopying(false)} />}
                </OpenGridContext>
              )
            }
          </Loaded>
        </View>
      </ScrollView>
      {!blank && <DraftBar store={store} month={month} grid={grid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, marginTop: -space.xs, paddingBottom: space.sm },
  scroller: { flex: 1, marginHorizontal: -space.lg },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  // In a very low window the tools scroll away, rather than squeeze the grid.
  middle: { flexGrow: 1, minHeight: 230, gap: space.sm },
  brushes: {
    flex: 1,
    minWidth: 160,
    justifyContent: 'center',
    marginRight: -space.lg,
    paddingRight: space.lg,
    overflow: 'hidden',
  },
  search: { flexGrow: 1, flexBasis: 240 },
});
