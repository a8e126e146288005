import type { IsoDate } from '../calendar/dates';
import { found, Refusal } from '../refusal';
import type { Person } from '../team/person';
import { checkUnlocked, type Lock } from '../time/lock';
import type { CellChange } from './cell-api';
import { cellId, emptyCell, typeIdOf, type Cell } from './cell';
import type { ScheduleTypes } from './types';

interface Schedule {
  /** At least the cells that the save names. */
  cells: (Cell & { updatedBy: string })[];
  types: ScheduleTypes;
  people: Map<string, Person>;
  today: IsoDate;
  company: Lock;
}

function cellFor(
  change: CellChange,
  stored: Cell | undefined,
  { types, people, today, company }: Schedule,
): Cell {
  const { name, archivedAt } = found(people.get(change.staffId));
  const { date, kind, typeId } = change;
  const field = cellId(change);
  checkUnlocked(company, date, field);
  if (stored?.leaveRequestId) {
    throw new Refusal('leave_cell', {
      field,
      message: `${name} has approved leave on ${date}. Revoke it first.`,
    });
  }
  if (!typeId || !kind) return emptyCell(change);
  const type = types[kind].get(typeId);
  if (!type)
    throw new Refusal('invalid', { field, message: `This type is not of the kind “${kind}”.` });
  if (type.archived) throw new Refusal('type_archived', { field });
  if (archivedAt !== null && date > today) throw new Refusal('staff_archived', { field });
  return { ...emptyCell(change), [kind === 'shift' ? 'shiftTypeId' : 'offTypeId']: typeId };
}

/** The cells that a save really changes. Its refusals name cells by id in `fields`. */
export function planSave(schedule: Schedule, changes: CellChange[], saver: Person) {
  const { types, people } = schedule;
  const stored = new Map(schedule.cells.map((cell) => [cellId(cell), cell]));
  const isPaid = (cell?: Cell) => Boolean(cell?.offTypeId && types.off.get(cell.offTypeId)?.paid);
  const named = new Set<string>();
  const stale: Record<string, string> = {};
  const cells: Cell[] = [];
  const ownPaidDates: IsoDate[] = [];

  for (const change of changes) {
    const id = cellId(change);
    if (named.has(id))
      throw new Refusal('invalid', { field: id, message: 'A save can name each cell only once.' });
    named.add(id);
    found(people.get(change.staffId));
    if (change.typeId) found(types.shift.get(change.typeId) ?? types.off.get(change.typeId));

    const before = stored.get(id);
    const unchanged = typeIdOf(before) === change.typeId;
    // A save that is sent again after a timeout finds its own work, which is no clash.
    const resent = unchanged && (!before || before.updatedBy === saver.id);
    if (
      change.previousTypeId !== undefined &&
      change.previousTypeId !== typeIdOf(before) &&
      !resent
    ) {
      stale[id] = 'Someone else changed this cell.';
    } else if (!unchanged) {
      const cell = cellFor(change, before, schedule);
      cells.push(cell);
      if (cell.staffId === saver.id && (isPaid(cell) || isPaid(before)))
        ownPaidDates.push(cell.date);
    }
  }
  if (Object.keys(stale).length > 0) throw new Refusal('stale_save', { fields: stale });
  return { cells, ownPaidDates };
}
