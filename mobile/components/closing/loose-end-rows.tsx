import type { IsoDate } from '@tallyshift/core';
import { router } from 'expo-router';
import { Icon, Notice, Row, RowGroup } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import type { LooseEnds } from '@/lib/closing-api';
import { showCount, showMoment, showPeriod } from '@/lib/display';
import { openEntry } from '@/lib/time/entry-routes';

export function LooseEndRows({ ends, to }: { ends: LooseEnds; to: IsoDate }) {
  const zone = useMember().company.timeZone;
  const { count, toReview, leave, running, silent } = ends;
  if (count === 0) return <Notice tone="success" title="Nothing is unresolved" />;
  return (
    <RowGroup caption={`Unresolved · ${count}`}>
      {toReview > 0 && (
        <Row
          leading={<Icon name="warning" color="warning" />}
          label={`${showCount(toReview, 'item')} to review`}
          detail="Clock-outs, taps and corrections"
          onPress={() => router.push({ pathname: '/needs-review', params: { to } })}
        />
      )}
      {leave.map((request) => (
        <Row
          key={request.id}
          leading={<Icon name="beach-access" color="warning" />}
          label={`${request.staffName}’s leave is pending`}
          detail={`${request.typeName} · ${showPeriod(request)}`}
          onPress={() => router.push(`/leave-request/${request.id}`)}
        />
      ))}
      {running.map(({ id, staffName, start }) => (
        <Row
          key={id}
          leading={<Icon name="timelapse" color="warning" />}
          label={`${staffName} is still clocked in`}
          detail={`Since ${showMoment(start, zone)}`}
          onPress={() => openEntry(id)}
        />
      ))}
      {silent.map(({ id, name, lastHeardAt }) => (
        <Row
          key={id}
          leading={<Icon name="wifi-off" color="warning" />}
          label={`${name} may still hold taps`}
          detail={`Last heard from ${showMoment(lastHeardAt, zone)}. Bring it online.`}
          onPress={() => router.push('/recorder-list')}
        />
      ))}
    </RowGroup>
  );
}
