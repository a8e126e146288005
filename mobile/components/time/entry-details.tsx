import { isLocked, readTimes, type EntryChange, type TimeEntry } from '@tallyshift/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { EntryCorrection } from '@/components/corrections/entry-correction';
import {
  Button,
  FailureNotice,
  Notice,
  Row,
  RowGroup,
  Sheet,
  Text,
  TextField,
  Totals,
} from '@/components/ui';
import { useEntryDeletion } from '@/hooks/use-entry-form';
import { useMember } from '@/hooks/use-standing';
import { showDuration, showMoment } from '@/lib/display';
import { mayOpen } from '@/lib/route-access';
import { breakName, showSpan, sourceOf } from '@/lib/time/entry-words';

function Figures({ entry }: { entry: TimeEntry }) {
  if (entry.missingClockOut) {
    return (
      <Notice
        tone="warning"
        title="Missing clock-out"
        detail="This entry pays nothing until a manager gives it an end."
      />
    );
  }
  if (!entry.end)
    return (
      <Notice
        tone="success"
        icon="timelapse"
        title="Running"
        detail="Its hours count once it has ended."
      />
    );
  return (
    <Totals
      items={[
        { label: 'Worked', value: showDuration(entry.workedSeconds) },
        { label: 'Overtime', value: showDuration(entry.overtimeSeconds) },
        { label: 'Unpaid breaks', value: showDuration(entry.unpaidBreakSeconds) },
      ]}
    />
  );
}

function Corrections({ id }: { id: string }) {
  const [deleting, setDeleting] = useState(false);
  const form = useEntryDeletion(id);
  const close = () => setDeleting(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="edit"
          tone="accent"
          label="Edit entry"
          onPress={() => router.push({ pathname: '/entry-editor', params: { id } })}
        />
        <Row icon="delete" tone="danger" label="Delete entry" onPress={() => setDeleting(true)} />
      </RowGroup>
      <Sheet open={deleting} title="Delete this entry?" onClose={close}>
        <Text color="muted">
          Its hours leave every report. Its history stays, under Deleted entries.
        </Text>
        <TextField label="Reason" {...form.field('editReason')} />
        <FailureNotice error={form.failure} onRetry={form.submit} />
        <Button label="Delete" variant="danger" busy={form.saving} onPress={form.submit} />
        <Button label="Cancel" variant="secondary" onPress={close} />
      </Sheet>
    </>
  );
}

export function EntryDetails({ entry, history }: { entry: TimeEntry; history: EntryChange[] }) {
  const member = useMember();
  const zone = member.company.timeZone;
  const locked = isLocked(member.company, entry.workDate);
  return (
    <>
      <Figures entry={entry} />
      <RowGroup
        footnote={locked ? 'This day is locked, so the entry cannot be changed.' : undefined}
      >
        <Row
          icon="login"
          label="Start"
          detail={sourceOf('start', entry, history)}
          value={showMoment(entry.start, zone)}
        />
        {readTimes(entry).breaks.map((pause) => (
          <Row
            key={pause.start}
            icon="free-breakfast"
            label={breakName(pause)}
            value={showSpan(pause, zone)}
          />
        ))}
        {entry.breaks.length === 0 && entry.unpaidBreakSeconds > 0 && (
          <Row
            icon="free-breakfast"
            label="Automatic break"
            value={showDuration(entry.unpaidBreakSeconds)}
          />
        )}
        {entry.end && (
          <Row
            icon="logout"
            label="End"
            detail={sourceOf('end', entry, history)}
            value={showMoment(entry.end, zone)}
          />
        )}
      </RowGroup>
      {!locked &&
        (mayOpen(member, 'entry-editor') ? (
          <Corrections id={entry.id} />
        ) : (
          <EntryCorrection entry={entry} />
        ))}
    </>
  );
}
