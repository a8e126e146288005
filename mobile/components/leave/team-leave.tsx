import type { LeaveStatus } from '@tallyshift/core';
import { useState } from 'react';
import { FilterChips } from '@/components/ui';
import { useLeaveCounts } from '@/hooks/use-leave';
import { LEAVE_STATUSES } from '@/lib/leave/leave-words';
import { LeaveList } from './leave-list';

const BLANK_LINES: Record<LeaveStatus, string> = {
  pending: 'Nothing waits for a decision. Press New to file leave or sick days for someone.',
  approved: 'Leave that is approved shows here.',
  rejected: 'Requests that are turned down show here.',
  cancelled: 'Requests that are withdrawn or revoked show here.',
};

/** Everyone's requests, one status at a time. */
export function TeamLeave() {
  const [status, setStatus] = useState<LeaveStatus>('pending');
  const counts = useLeaveCounts();
  const choices = (['pending', 'approved', 'rejected', 'cancelled'] as const)
    .filter((value) => value !== 'cancelled' || counts?.cancelled)
    .map((value) => ({ value, label: LEAVE_STATUSES[value].label, count: counts?.[value] }));
  return (
    <LeaveList filter={{ status }} blankLine={BLANK_LINES[status]}>
      <FilterChips label="Status" choices={choices} value={status} onChange={setStatus} />
    </LeaveList>
  );
}
