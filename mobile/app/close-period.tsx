import { addDays } from '@tallyshift/core';
import { ClosingSteps } from '@/components/closing/closing-steps';
import { LockRows } from '@/components/closing/lock-rows';
import { PeriodFilter } from '@/components/time/period-filter';
import { BlankState, Screen } from '@/components/ui';
import { usePeriodToClose } from '@/hooks/use-closing';
import { useToday } from '@/hooks/use-now';
import { useMember } from '@/hooks/use-standing';
import { showDate } from '@/lib/display';

export default function ClosePeriodPage() {
  const { lockedThrough } = useMember().company;
  const today = useToday();
  const filter = usePeriodToClose();
  const period = filter.selection;
  return (
    <Screen title="Close the period" subtitle="Check it, lock it, send it to payroll." back="/more">
      <PeriodFilter filter={filter} />
      {period.to < today ? (
        <ClosingSteps period={period} />
      ) : (
        <BlankState
          icon="hourglass-top"
          title="This period is not over"
          line={`You can close it from ${showDate(addDays(period.to, 1))}.`}
        />
      )}
      {lockedThrough !== null && <LockRows lockedThrough={lockedThrough} period={period} />}
    </Screen>
  );
}
