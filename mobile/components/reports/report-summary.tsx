import type { Report, ReportDay } from '@tallyshift/core';
import { Totals } from '@/components/ui';
import { reportColumns } from '@/lib/reports/report-columns';
import { HoursChart } from './hours-chart';

export function ReportSummary({ report }: { report: Report & { days: ReportDay[] } }) {
  const totals = reportColumns(report).flatMap(({ label, show }) => {
    const value = show(report.totals);
    return value === undefined ? [] : [{ label, value }];
  });
  return (
    <>
      <Totals items={totals} />
      <HoursChart period={report} days={report.days} />
    </>
  );
}
