import { router } from 'expo-router';
import { ClockCard } from '@/components/clock/clock-card';
import { ReportSummary } from '@/components/reports/report-summary';
import { Row, RowGroup } from '@/components/ui';
import { useReport } from '@/hooks/use-report';
import { useMember } from '@/hooks/use-standing';
import { useTimeFilter } from '@/hooks/use-time-filter';
import { EntryList } from './entry-list';
import { PeriodStepper } from './period-filter';

/** The user's clock, week and entries. */
export function OwnTime() {
  const filter = useTimeFilter('week', useMember().staff.id);
  const { data: report } = useReport(filter.selection);
  return (
    <EntryList own selection={filter.selection}>
      <ClockCard />
      <PeriodStepper filter={filter} />
      {report && report.people.length > 0 && <ReportSummary report={report} />}
      <RowGroup>
        <Row
          icon="bar-chart"
          label="My report"
          value="By month"
          onPress={() => router.push('/my-report')}
        />
      </RowGroup>
    </EntryList>
  );
}
