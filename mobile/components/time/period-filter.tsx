import { countDays } from '@tallyshift/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips, Sheet, Stepper } from '@/components/ui';
import { space } from '@/constants/theme';
import type { TimeFilter } from '@/hooks/use-time-filter';
import { useWideWindow } from '@/hooks/use-wide-window';
import { showCount, showDate, showPeriod } from '@/lib/display';
import { DatesForm } from './dates-form';

const UNITS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
] as const;

export function PeriodStepper({ filter: { period, isCurrent, stepper } }: { filter: TimeFilter }) {
  const words =
    period.unit === 'custom'
      ? { unit: 'period', detail: showCount(countDays(period), 'day') }
      : { unit: period.unit, detail: isCurrent ? `This ${period.unit}` : undefined };
  return (
    <Stepper
      {...words}
      title={period.unit === 'month' ? showDate(period.from, 'month') : showPeriod(period)}
      onBack={stepper(-1)}
      onForward={stepper(1)}
    />
  );
}

/** Week, Month and Custom over a stepper. Its child is the person's chip. */
export function PeriodFilter({ filter, children }: { filter: TimeFilter; children?: ReactNode }) {
  const [choosing, setChoosing] = useState(false);
  const wide = useWideWindow();
  // At the end of the row a name would be out of sight, though it limits all that follows.
  const ownLine = !wide && filter.selection.staffId !== undefined;
  return (
    <View style={[styles.filter, wide && styles.sideBySide]}>
      <View style={wide && styles.chips}>
        <FilterChips
          label="Period"
          choices={UNITS}
          value={filter.period.unit}
          onChange={(unit) => (unit === 'custom' ? setChoosing(true) : filter.setUnit(unit))}
        >
          {!ownLine && children}
        </FilterChips>
      </View>
      {ownLine && children}
      <View style={wide && styles.stepper}>
        <PeriodStepper filter={filter} />
      </View>
      {choosing && (
        <Sheet open title="Custom period" onClose={() => setChoosing(false)}>
          <DatesForm
            first={filter.period}
            onChoose={(dates) => {
              filter.setPeriod({ ...dates, unit: 'custom' });
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.xxl },
  chips: { flex: 3 },
  stepper: { flex: 2 },
});
