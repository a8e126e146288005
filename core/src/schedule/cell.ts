import type { IsoDate } from '../calendar/dates';
import { toInstant, type Seconds } from '../calendar/instants';
import type { ScheduleCell } from './cell-api';

export interface CellPlace {
  staffId: string;
  date: IsoDate;
}

/** What a cell holds. With both types it is leave, over the shift that comes back if it is revoked. */
export interface Cell extends CellPlace {
  shiftTypeId: string | null;
  offTypeId: string | null;
  leaveRequestId: string | null;
}

export const cellId = ({ staffId, date }: CellPlace) => `${staffId}_${date}`;

/** Storing one of these removes the cell. */
export const emptyCell = ({ staffId, date }: CellPlace): Cell => ({
  staffId,
  date,
  shiftTypeId: null,
  offTypeId: null,
  leaveRequestId: null,
});

/** The type that people see in a cell, or null in an empty one. */
export const typeIdOf = (cell: Cell | undefined) => cell?.offTypeId ?? cell?.shiftTypeId ?? null;

export const showCell = (cell: Cell & { updatedAt: Seconds; updatedBy: string }): ScheduleCell => ({
  id: cellId(cell),
  staffId: cell.staffId,
  date: cell.date,
  kind: cell.offTypeId ? 'off' : 'shift',
  typeId: typeIdOf(cell) ?? '',
  leaveRequestId: cell.leaveRequestId,
  updatedAt: toInstant(cell.updatedAt),
  updatedBy: cell.updatedBy,
});
