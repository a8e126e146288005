import { isLocked, type Period } from '@tallyshift/core';
import { ReportTotals } from '@/components/reports/report-summary';
import { Loaded, Notice } from '@/components/ui';
import { useLooseEnds } from '@/hooks/use-closing';
import { useReport } from '@/hooks/use-report';
import { useMember } from '@/hooks/use-standing';
import { LockStep } from './lock-step';
import { LooseEndRows } from './loose-end-rows';

/** For a period that is over: its totals, what is unresolved, and the lock. */
export function ClosingSteps({ period }: { period: Period }) {
  const closed = isLocked(useMember().company, period.to);
  const looseEnds = useLooseEnds(period.to);
  return (
    <>
      <Loaded query={useReport(period)} placeholders={1}>
        {(report) => <ReportTotals report={report} />}
      </Loaded>
      {closed && (
        <Notice
          tone="success"
          icon="lock"
          title="This period is closed"
          detail="Its hours and pay can no longer change."
        />
      )}
      <Loaded query={looseEnds} placeholders={2}>
        {(ends) => (
          <>
            {(!closed || ends.count > 0) && <LooseEndRows ends={ends} to={period.to} />}
            <LockStep period={period} ends={ends} />
          </>
        )}
      </Loaded>
    </>
  );
}
