import { manages } from '@tallyshift/core';
import { Notice } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showCount } from '@/lib/display';
import type { LeaveOutlook } from '@/lib/leave-api';
import { describeOthersAway, describeShifts } from '@/lib/leave/leave-words';
import { Fact } from './fact';

const NAMED_IN_BRIEF = 4;

export function AllowanceFacts({ allowances }: Pick<LeaveOutlook, 'allowances'>) {
  return allowances.map(({ year, left, alsoPending }) => {
    const more = alsoPending > 0 ? `, with ${alsoPending} more pending` : '';
    return left < 0 ? (
      <Notice
        key={year}
        tone="warning"
        title={`${showCount(-left, 'day')} over the allowance for ${year}${more}`}
      />
    ) : (
      <Fact key={year} icon="data-usage" quiet={alsoPending <= left}>
        {`${showCount(left, 'day')} left in ${year} after this${more}`}
      </Fact>
    );
  });
}

/** What to weigh before leave is asked for or approved. Until that is known, its lines hold their place. */
export function OutlookFacts({ outlook, brief }: { outlook?: LeaveOutlook; brief?: boolean }) {
  const { staff, company } = useMember();
  return (
    <>
      {company.modules.schedule && (
        <Fact icon="swap-horiz" quiet={!outlook?.shifts.length}>
          {outlook ? describeShifts(outlook.shifts) : '…'}
        </Fact>
      )}
      {manages(staff, 'leave') && (
        <Fact icon="people" quiet={!outlook?.away.length}>
          {outlook ? describeOthersAway(outlook.away, brief ? NAMED_IN_BRIEF : Infinity) : '…'}
        </Fact>
      )}
      {outlook && <AllowanceFacts allowances={outlook.allowances} />}
    </>
  );
}
