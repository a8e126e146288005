import { ReportBody } from '@/components/reports/report-body';
import { PeriodFilter } from '@/components/time/period-filter';
import { UnpaidShifts } from '@/components/time/unpaid-shifts';
import { Screen } from '@/components/ui';
import { useReportWithPlan } from '@/hooks/use-report';
import { useMember } from '@/hooks/use-standing';
import { useTimeFilter } from '@/hooks/use-time-filter';

export default function MyReportPage() {
  const filter = useTimeFilter('month', useMember().staff.id);
  const query = useReportWithPlan(filter.selection);
  const missing = query.data?.totals.missingClockOuts ?? 0;
  return (
    <Screen title="My report" back="/">
      <PeriodFilter filter={filter} />
      {missing > 0 && <UnpaidShifts selection={filter.selection} count={missing} />}
      <ReportBody query={query} selection={filter.selection} />
    </Screen>
  );
}
