import { readTimes, type TimeEntry } from '@tallyshift/core';
import { Avatar, StatusPill, type IconName } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showDuration } from '@/lib/display';
import { openEntry } from '@/lib/time/entry-routes';
import { showSpan } from '@/lib/time/entry-words';
import { CardDetail, TimeCard } from './time-card';

const MISSING = { tone: 'warning', label: 'Missing clock-out' } as const;
const RUNNING = { tone: 'success', label: 'Running' } as const;

/** How an entry came to be as it is. */
function originOf({ editedBy, source }: TimeEntry): { icon: IconName; label: string } {
  if (editedBy) return { icon: 'edit', label: 'Edited' };
  return source === 'manual'
    ? { icon: 'keyboard', label: 'Typed' }
    : { icon: 'tap-and-play', label: 'Tapped' };
}

/** `own` leaves the person out, for a list that is all the reader's. */
export function EntryCard({ entry, own }: { entry: TimeEntry; own?: boolean }) {
  const span = showSpan(readTimes(entry), useMember().company.timeZone);
  const { staffName, workedSeconds, overtimeSeconds, unpaidBreakSeconds } = entry;
  return (
    <TimeCard
      leading={!own && <Avatar name={staffName} tone="neutral" />}
      title={own ? span : staffName}
      figure={entry.end ? showDuration(workedSeconds) : undefined}
      status={!entry.end && <StatusPill {...(entry.missingClockOut ? MISSING : RUNNING)} />}
      onPress={() => openEntry(entry.id)}
    >
      {!own && <CardDetail label={span} />}
      <CardDetail {...originOf(entry)} />
      {unpaidBreakSeconds > 0 && (
        <CardDetail icon="free-breakfast" label={`${showDuration(unpaidBreakSeconds)} break`} />
      )}
      {overtimeSeconds > 0 && (
        <CardDetail
          icon="more-time"
          color="accent"
          label={`${showDuration(overtimeSeconds)} overtime`}
        />
      )}
    </TimeCard>
  );
}
