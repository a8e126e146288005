import { Notice } from '@/components/ui';
import { useEntries } from '@/hooks/use-entries';
import { showCount } from '@/lib/display';
import { openEntry } from '@/lib/time/entry-routes';
import type { TimeSelection } from '@/lib/time/period-choice';

/** Warns someone of their own missing clock-outs, and leads to the latest. */
export function UnpaidShifts({ selection, count }: { selection: TimeSelection; count: number }) {
  const latest = useEntries(selection)
    .data?.pages.flatMap(({ items }) => items)
    .find((entry) => entry.missingClockOut);
  return (
    <Notice
      tone="warning"
      title={`${showCount(count, 'shift')} without a clock-out`}
      detail="A shift is not paid until it has an end."
      onPress={latest && (() => openEntry(latest.id))}
    />
  );
}
