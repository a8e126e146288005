import { manages } from '../accounts/access';
import { groupByPerson } from '../collections';
import type { CorrectionRequest } from '../correction-requests/api';
import type { LeaveRequest } from '../leave/api';
import { found } from '../refusal';
import type { ShiftType } from '../schedule/type-api';
import { cellId, typeIdOf, type Cell } from '../schedule/cell';
import type { ScheduleTypes } from '../schedule/types';
import { statusOf, type Person } from '../team/person';
import type { Notification } from './api';
import { datePart, inEnglish, timePart, wordsPart, type TextPart } from './text-parts';

/** A notification before it is stored. */
export type Notice = Pick<Notification, 'staffId' | 'kind' | 'refId' | 'title' | 'text' | 'parts'>;

/** A channel beside the stored rows. The rows are stored whether it works or not. */
export interface Notifier {
  register(staffId: string): Promise<void>;
  send(staffId: string, kind: Notice['kind'], refId: string): Promise<void>;
}

const DAYS_NAMED = 3;

const saying = (parts: TextPart[]) => ({ parts, text: inEnglish(parts) });

const dayCount = (count: number, more = '') => `${count} ${more}${count === 1 ? 'day' : 'days'}`;

/** One for each person with the app, however many of these cells are theirs. */
function noticesFor(
  cells: Cell[],
  people: Map<string, Person>,
  describe: (own: Cell[]) => TextPart[],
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
        ...saying(describe(own)),
      };
    });
}

export const saveNotices = (changed: Cell[], people: Map<string, Person>, types: ScheduleTypes) =>
  noticesFor(changed, people, (own) => {
    const named = own.slice(0, DAYS_NAMED).flatMap((cell, index) => {
      const type = types[cell.offTypeId ? 'off' : 'shift'].get(typeIdOf(cell) ?? '');
      const end = index < own.length - 1 ? '\n' : '';
      return [datePart(cell.date), wordsPart(`: ${type?.name ?? 'nothing planned'}${end}`)];
    });
    const rest = own.length - DAYS_NAMED;
    return rest > 0 ? [...named, wordsPart(`and ${dayCount(rest, 'more ')}`)] : named;
  });

export const newTimesNotices = (upcoming: Cell[], people: Map<string, Person>, type: ShiftType) => {
  const pause = type.unpaidBreakMin > 0 ? `a break of ${type.unpaidBreakMin} min` : 'no break';
  return noticesFor(upcoming, people, () => [
    wordsPart(`${type.name} is now `),
    timePart(type.start),
    wordsPart('–'),
    timePart(type.end),
    wordsPart(`, with ${pause}`),
  ]);
};

// Without its type, since an alert shows on a lock screen and outlives the reader's permission.
const describeLeave = ({ from, to, days }: LeaveRequest) => [
  datePart(from),
  ...(from === to ? [] : [wordsPart(' – '), datePart(to)]),
  wordsPart(` (${dayCount(days)})`),
];

export const requestNotices = (request: LeaveRequest, people: Person[]): Notice[] =>
  people
    .filter((person) => person.archivedAt === null && manages(person, 'leave'))
    .map(({ id }) => ({
      staffId: id,
      kind: 'leaveNew',
      refId: request.id,
      // A name in Arabic or Hebrew would turn the whole line around if it came first.
      title: `Leave request from ${request.staffName}`,
      ...saying(describeLeave(request)),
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
          ...saying(describeLeave(request)),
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
          ...saying([wordsPart('Your time on '), datePart(workDate)]),
        },
      ];
