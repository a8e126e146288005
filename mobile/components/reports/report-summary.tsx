import type { Report, ReportDay } from '@tallyshift/core';
import { Totals } from '@/components/ui';
import { reportColumns } from '@/lib/reports/report-columns';
import { HoursChart } from './hours-chart';

export function ReportTotals({ report }: { report: Report }) {
  const totals = reportColumns(report).flatMap(({ label, show }) => {
    const value = show(report.totals);
    return value === undefined ? [] : [{ label, value }];
  });
  return <Totals items={totals} />;
}

export function ReportSummary({ report }: { report: Report & { days: ReportDay[] } }) {
  return (
    <>
      <ReportTotals report={report} />
      <HoursChart period={report} days={report.days} />
    </>
  );
}
