import { cellId } from '@tallyshift/core';
import { Button, FailureNotice, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { useDraftExit } from '@/hooks/use-draft-exit';
import type { DraftSaving } from '@/hooks/use-draft-saving';
import { useEveryone } from '@/hooks/use-everyone';
import { useScheduleTypes } from '@/hooks/use-schedule';
import { showCount, showDate } from '@/lib/display';
import type { Clash } from '@/lib/schedule/clashes';

const MOST_LISTED = 100;

function ClashRows({ clashes }: { clashes: Clash[] }) {
  const everyone = useEveryone().data;
  const types = useScheduleTypes().data;
  const nameOf = (staffId: string) => everyone?.find(({ id }) => id === staffId)?.name ?? 'Someone';
  const typeName = (id: string | null) =>
    id ? (types?.byId.get(id)?.name ?? 'a new type') : 'empty';

  function story({ mine, theirs }: Clash) {
    if (theirs?.leaveRequestId) return 'Now approved leave, which stays.';
    const done = theirs
      ? `${nameOf(theirs.updatedBy)} set ${typeName(theirs.typeId)}`
      : 'It was cleared';
    return `${done}. Yours is ${typeName(mine.typeId)}.`;
  }

  return (
    <RowGroup
      footnote={
        clashes.length > MOST_LISTED ? `And ${clashes.length - MOST_LISTED} more.` : undefined
      }
    >
      {clashes.slice(0, MOST_LISTED).map((clash) => (
        <Row
          key={cellId(clash.mine)}
          label={`${nameOf(clash.mine.staffId)}, ${showDate(clash.mine.date, 'day')}`}
          detail={story(clash)}
        />
      ))}
    </RowGroup>
  );
}

/** Asks before a draft is left, and whose cells stand. One sheet, as the first can lead to the second. */
export function DraftQuestions({ saving, count }: { saving: DraftSaving; count: number }) {
  const exit = useDraftExit(count > 0);
  const { clashes } = saving;
  if (!clashes && !exit.asked) return null;
  const onSaved = exit.asked ? exit.go : undefined;

  function close() {
    saving.putOffClashes();
    exit.stay();
  }

  function discard() {
    saving.keepOnly([]);
    exit.go();
  }

  return (
    <Sheet
      open
      onClose={close}
      title={
        clashes
          ? `Someone else changed ${showCount(clashes.length, 'cell')}`
          : `Save ${showCount(count, 'change')} first?`
      }
    >
      {clashes ? (
        <>
          <Text color="muted">
            Nothing is saved yet. Choose which version to keep, and your other changes are saved
            with it.
          </Text>
          <ClashRows clashes={clashes} />
          <Button label="Save mine over theirs" onPress={() => saving.settle('mine', onSaved)} />
          <Button
            label="Keep theirs"
            variant="tinted"
            onPress={() => saving.settle('theirs', onSaved)}
          />
        </>
      ) : (
        <>
          <Text color="muted">
            Until you save, staff do not see them, and summaries and PDFs leave them out.
          </Text>
          <FailureNotice error={saving.failure} onRetry={() => saving.save(onSaved)} />
          <Button
            label="Save and continue"
            busy={saving.busy}
            onPress={() => saving.save(onSaved)}
          />
          <Button label="Discard" variant="tinted" disabled={saving.busy} onPress={discard} />
        </>
      )}
      <Button label="Keep editing" variant="secondary" onPress={close} />
    </Sheet>
  );
}
