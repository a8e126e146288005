import { addDays, covers } from '@tallyshift/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, ChoiceRow, RowGroup, Segments, Sheet, Text } from '@/components/ui';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { showCount, showPeriod } from '@/lib/display';
import { copyWeek, weeksToCopy } from '@/lib/schedule/repeat';
import { FillButton } from './fill-button';

const REACHES = [
  { value: 'month', label: 'Rest of month' },
  { value: 'week', label: 'Next week only' },
] as const;

export function CopyWeekSheet({ onClose }: { onClose: () => void }) {
  const { grid, store } = useOpenGrid();
  const { changes, cursor } = useStore(store);
  const weeks = weeksToCopy(grid, changes).filter(({ shifts }) => shifts > 0);
  const [chosen, setChosen] = useState(cursor?.date ?? '');
  const [reach, setReach] = useState<'month' | 'week'>('month');
  const fullest = Math.max(...weeks.map(({ shifts }) => shifts));
  const week =
    weeks.find((choice) => covers(choice, chosen)) ??
    weeks.findLast(({ shifts }) => shifts === fullest);
  const cells = week
    ? copyWeek(grid, changes, week, reach === 'week' ? addDays(week.to, 7) : grid.month.to)
    : [];

  return (
    <Sheet open onClose={onClose} title="Copy a week">
      {week ? (
        <>
          <RowGroup>
            {weeks.map((choice) => (
              <ChoiceRow
                key={choice.from}
                label={showPeriod(choice)}
                detail={showCount(choice.shifts, 'shift')}
                chosen={choice === week}
                onPress={() => setChosen(choice.from)}
              />
            ))}
          </RowGroup>
          <Segments label="How far" choices={REACHES} value={reach} onChange={setReach} />
          <Text variant="detail" color="muted">
            Leave, paid days off and past shifts stay as they are. Anyone with an empty week is
            skipped.
          </Text>
          <FillButton verb="Copy to" cells={cells} onDone={onClose} />
        </>
      ) : (
        <>
          <Text color="muted">
            Plan one week first. Then copy it to the rest of the month from here.
          </Text>
          <Button label="Back to the grid" variant="secondary" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
