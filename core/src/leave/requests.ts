import { manages, type Member } from '../accounts/access';
import { datesIn, weekdayOf, type IsoDate, type Period } from '../calendar/dates';
import { toInstant, type Seconds } from '../calendar/instants';
import { Refusal } from '../refusal';
import type { OffType } from '../schedule/type-api';
import { emptyCell, type Cell } from '../schedule/cell';
import type { Person } from '../team/person';
import { checkUnlocked } from '../time/lock';
import type { LeaveDecision, LeaveRequest, NewLeave } from './api';

/** The person whose leave it is, with their cells in its span. */
export interface Absentee extends Member {
  cells: Cell[];
}

/** A shift counts and a day off does not. A day with no cell counts if it is a usual working day. */
export function countedDates(span: Period, { person, company, cells }: Absentee): IsoDate[] {
  const workDays = person.workDays ?? company.workDays;
  return datesIn(span).filter((date) => {
    const cell = cells.find((own) => own.date === date);
    return cell ? cell.offTypeId === null : (workDays?.includes(weekdayOf(date)) ?? true);
  });
}

function counted(span: Period, absentee: Absentee) {
  const dates = countedDates(span, absentee);
  if (dates.length === 0) throw new Refusal('leave_no_days', { field: 'to' });
  return { dates, days: dates.length };
}

/** `touching` are the person's other requests that share a day with this one. */
export function fileRequest(
  input: NewLeave & { id: string },
  absentee: Absentee,
  type: OffType,
  touching: LeaveRequest[],
  now: Seconds,
): LeaveRequest {
  const { person } = absentee;
  if (person.archivedAt !== null) throw new Refusal('staff_archived', { field: 'staffId' });
  if (type.archived) throw new Refusal('type_archived', { field: 'offTypeId' });
  const other = touching.find(({ status }) => status === 'pending' || status === 'approved');
  if (other) {
    const message = `This overlaps ${other.status} leave from ${other.from} to ${other.to}.`;
    throw new Refusal('leave_overlap', { field: 'from', message });
  }
  return {
    ...input,
    staffId: person.id,
    staffName: person.name,
    typeName: type.name,
    ...counted(input, absentee),
    status: 'pending',
    decidedBy: null,
    decidedByName: null,
    decisionNote: null,
    createdAt: toInstant(now),
  };
}

/** Whether this person may approve, reject or revoke the request. */
export const mayDecide = (
  person: Pick<Person, 'id' | 'isOwner' | 'perms'>,
  { staffId }: Pick<LeaveRequest, 'staffId'>,
) => person.isOwner || (manages(person, 'leave') && person.id !== staffId);

const withDecision = (
  request: LeaveRequest,
  { status, decisionNote }: LeaveDecision,
  decider: Person,
): LeaveRequest => ({
  ...request,
  status,
  decidedBy: decider.id,
  decidedByName: decider.name,
  decisionNote: decisionNote || null,
});

/** The request after a decision, and the cells to store with it. */
export function decideRequest(
  request: LeaveRequest,
  decision: LeaveDecision,
  decider: Person,
  absentee: Absentee,
): { request: LeaveRequest; cells: Cell[] } {
  const { status } = decision;
  const ownCancel = status === 'cancelled' && decider.id === request.staffId;
  if (ownCancel && request.status === 'pending')
    return { request: { ...request, status }, cells: [] };

  const revoking =
    status === 'cancelled' && request.status === 'approved' && manages(decider, 'leave');
  if (!mayDecide(decider, request) && (revoking || !ownCancel)) throw new Refusal('no_access');
  if (request.status !== 'pending' && !revoking) {
    const by = request.decidedByName ? ` by ${request.decidedByName}` : '';
    const message = `This request was already ${request.status}${by}.`;
    throw new Refusal('already_decided', { message });
  }
  if (revoking || status !== 'cancelled') checkUnlocked(absentee.company, request.from);

  const decided = withDecision(request, decision, decider);
  if (status !== 'approved') {
    const written = absentee.cells.filter((cell) => cell.leaveRequestId === request.id);
    return {
      request: decided,
      cells: written.map((cell) => ({ ...cell, offTypeId: null, leaveRequestId: null })),
    };
  }
  const approved = { ...decided, ...counted(request, absentee) };
  const cells = approved.dates.map((date) => ({
    ...(absentee.cells.find((cell) => cell.date === date) ??
      emptyCell({ staffId: request.staffId, date })),
    offTypeId: request.offTypeId,
    leaveRequestId: request.id,
  }));
  return { request: approved, cells };
}

const ON_ARCHIVING: LeaveDecision = {
  status: 'cancelled',
  decisionNote: 'The staff record was archived.',
};

/** Those of a person's requests that archiving them changes, since it clears their days after today. */
export const endRequests = (requests: LeaveRequest[], archiver: Person, today: IsoDate) =>
  requests.flatMap((request): LeaveRequest[] => {
    const cancelled = withDecision(request, ON_ARCHIVING, archiver);
    if (request.status === 'pending') return [cancelled];
    const taken = request.dates.filter((date) => date <= today);
    if (request.status !== 'approved' || taken.length === request.days) return [];
    if (taken.length === 0) return [cancelled];

    const notes = [
      request.decisionNote,
      `Cut short from ${request.days} days when the staff record was archived.`,
    ];
    const decisionNote = notes.filter(Boolean).join('\n');
    return [{ ...request, to: today, dates: taken, days: taken.length, decisionNote }];
  });
