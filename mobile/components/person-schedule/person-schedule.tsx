import { covers, monthAround, type Staff } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { AlertOffer } from '@/components/notifications/alert-offer';
import { Loaded, MonthStepper } from '@/components/ui';
import { space } from '@/constants/theme';
import { useChosenDay, usePersonPlan } from '@/hooks/use-person-plan';
import { useMember } from '@/hooks/use-standing';
import { useWideWindow } from '@/hooks/use-wide-window';
import { DayCalendar } from './day-calendar';
import { NextShift } from './next-shift';
import { PdfCard } from './pdf-card';
import { DaySums, MonthSums } from './plan-sums';
import { RecentChanges } from './recent-changes';

/** One person's month, with the sums of a day and of the whole. A wide window has those at the side. */
export function PersonSchedule({ person }: { person: Staff }) {
  const own = useMember().staff.id === person.id;
  const wide = useWideWindow();
  const day = useChosenDay();
  const month = monthAround(day.chosen);
  const query = usePersonPlan(person, day.chosen);
  const plan = query.data;
  const pdf = <PdfCard person={person} plan={plan} month={month} />;

  return (
    <View style={[styles.stack, wide && styles.sideBySide]}>
      <View style={[styles.stack, wide && styles.main]}>
        {!own && pdf}
        <NextShift person={person} />
        {own && <RecentChanges person={person} />}
        {own && <AlertOffer once />}
        <View style={styles.month}>
          <MonthStepper
            month={month}
            onChange={(next) => day.choose(covers(next, day.today) ? day.today : next.from)}
          />
          <Loaded query={query}>{(loaded) => <DayCalendar plan={loaded} {...day} />}</Loaded>
        </View>
      </View>
      <View style={[styles.stack, wide && styles.side]}>
        {plan && <DaySums plan={plan} date={day.chosen} />}
        {plan && <MonthSums plan={plan} month={month} />}
        {own && pdf}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  month: { gap: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  main: { flex: 3 },
  side: { flex: 2 },
});
