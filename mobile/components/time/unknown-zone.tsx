import { wallClock } from '@tallyshift/core';
import { BlankState } from '@/components/ui';

/** A device knows only the zones of its last update. In any other it can tell no date or time. */
export const knowsZone = (zone: string) => Number.isFinite(wallClock(0, zone));

export function UnknownZone({ zone }: { zone: string }) {
  return (
    <BlankState
      icon="system-update"
      title="Update this device"
      line={`Its system or browser is too old to know the company’s time zone, ${zone.replaceAll('_', ' ')}.`}
    />
  );
}
