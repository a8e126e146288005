import { useStore } from 'zustand';
import { Button, Notice } from '@/components/ui';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { showCount } from '@/lib/display';
import { typeAt, type Assignment } from '@/lib/schedule/draft';

interface Props {
  /** Begins the label, which ends with the number of days. */
  verb: string;
  cells: Assignment[];
  onDone: () => void;
}

/** Sets many cells in one step. Most lie out of view, so it says first what they would replace. */
export function FillButton({ verb, cells, onDone }: Props) {
  const { grid, store, actions } = useOpenGrid();
  const changes = useStore(store, (state) => state.changes);
  const replaced = cells.filter((cell) => typeAt(grid.saved, changes, cell) !== null).length;

  function fill() {
    actions.assign(cells);
    onDone();
  }

  return (
    <>
      {replaced > 0 && (
        <Notice tone="warning" title={`Replaces or clears ${showCount(replaced, 'planned day')}`} />
      )}
      <Button
        label={cells.length > 0 ? `${verb} ${showCount(cells.length, 'day')}` : 'Nothing to change'}
        disabled={cells.length === 0}
        onPress={fill}
      />
    </>
  );
}
