import { monthAround, yearOf } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOBODY_FOUND } from '@/components/team/people-list';
import { CardList, Loaded, MonthStepper, SearchBox } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLeaveCalendar } from '@/hooks/use-leave-calendar';
import { useToday } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useWideWindow } from '@/hooks/use-wide-window';
import { hasLeave, type AwayRow } from '@/lib/leave/away-rows';
import { searchFor } from '@/lib/search';
import { AwayCard, AwayColumns } from './away-card';
import { DayRuler } from './month-strip';
import { YearTallies } from './year-tallies';

const SEARCH_FROM = 16;
const RULER = 'ruler';

/** Who is away when: a row per person, under day numbers that stay in view. */
export function LeaveCalendar() {
  const today = useToday();
  const [month, setMonth] = useState(monthAround(today));
  const query = useLeaveCalendar(month);
  const { page } = usePalette();
  const [search, setSearch] = useState('');
  const scale = { month, today, wide: useWideWindow() };
  const rows = query.data?.rows ?? [];
  const matches = searchFor(search);
  const found = rows.filter(({ person }) => matches(person.name));
  return (
    <>
      <MonthStepper
        month={month}
        onChange={setMonth}
        detail={query.data && `${rows.filter(hasLeave).length} of ${rows.length} with leave`}
      />
      <Loaded query={query}>
        {({ tallies }) => (
          <CardList<AwayRow | typeof RULER>
            data={[RULER, ...found]}
            pinFirst
            keyExtractor={(row) => (row === RULER ? row : row.person.id)}
            getItemType={(row) => typeof row}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <View style={styles.header}>
                <YearTallies year={yearOf(month.from)} tallies={tallies} />
                {(rows.length >= SEARCH_FROM || search !== '') && (
                  <SearchBox label="Search by name" value={search} onChange={setSearch} />
                )}
              </View>
            }
            ListFooterComponent={found.length === 0 ? NOBODY_FOUND : null}
            renderItem={({ item, target }) =>
              item === RULER ? (
                <View
                  style={[
                    styles.ruler,
                    target === 'StickyHeader' && styles.pinned,
                    { backgroundColor: page },
                  ]}
                >
                  <AwayColumns wide={scale.wide}>
                    <DayRuler {...scale} />
                  </AwayColumns>
                </View>
              ) : (
                <AwayCard row={item} scale={scale} />
              )
            }
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  ruler: { paddingHorizontal: space.lg },
  // The pinned copy is drawn outside the list's gutter.
  pinned: { marginHorizontal: space.lg },
});
