import { countDays, manages, mayDecide, type IsoDate, type LeaveRequest } from '@tallyshift/core';
import { useMember } from '@/hooks/use-standing';
import { showDateAt, showPeriod } from '@/lib/display';
import { describeDecision, showDays } from '@/lib/leave/leave-words';
import { Fact } from './fact';

interface Props {
  request: LeaveRequest;
  /** The days that count. */
  dates: IsoDate[];
  brief?: boolean;
}

/** What was asked, and what was answered. */
export function RequestFacts({ request, dates, brief }: Props) {
  const { staff, company } = useMember();
  const lines = brief ? 3 : undefined;
  return (
    <>
      <Fact icon="event">{showPeriod(request)}</Fact>
      {brief && dates.length < countDays(request) && (
        <Fact icon="event-available" quiet>
          Counts {showDays(dates) || 'no days'}
        </Fact>
      )}
      {request.note !== '' && (
        <Fact icon="notes" lines={lines}>
          {request.note}
        </Fact>
      )}
      {!brief && (
        <Fact icon="send" quiet>
          Requested {showDateAt(request.createdAt, company.timeZone)}
        </Fact>
      )}
      {request.decidedBy !== null && (
        <Fact icon="how-to-reg" quiet={!request.decisionNote} lines={lines}>
          {describeDecision(request)}
        </Fact>
      )}
      {request.status === 'pending' && manages(staff, 'leave') && !mayDecide(staff, request) && (
        <Fact icon="how-to-reg" quiet>
          Another approver decides your own leave
        </Fact>
      )}
    </>
  );
}
