import { workedSeconds, type EntryTimes } from '@tallyshift/core';
import { Row, StatusPill } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showDateAt, showDuration } from '@/lib/display';
import { showSpan } from '@/lib/time/entry-words';

export function TimesRow({ times, onPress }: { times: EntryTimes; onPress?: () => void }) {
  const zone = useMember().company.timeZone;
  const day = showDateAt(times.start, zone, 'day');
  return (
    <Row
      label={showSpan(times, zone)}
      detail={times.end ? `${day} · ${showDuration(workedSeconds(times))}` : day}
      trailing={!times.end && <StatusPill tone="warning" label="No end" />}
      onPress={onPress}
    />
  );
}
