import {
  addDays,
  firstCellAffecting,
  indexById,
  LIMITS,
  monthAround,
  planShift,
  summariser,
  type Cell,
  type Company,
  type IsoDate,
  type Period,
  type ScheduleCell,
  type Seconds,
  type Staff,
} from '@tallyshift/core';
import type { ShownTypes } from './type-looks';

/** One person's cells, with all that it takes to show them and sum them up. */
export interface PersonPlan {
  company: Company;
  person: Staff;
  types: ShownTypes;
  /** By date. */
  cells: ScheduleCell[];
}

/** The cells to read for a date's month. This month's read also holds the next, for use offline. */
export function periodToRead(company: Company, date: IsoDate, today: IsoDate): Period {
  const from = firstCellAffecting(company, monthAround(today).from);
  const to = addDays(from, LIMITS.cellDays - 1);
  const month = monthAround(date);
  if (month.to >= today && month.to <= to) return { from, to };
  const earliest = firstCellAffecting(company, month.from);
  return { from: earliest < LIMITS.firstDate ? LIMITS.firstDate : earliest, to: month.to };
}

export const typeOn = ({ cells, types }: PersonPlan, date: IsoDate) =>
  types.byId.get(cells.find((cell) => cell.date === date)?.typeId ?? '');

/** The shift under way, or else the first to come. */
export function nextShiftOf({ cells, types, company }: PersonPlan, now: Seconds, today: IsoDate) {
  const yesterday = addDays(today, -1);
  for (const { date, typeId } of cells) {
    const type = types.byId.get(typeId);
    if (date < yesterday || type?.kind !== 'shift') continue;
    const { start, end } = planShift(type, date, company);
    if (end > now) return { date, type, underWay: start <= now };
  }
  return undefined;
}

const asStored = (cell: ScheduleCell): Cell => ({
  ...cell,
  shiftTypeId: cell.kind === 'shift' ? cell.typeId : null,
  offTypeId: cell.kind === 'off' ? cell.typeId : null,
});

/** Counts and hours are the same under any terms, so these serve where the real ones are hidden. */
const ANY_TERMS = [
  { from: LIMITS.firstDate, hourlyRate: 0, overtimeMultiplier: 1, dailyNormHours: 24 },
];

/** The server's own sums, made on the device so that every day can be read offline. */
export function sumUp({ company, person, types, cells }: PersonPlan, { from, to }: Period) {
  const byKind = { shift: indexById(types.shifts), off: indexById(types.offs) };
  const summarise = summariser(byKind, company, from);
  const earliest = firstCellAffecting(company, from);
  const { counts, plannedHours, overtimeHours, pay } = summarise(
    { ...person, terms: person.terms ?? ANY_TERMS },
    cells.filter(({ date }) => date >= earliest && date <= to).map(asStored),
  );
  const used = [...types.shifts, ...types.offs].flatMap((type) => {
    const days = counts[type.id];
    return days ? { type, days } : [];
  });
  const daysOf = (kind: ScheduleCell['kind']) =>
    used.reduce((sum, { type, days }) => sum + (type.kind === kind ? days : 0), 0);
  return {
    counts: used,
    shifts: daysOf('shift'),
    daysOff: daysOf('off'),
    plannedHours,
    ...(person.terms && { overtimeHours, pay }),
  };
}

export type PlanSums = ReturnType<typeof sumUp>;
