import { localTime, readTimes, RUNNING_LIMIT, toSeconds } from '@tallyshift/core';
import { Button, RowGroup, Text } from '@/components/ui';
import type { PersonItem } from '@/hooks/use-review-fixes';
import { useMember } from '@/hooks/use-standing';
import { showMoment } from '@/lib/display';
import type { WorkAround } from '@/lib/review-api';
import { openEntryEditor, type EditorParams } from '@/lib/time/entry-routes';
import { TimesRow } from './times-row';

/** The entries near an uncounted tap. Saving one of them, or a new one, settles the tap. */
export function DayAroundTap({
  item,
  work,
  onLeave,
}: {
  item: PersonItem;
  work: WorkAround;
  onLeave: () => void;
}) {
  const zone = useMember().company.timeZone;
  const seen = toSeconds(item.at);
  const near = work.entries
    .map((entry) => ({ id: entry.id, ...readTimes(entry) }))
    .filter(
      ({ start, end }) => start - RUNNING_LIMIT <= seen && seen <= (end ?? start) + RUNNING_LIMIT,
    );
  const edit = (params: EditorParams) => {
    onLeave();
    openEntryEditor({ ...params, settles: item.id });
  };
  return (
    <>
      <Text>{`The tap was on ${showMoment(seen, zone)}. ${near.length > 0 ? 'Choose an entry to edit it.' : 'There is no entry near it.'}`}</Text>
      {near.length > 0 && (
        <RowGroup>
          {near.map(({ id, ...times }) => (
            <TimesRow key={id} times={times} onPress={() => edit({ id })} />
          ))}
        </RowGroup>
      )}
      <Button
        label="Add an entry"
        icon="add"
        variant="tinted"
        onPress={() =>
          edit({ staffId: item.staffId, date: item.date, start: localTime(seen, zone) })
        }
      />
    </>
  );
}
