import { toSeconds, type Presence } from '@tallyshift/core';
import { CardDetail, TimeCard } from '@/components/time/time-card';
import { Avatar, StatusPill } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showSpan } from '@/lib/time/entry-words';
import { PRESENCE_LOOKS, presenceHeadline, showLateness } from '@/lib/time/presence-words';

export function PresenceCard({ person, onPress }: { person: Presence; onPress: () => void }) {
  const zone = useMember().company.timeZone;
  const { name, status, shift, lateSeconds } = person;
  const { tone } = PRESENCE_LOOKS[status];
  return (
    <TimeCard
      leading={<Avatar name={name} tone={tone} />}
      title={name}
      status={<StatusPill tone={tone} label={presenceHeadline(person, zone)} />}
      onPress={onPress}
    >
      {shift && (
        <>
          <CardDetail label={shift.name} />
          <CardDetail
            label={showSpan({ start: toSeconds(shift.start), end: toSeconds(shift.end) }, zone)}
          />
          {status !== 'late' && lateSeconds > 0 && (
            <CardDetail color="warning" label={showLateness(lateSeconds)} />
          )}
        </>
      )}
    </TimeCard>
  );
}
