import type { Member } from '../accounts/access';
import { addDays, type IsoDate, type Period } from '../calendar/dates';
import { toSeconds, type Seconds } from '../calendar/instants';
import { isLeave } from '../leave/days-away';
import { found } from '../refusal';
import { cellId, type Cell } from '../schedule/cell';
import { shiftPlanner } from '../schedule/planned';
import type { ScheduleTypes } from '../schedule/types';

export const feedPeriod = (today: IsoDate): Period => ({
  from: addDays(today, -92),
  to: addDays(today, 366),
});

/** A feed ends with the access of the account that made it. */
export const feedIsOpen = ({ person }: Member, userId: string) =>
  person.archivedAt === null && person.account?.id === userId;

interface FeedEvent {
  id: string;
  title: string;
  /** Then its start and end are midnights in UTC. */
  allDay: boolean;
  start: Seconds;
  end: Seconds;
}

export function feedEvents({ company }: Member, cells: Cell[], types: ScheduleTypes): FeedEvent[] {
  const { schedule, leave } = company.modules;
  const plan = shiftPlanner(types.shift, company);
  return cells.flatMap((cell): FeedEvent[] => {
    const id = cellId(cell);
    if (!cell.offTypeId) {
      return plan(schedule ? [cell] : []).map(({ name, start, end }) => ({
        id,
        title: name,
        allDay: false,
        start,
        end,
      }));
    }
    const type = found(types.off.get(cell.offTypeId));
    if (!(schedule || leave) || !isLeave({ requestId: cell.leaveRequestId }, type)) return [];
    return [
      {
        id,
        title: type.name,
        allDay: true,
        start: toSeconds(cell.date),
        end: toSeconds(addDays(cell.date, 1)),
      },
    ];
  });
}
