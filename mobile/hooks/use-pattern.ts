import { addDays, type CellPlace } from '@tallyshift/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { typeAt } from '@/lib/schedule/draft';
import { periodReadFor } from '@/lib/schedule/grid-month';
import { cycleIn, guessCycleLength, repeatCycle } from '@/lib/schedule/repeat';
import { useOpenGrid } from './use-open-grid';

const LONGEST_STRETCH = 14;

function useChoice<Value>(initial: Value) {
  const [value, setValue] = useState(initial);
  return { value, onChange: (chosen: Value) => setValue(chosen) };
}

export type DayCount = ReturnType<typeof useChoice<number>> & { most: number };

/** The choices that make a pattern starting at a cell, and the cells that it would change. */
export function usePattern(place: CellPlace) {
  const { staffId, date } = place;
  const { grid, store } = useOpenGrid();
  const changes = useStore(store, (state) => state.changes);
  const shifts = grid.offered.filter(({ kind }) => kind === 'shift');
  const current = shifts.find(({ id }) => id === typeAt(grid.saved, changes, place));
  const unpaid = grid.types.offs.filter(({ paid, archived }) => !paid && !archived);
  const dayOff = unpaid.find(({ name }) => name === 'Day off') ?? unpaid.at(-1);
  const before = cycleIn(grid, changes, staffId, {
    from: periodReadFor(grid.month).from,
    to: addDays(date, -1),
  });

  const source = useChoice<'new' | 'before'>('new');
  const shift = useChoice((current ?? shifts[0])?.id);
  const on = useChoice(5);
  const off = useChoice(2);
  const marking = useChoice(false);
  const length = useChoice(guessCycleLength(before));

  const rest = marking.value ? dayOff?.id : null;
  const cycle =
    source.value === 'before'
      ? before.slice(-length.value)
      : Array.from({ length: on.value + off.value }, (_, day) =>
          day < on.value ? shift.value : rest,
        );

  return {
    source,
    shift: { ...shift, choices: shifts },
    on: { ...on, most: LONGEST_STRETCH },
    off: { ...off, most: LONGEST_STRETCH },
    marking: dayOff && { ...marking, label: `Mark them as ${dayOff.name}` },
    length: { ...length, most: before.length },
    cycle,
    cells: repeatCycle(grid, changes, staffId, cycle, { from: date, to: grid.month.to }),
  };
}
