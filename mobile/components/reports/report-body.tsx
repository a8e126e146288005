import { BlankState, Loaded } from '@/components/ui';
import type { useReport } from '@/hooks/use-report';
import type { TimeSelection } from '@/lib/time/period-choice';
import { ExportButton } from './export-button';
import { ReportSummary } from './report-summary';

/** A report's totals, chart and export, or why there are none. */
export function ReportBody({
  query,
  selection,
}: {
  query: ReturnType<typeof useReport>;
  selection: TimeSelection;
}) {
  return (
    <Loaded query={query}>
      {(report) =>
        report.people.length === 0 ? (
          <BlankState
            icon="bar-chart"
            title="No hours in this period"
            line="Choose another period to see hours and pay."
          />
        ) : (
          <>
            <ReportSummary report={report} />
            <ExportButton selection={selection} />
          </>
        )
      }
    </Loaded>
  );
}
