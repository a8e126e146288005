import { router } from 'expo-router';
import { ClockCard } from '@/components/clock/clock-card';
import { ReportSummary } from '@/components/reports/report-summary';
import { Row, RowGroup } from '@/components/ui';
import { useOwnCorrections } from '@/hooks/use-corrections';
import { useReport } from '@/hooks/use-report';
import { useMember } from '@/hooks/use-standing';
import { useTimeFilter } from '@/hooks/use-time-filter';
import { mayOpen } from '@/lib/route-access';
import { EntryList } from './entry-list';
import { PeriodStepper } from './period-filter';
import { UnpaidShifts } from './unpaid-shifts';

/** The user's clock, week and entries. */
export function OwnTime() {
  const member = useMember();
  const filter = useTimeFilter('week', member.staff.id);
  const { data: report } = useReport(filter.selection);
  const missing = report?.totals.missingClockOuts ?? 0;
  const requests = useOwnCorrections().data?.pages[0]?.items ?? [];
  const pending = requests.filter(({ status }) => status === 'pending').length;
  return (
    <EntryList own selection={filter.selection}>
      <ClockCard />
      <PeriodStepper filter={filter} />
      {missing > 0 && <UnpaidShifts selection={filter.selection} count={missing} />}
      {report && report.people.length > 0 && <ReportSummary report={report} />}
      <RowGroup>
        <Row
          icon="bar-chart"
          label="My report"
          value="By month"
          onPress={() => router.push('/my-report')}
        />
        {requests.length > 0 && (
          <Row
            icon="edit-note"
            label="My corrections"
            value={pending > 0 ? `${pending} pending` : undefined}
            onPress={() => router.push('/my-corrections')}
          />
        )}
        {!mayOpen(member, 'entry-editor') && (
          <Row
            icon="post-add"
            label="A shift is missing"
            onPress={() =>
              router.push({ pathname: '/ask-correction', params: { date: filter.dateOnShow } })
            }
          />
        )}
      </RowGroup>
    </EntryList>
  );
}
