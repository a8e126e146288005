import type { CellPlace } from '@tallyshift/core';
import type { GridStore } from '@/stores/grid-store';
import { withStep, type Assignment, type GridDraft } from './draft';
import { clampTo, type Spot } from './grid-layout';
import { canAssign, whyFixed, type GridMonth } from './grid-month';

const between = <Item>(items: Item[], a: number, b: number) =>
  items.slice(Math.max(0, Math.min(a, b)), Math.max(a, b) + 1);

/** What fingers, mouse and keys can do to a month. `explain` says why a cell stayed as it was. */
export function gridActions(grid: GridMonth, store: GridStore, explain: (why: string) => void) {
  const { people, dates } = grid;

  function spotOf(place: CellPlace | undefined): Spot | undefined {
    const row = people.findIndex(({ id }) => id === place?.staffId);
    const column = dates.findIndex((date) => date === place?.date);
    return row < 0 || column < 0 ? undefined : { row, column };
  }

  function moveTo({ row, column }: Spot) {
    const person = people[clampTo(row, 0, people.length - 1)];
    const date = dates[clampTo(column, 0, dates.length - 1)];
    if (person && date) store.setState({ cursor: { staffId: person.id, date } });
  }

  function assign(cells: Assignment[], draft: GridDraft = store.getState()) {
    const allowed = cells.filter((cell) => canAssign(grid, cell));
    const why = allowed.length === 0 && cells[0] && whyFixed(grid, cells[0]);
    if (why) explain(why);
    if (!store.getState().saving) store.setState(withStep(draft, grid.saved, allowed));
  }

  /** Gives the function that paints from this corner to another. Each call replaces the one before. */
  function startBlock(from: Spot) {
    const { brush: typeId, ...draft } = store.getState();
    return (to: Spot) => {
      moveTo(to);
      if (typeId === undefined) return;
      const cells = between(people, from.row, to.row).flatMap(({ id: staffId }) =>
        between(dates, from.column, to.column).map((date) => ({ staffId, date, typeId })),
      );
      assign(cells, draft);
    };
  }

  function press(place: CellPlace) {
    const { brush } = store.getState();
    store.setState({ cursor: place, opened: brush === undefined ? place : undefined });
    if (brush !== undefined) assign([{ ...place, typeId: brush }]);
  }

  /** Paints every cell from the last one pressed to this one. */
  function pressThrough(place: CellPlace) {
    const { brush, cursor } = store.getState();
    const [from, to] = [spotOf(cursor), spotOf(place)];
    if (brush !== undefined && from && to) startBlock(from)(to);
    else press(place);
  }

  return { spotOf, moveTo, assign, startBlock, press, pressThrough };
}

export interface OpenGrid {
  grid: GridMonth;
  store: GridStore;
  actions: ReturnType<typeof gridActions>;
}
