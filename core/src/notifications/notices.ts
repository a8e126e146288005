import { manages } from '../accounts/access';
import type { IsoDate } from '../calendar/dates';
import { groupByPerson } from '../collections';
import type { CorrectionRequest } from '../correction-requests/api';
import type { LeaveRequest } from '../leave/api';
import { found } from '../refusal';
import type { ShiftType } from '../schedule/api';
import { cellId, typeIdOf, type Cell } from '../schedule/cell';
import type { ScheduleTypes } from '../schedule/types';
import { statusOf, type Person } from '../team/person';
import type { Notification } from './api';

/** A notification before it is stored. */
export type Notice = Pick<Notification, 'staffId' | 'kind' | 'refId' | 'title' | 'text'>;

/** A channel beside the stored rows. The rows are stored whether it works or not. */
export interface Notifier {
  register(staffId: string): Promise<void>;
  send(staffId: string, kind: Notice['kind'], refId: string): Promise<void>;
}

const DAYS_NAMED = 3;

/** `Tue 3 Mar` */
const dayName = (date: IsoDate) => new Date(date).toUTCString().slice(0, 11).replace(/, 0?/, ' ');

const dayCount = (count: number, more = '') => `${count} ${more}${count === 1 ? 'day' : 'days'}`;

/** One for each person with the app, however many of these cells are theirs. */
function noticesFor(
  cells: Cell[],
  people: Map<string, Person>,
  describe: (own: Cell[]) => string,
): Notice[] {
  return [...groupByPerson(cells)]
    .filter(([staffId]) => statusOf(found(people.get(staffId))) === 'linked')
    .map(([staffId, own]) => {
      own.sort((a, b) => (a.date < b.date ? -1 : 1));
      return {
        staffId,
        kind: 'schedule',
        refId: cellId(found(own[0])),
        title: 'Your schedule changed',
        text: describe(own),
      };
    });
}

export const saveNotices = (changed: Cell[], people: Map<string, Person>, types: ScheduleTypes) =>
  noticesFor(changed, people, (own) => {
    const named = own.slice(0, DAYS_NAMED).map((cell) => {
      const type = types[cell.offTypeId ? 'off' : 'shift'].get(typeIdOf(cell) ?? '');
      return `${dayName(cell.date)}: ${type?.name ?? 'nothing planned'}`;
    });
    const rest = own.length - named.length;
    return named.join(', ') + (rest > 0 ? `, and ${dayCount(rest, 'more ')}` : '');
  });

export const newTimesNotices = (upcoming: Cell[], people: Map<string, Person>, type: ShiftType) => {
  const pause = type.unpaidBreakMin > 0 ? `a break of ${type.unpaidBreakMin} min` : 'no break';
  return noticesFor(
    upcoming,
    people,
    () => `${type.name} is now ${type.start}–${type.end}, with ${pause}`,
  );
};

// Without its type, since an alert shows on a lock screen and outlives the reader's permission.
const describeLeave = ({ from, to, days }: LeaveRequest) =>
  `${dayName(from)}${from === to ? '' : ` – ${dayName(to)}`} (${dayCount(days)})`;

export const requestNotices = (request: LeaveRequest, people: Person[]): Notice[] =>
  people
    .filter((person) => person.archivedAt === null && manages(person, 'leave'))
    .map(({ id }) => ({
      staffId: id,
      kind: 'leaveNew',
      refId: request.id,
      title: `${request.staffName} requests leave`,
      text: describeLeave(request),
    }));

/** Someone who withdraws their own request needs no telling. */
export const decisionNotices = (request: LeaveRequest): Notice[] =>
  request.decidedBy === null
    ? []
    : [
        {
          staffId: request.staffId,
          kind: 'leaveDecision',
          refId: request.id,
          title: `Your leave was ${request.status}`,
          text: describeLeave(request),
        },
      ];

export const correctionNotices = ({
  id,
  staffId,
  status,
  workDate,
}: CorrectionRequest): Notice[] =>
  status === 'withdrawn'
    ? []
    : [
        {
          staffId,
          kind: 'correctionDecision',
          refId: id,
          title: `Your correction was ${status}`,
          text: `Your time on ${dayName(workDate)}`,
        },
      ];
