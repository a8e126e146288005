import type { CellPlace } from '@tallyshift/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Sheet, Text } from '@/components/ui';
import { useChunkAtHand } from '@/hooks/use-chunk';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { useWideWindow } from '@/hooks/use-wide-window';
import { defineChunk } from '@/lib/chunk';
import { showDate } from '@/lib/display';
import { CellOptions } from './cell-options';
import { PatternForm } from './pattern-form';

// Its animation and gesture libraries are a fifth of the whole app.
const sliding = defineChunk(() => import('./sliding-sheet'));

function OpenedCell({ place }: { place: CellPlace }) {
  const { grid, store } = useOpenGrid();
  const [repeating, setRepeating] = useState(false);
  const wide = useWideWindow();
  // The kit's sheet serves a wide window, and a narrow one until the sliding sheet has arrived.
  const [Frame] = useState(() => (!wide && sliding.store.getState().data?.SlidingSheet) || Sheet);
  const close = () => store.setState({ opened: undefined });
  return (
    <Frame open title={grid.personById.get(place.staffId)?.name ?? ''} onClose={close}>
      <Text variant="note" color="muted">
        {repeating
          ? `From ${showDate(place.date, 'day')} to the end of the month`
          : showDate(place.date, 'longDay')}
      </Text>
      {repeating ? (
        <PatternForm place={place} onDone={close} />
      ) : (
        <CellOptions place={place} onRepeat={() => setRepeating(true)} onDone={close} />
      )}
    </Frame>
  );
}

export function AssignSheet() {
  const opened = useStore(useOpenGrid().store, (state) => state.opened);
  useChunkAtHand(sliding, !useWideWindow());
  return opened && <OpenedCell place={opened} />;
}
