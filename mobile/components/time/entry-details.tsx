import { isLocked, readTimes, type EntryChange, type EntryWithPlan } from '@tallyshift/core';
import { EntryCorrection } from '@/components/corrections/entry-correction';
import { Notice, Row, RowGroup, Totals } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showDuration, showMoment, showTimeAt } from '@/lib/display';
import { mayOpen } from '@/lib/route-access';
import { breakName, showSpan, sourceOf } from '@/lib/time/entry-words';
import { EntryActions } from './entry-actions';

function Figures({ entry, zone }: { entry: EntryWithPlan; zone: string }) {
  if (entry.missingClockOut) {
    const plan = entry.plannedEnd
      ? ` The shift was planned to end at ${showTimeAt(entry.plannedEnd, zone)}.`
      : '';
    return (
      <Notice
        tone="warning"
        title="Missing clock-out"
        detail={`This entry pays nothing until it has an end.${plan}`}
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

export function EntryDetails({ entry, history }: { entry: EntryWithPlan; history: EntryChange[] }) {
  const member = useMember();
  const zone = member.company.timeZone;
  const locked = isLocked(member.company, entry.workDate);
  return (
    <>
      <Figures entry={entry} zone={zone} />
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
          <EntryActions id={entry.id} />
        ) : (
          <EntryCorrection entry={entry} />
        ))}
    </>
  );
}
