import type { Presence } from '@tallyshift/core';
import { CardDetail, TimeCard } from '@/components/time/time-card';
import { Avatar, StatusPill } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import {
  PRESENCE_LOOKS,
  presenceHeadline,
  showLateness,
  showPlannedShift,
} from '@/lib/time/presence-words';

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
          <CardDetail label={showPlannedShift(shift, zone)} />
          {status !== 'late' && lateSeconds > 0 && (
            <CardDetail color="warning" label={showLateness(lateSeconds)} />
          )}
        </>
      )}
    </TimeCard>
  );
}
