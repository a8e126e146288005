import { cellId } from '@tallyshift/core';
import { useEffect, useState } from 'react';
import { showBanner } from '@/components/ui';
import { CallFailure } from '@/lib/api/failure';
import { showCount } from '@/lib/display';
import { readClashes, settleClashes, type Clash } from '@/lib/schedule/clashes';
import {
  afterSaving,
  listChanges,
  NO_DRAFT,
  withOnly,
  type Rows,
  type SavedCell,
  type Unsaved,
} from '@/lib/schedule/draft';
import { GRID_KEY } from '@/lib/schedule/grid-api';
import type { GridStore } from '@/stores/grid-store';
import { useScheduleTypes } from './use-schedule';
import { useServices } from './use-services';
import { useWrite } from './use-write';

/** Saves the grid's draft. Nothing but a save that succeeded clears it. */
export function useDraftSaving(store: GridStore) {
  const { api, queryClient } = useServices();
  const types = useScheduleTypes().data;
  const [clashes, setClashes] = useState<Clash[]>();

  async function send(changes: Unsaved[]) {
    const cells = changes.map((cell) => ({
      ...cell,
      kind: types?.byId.get(cell.typeId ?? '')?.kind,
    }));
    const { notified } = await api.saveCells({ body: { cells } });
    // The saved cells show at once, and a read that began before the save cannot take them away.
    const grids = { queryKey: [GRID_KEY] };
    await queryClient.cancelQueries(grids);
    queryClient.setQueriesData<Rows<SavedCell>>(
      grids,
      (rows) => rows && afterSaving(rows, changes),
    );
    store.setState(NO_DRAFT);
    showBanner(
      `Saved ${showCount(changes.length, 'change')}${notified > 0 ? ` · ${notified} notified` : ''}`,
    );
  }

  async function showClashes(changes: Unsaved[], error: Error) {
    if (!(error instanceof CallFailure) || error.code !== 'stale_save') throw error;
    setClashes(
      await readClashes(
        api,
        changes.filter((cell) => cellId(cell) in error.fields),
      ),
    );
  }

  const write = useWrite(async (onSaved: (() => void) | undefined) => {
    const changes = listChanges(store.getState().changes);
    if (changes.length === 0) return onSaved?.();
    store.setState({ saving: true });
    await send(changes)
      .then(onSaved, (error: Error) => showClashes(changes, error))
      .finally(() => store.setState({ saving: false }));
  });

  // A failure is about the draft that was sent, so it goes once that is edited.
  const { reset } = write;
  useEffect(
    () =>
      store.subscribe((now, before) => !now.saving && now.changes !== before.changes && reset()),
    [store, reset],
  );

  function save(onSaved?: () => void) {
    if (!store.getState().saving) write.mutate(onSaved);
  }

  return {
    save,
    busy: write.isPending,
    failure: write.error,
    clashes,
    putOffClashes: () => setClashes(undefined),
    settle(keep: 'mine' | 'theirs', onSaved?: () => void) {
      store.setState((draft) =>
        withOnly(draft, settleClashes(listChanges(draft.changes), clashes ?? [], keep)),
      );
      setClashes(undefined);
      save(onSaved);
    },
    /** Drops the draft's other changes. Undo brings them back. */
    keepOnly: (kept: Unsaved[]) => store.setState((draft) => withOnly(draft, kept)),
  };
}

export type DraftSaving = ReturnType<typeof useDraftSaving>;
