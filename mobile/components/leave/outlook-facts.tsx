import { manages } from '@tallyshift/core';
import { Notice } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showCount } from '@/lib/display';
import type { LeaveOutlook } from '@/lib/leave-api';
import { describeOthersAway, describeShifts } from '@/lib/leave/leave-words';
import { Fact } from './fact';

const NAMED_IN_BRIEF = 4;

export function AllowanceFacts({ allowances }: Pick<LeaveOutlook, 'allowances'>) {
  return allowances.map(({ year, left }) =>
    left < 0 ? (
      <Notice
        key={year}
        tone="warning"
        title={`${showCount(-left, 'day')} over the allowance for ${year}`}
      />
    ) : (
      <Fact key={year} icon="data-usage" quiet>
        {`${showCount(left, 'day')} left in ${year} after this`}
      </Fact>
    ),
  );
}

/** What to weigh before leave is asked for or approved. */
export function OutlookFacts({ outlook, brief }: { outlook: LeaveOutlook; brief?: boolean }) {
  const { staff, company } = useMember();
  const { shifts, away, allowances } = outlook;
  return (
    <>
      {company.modules.schedule && (
        <Fact icon="swap-horiz" quiet={shifts.length === 0}>
          {describeShifts(shifts)}
        </Fact>
      )}
      {manages(staff, 'leave') && (
        <Fact icon="people" quiet={away.length === 0}>
          {describeOthersAway(away, brief ? NAMED_IN_BRIEF : Infinity)}
        </Fact>
      )}
      <AllowanceFacts allowances={allowances} />
    </>
  );
}
