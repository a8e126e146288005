import { useState, type ReactNode } from 'react';
import { BlankState, PagedList } from '@/components/ui';
import { useLeaveList } from '@/hooks/use-leave';
import { useMarkSeen } from '@/hooks/use-mark-seen';
import { useScheduleTypes } from '@/hooks/use-schedule';
import { useMember } from '@/hooks/use-standing';
import type { LeaveFilter } from '@/lib/leave-api';
import type { LeaveIntent } from '@/lib/leave/leave-steps';
import { LeaveCard } from './leave-card';
import { StepSheet } from './step-sheet';

interface Props {
  filter: LeaveFilter;
  /** Goes under "No requests". */
  blankLine: string;
  children?: ReactNode;
}

function DecisionsSeen({ query }: { query: ReturnType<typeof useLeaveList> }) {
  useMarkSeen('leaveDecision', query);
  return null;
}

/** Requests, newest first, under its children. */
export function LeaveList({ filter, blankLine, children }: Props) {
  const query = useLeaveList(filter);
  const types = useScheduleTypes().data?.byId;
  const [intent, setIntent] = useState<LeaveIntent>();
  const own = useMember().staff.id === filter.staffId;
  return (
    <>
      {own && <DecisionsSeen query={query} />}
      <PagedList
        query={query}
        toRows={(requests) => requests}
        keyExtractor={({ id }) => id}
        header={children}
        blank={<BlankState icon="beach-access" title="No requests" line={blankLine} />}
        renderItem={({ item }) => (
          <LeaveCard
            brief
            request={item}
            type={filter.staffId ? types?.get(item.offTypeId) : undefined}
            onStep={setIntent}
          />
        )}
      />
      {intent && <StepSheet intent={intent} onClose={() => setIntent(undefined)} />}
    </>
  );
}
