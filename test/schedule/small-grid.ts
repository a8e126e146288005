import { addDays, monthAround, newOffType, newShiftType } from '@tallyshift/core';
import { listChanges, typeAt, withoutLastStep } from '@/lib/schedule/draft';
import { gridActions } from '@/lib/schedule/grid-actions';
import { gridMonth } from '@/lib/schedule/grid-month';
import { withLooks } from '@/lib/schedule/type-looks';
import { createGridStore } from '@/stores/grid-store';

const shift = (name, start, end) =>
  newShiftType(name[0], { name, start, end, unpaidBreakMin: 30, colour: '#F5B83D' });

const types = withLooks({
  shifts: [
    shift('Morning', '06:00', '14:00'),
    shift('Night', '22:00', '06:00'),
    { ...shift('Xmas', '09:00', '12:00'), archived: true },
  ],
  offs: [
    newOffType('V', { name: 'Vacation', paid: true, yearlyDays: null }),
    newOffType('O', { name: 'Off', paid: false, yearlyDays: null }),
  ],
});

/** A date of March 2026, whose 2nd is a Monday. Numbers outside it reach into other months. */
export const march = (day) => addDays('2026-03-01', day - 1);

/** Rows are a letter a day: a type's initial, L for approved leave, or a dot for nothing. */
export function savedRows(rows, firstDay = 1) {
  const cellsOf = (letters) =>
    [...letters].flatMap((letter, index) =>
      letter === '.'
        ? []
        : [
            [
              march(firstDay + index),
              letter === 'L' ? { typeId: 'O', leaveRequestId: 'request' } : { typeId: letter },
            ],
          ],
    );
  return Object.fromEntries(
    Object.entries(rows).map(([id, letters]) => [id, Object.fromEntries(cellsOf(letters))]),
  );
}

export function smallGrid(
  rows,
  { firstDay = 1, lockedThrough = null, archived = '', weekStart = 1, today = march(2) } = {},
) {
  const grid = gridMonth({
    month: monthAround(march(1)),
    today,
    company: {
      timeZone: 'UTC',
      weekStart,
      lockedThrough,
      payRules: [{ from: '2000-01-01', weekStart, weeklyOvertimeHours: null, autoBreak: null }],
    },
    everyone: Object.keys(rows).map((id) => ({
      id,
      name: id,
      status: id === archived ? 'archived' : 'linked',
    })),
    types,
    saved: savedRows(rows, firstDay),
  });
  const store = createGridStore();
  const explained = [];
  const letterAt = (staffId, date) =>
    grid.saved[staffId][date]?.leaveRequestId
      ? 'L'
      : (typeAt(grid.saved, store.getState().changes, { staffId, date }) ?? '.');
  return {
    grid,
    store,
    actions: gridActions(grid, store, (why) => explained.push(why)),
    explained,
    row: (staffId) => grid.dates.map((date) => letterAt(staffId, date)).join(''),
    changes: () => listChanges(store.getState().changes),
    undo: () => store.setState(withoutLastStep),
  };
}
