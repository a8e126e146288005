import { mayDecide, type LeaveRequest, type Staff } from '@tallyshift/core';

/** What can be done with a request: the status it leads to, its button, and its question. */
export const LEAVE_STEPS = {
  approve: {
    status: 'approved',
    label: 'Approve',
    question: 'Approve this leave?',
    effect: 'The days become leave, in place of any shifts.',
    confirm: 'Approve leave',
    done: 'Leave approved',
  },
  reject: {
    status: 'rejected',
    label: 'Reject',
    question: 'Reject this request?',
    effect: 'The days stay as they are.',
    confirm: 'Reject request',
    done: 'Request rejected',
  },
  revoke: {
    status: 'cancelled',
    label: 'Revoke',
    question: 'Revoke this leave?',
    effect: 'The days no longer count or pay as leave, and any shifts they replaced come back.',
    confirm: 'Revoke leave',
    done: 'Leave revoked',
  },
  withdraw: {
    status: 'cancelled',
    label: 'Cancel request',
    question: 'Cancel this request?',
    effect: 'You can ask for these days again later.',
    confirm: 'Yes, cancel it',
    done: 'Request cancelled',
  },
} as const;

type LeaveStep = keyof typeof LEAVE_STEPS;

/** A step that waits to be confirmed. */
export interface LeaveIntent {
  step: LeaveStep;
  request: LeaveRequest;
}

export function stepsOpenTo(viewer: Staff, request: LeaveRequest): LeaveStep[] {
  const decides = mayDecide(viewer, request);
  if (request.status === 'approved') return decides ? ['revoke'] : [];
  if (request.status !== 'pending') return [];
  const refusal = request.staffId === viewer.id ? 'withdraw' : 'reject';
  return decides ? [refusal, 'approve'] : [refusal];
}
