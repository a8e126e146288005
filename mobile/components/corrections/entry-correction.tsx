import type { TimeEntry } from '@tallyshift/core';
import { router } from 'expo-router';
import { Row, RowGroup } from '@/components/ui';
import { useOwnCorrections } from '@/hooks/use-corrections';
import { CorrectionCard } from './correction-card';

/** For an entry that its person can only read: the request that waits, or the way to make one. */
export function EntryCorrection({ entry: { id, end } }: { entry: TimeEntry }) {
  const waiting = useOwnCorrections()
    .data?.pages.flatMap(({ items }) => items)
    .find(({ entryId, status }) => entryId === id && status === 'pending');
  if (waiting) return <CorrectionCard request={waiting} />;
  return (
    <RowGroup>
      <Row
        icon="edit-note"
        tone="accent"
        label={end ? 'Ask for a correction' : 'I forgot to clock out'}
        onPress={() => router.push({ pathname: '/ask-correction', params: { id } })}
      />
    </RowGroup>
  );
}
