import { monthAround } from '@tallyshift/core';
import { useEffect, useState } from 'react';
import { listChanges } from '@/lib/schedule/draft';
import { packChanges, unpackChanges } from '@/lib/schedule/packed-changes';
import { createGridStore } from '@/stores/grid-store';
import { useToday } from './use-now';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** The grid's store and the month to open on. Both go on from the draft that the device has kept. */
export function useResumedGrid() {
  const { keptDraft } = useServices();
  const plannerId = useMember().staff.id;
  const today = useToday();
  const [start] = useState(() => {
    const kept = keptDraft.getState();
    const changes = kept.plannerId === plannerId ? unpackChanges(kept.changes) : [];
    return { store: createGridStore(changes), firstMonth: monthAround(changes[0]?.date ?? today) };
  });

  useEffect(
    () =>
      start.store.subscribe(({ changes }, before) => {
        if (changes !== before.changes)
          keptDraft.setState({ plannerId, changes: packChanges(listChanges(changes)) });
      }),
    [start, keptDraft, plannerId],
  );
  return start;
}
