import type { OpenGrid } from './grid-actions';

const MOVES: Record<string, [rows: number, columns: number]> = {
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
  PageUp: [-10, 0],
  PageDown: [10, 0],
};

/** Does what a key means at the cursor, and says whether it meant anything. */
export function pressKey({ grid, store, actions }: OpenGrid, key: string, shift: boolean) {
  const { cursor } = store.getState();
  const spot = actions.spotOf(cursor);
  if (!cursor || !spot) return false;
  const move = MOVES[key];
  const typed =
    grid.offered[Number(key) - 1] ??
    grid.offered.find(({ label }) => label[0] === key.toUpperCase());

  if (move) {
    const go = shift ? actions.startBlock(spot) : actions.moveTo;
    go({ row: spot.row + move[0], column: spot.column + move[1] });
  } else if (typed) {
    actions.assign([{ ...cursor, typeId: typed.id }]);
    actions.moveTo({ ...spot, column: spot.column + 1 });
  } else if (key === 'Delete' || key === 'Backspace') actions.assign([{ ...cursor, typeId: null }]);
  else if (key === 'Enter') store.setState({ opened: cursor });
  else if (key === ' ') actions.press(cursor);
  else if (key === 'Escape') store.setState({ brush: undefined });
  else return false;
  return true;
}
