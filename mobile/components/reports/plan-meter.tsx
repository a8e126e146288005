import type { WorkedAndPlanned } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { showHours } from '@/lib/display';
import { hoursAhead, showOverPlan } from '@/lib/reports/report-columns';

export function PlanMeter({ totals }: { totals: WorkedAndPlanned }) {
  const { workedHours, plannedHours, overPlanHours } = totals;
  const { brand, raised } = usePalette();
  if (plannedHours === 0) return null;
  const ahead = hoursAhead(totals);
  const share = Math.min(1, workedHours / plannedHours);
  return (
    <Card aria-label="Planned against worked" style={styles.card}>
      <View style={styles.figures}>
        <Text variant="label" tabular>
          {`${showHours(workedHours)} of ${showHours(plannedHours)} planned`}
        </Text>
        <Text variant="label" color={ahead === 0 && overPlanHours > 0 ? 'accent' : 'muted'} tabular>
          {ahead > 0 ? `${showHours(ahead)} to go` : showOverPlan(overPlanHours)}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: raised }]}>
        <View style={[styles.bar, { backgroundColor: brand, width: `${share * 100}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  bar: { height: 8, borderRadius: radius.round },
});
