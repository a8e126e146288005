import { readTimes, unpaidSeconds, type FilledShift, type IsoDate } from '@tallyshift/core';
import { useState } from 'react';
import {
  Button,
  FailureNotice,
  Notice,
  Row,
  RowGroup,
  Sheet,
  showBanner,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useFilling, useFillPreview } from '@/hooks/use-attendance';
import { useToday } from '@/hooks/use-now';
import { useMember } from '@/hooks/use-standing';
import type { PersonPeriod } from '@/lib/attendance-api';
import { showCount, showDate, showDuration } from '@/lib/display';
import { showSpan } from '@/lib/time/entry-words';

function describeShift(shift: FilledShift, zone: string) {
  const times = readTimes(shift);
  const pause = times.breaks.length > 0 ? ` · ${showDuration(unpaidSeconds(times))} break` : '';
  return `${showSpan(times, zone)}${pause}`;
}

interface Props {
  selection: PersonPeriod;
  shifts: FilledShift[];
  onClose: () => void;
}

function FillSheet({ selection, shifts, onClose }: Props) {
  const zone = useMember().company.timeZone;
  const [leftOut, setLeftOut] = useState<Record<IsoDate, boolean>>({});
  const dates = shifts.flatMap(({ date, problem }) => (problem || leftOut[date] ? [] : date));
  const { mutate, isPending, error } = useFilling(selection, () => {
    onClose();
    showBanner('Filled from the schedule');
  });
  return (
    <Sheet open title="Fill from schedule" onClose={onClose}>
      <Text color="muted">Each shift becomes an entry. Switch off any that was not worked.</Text>
      <RowGroup>
        {shifts.map((shift) => {
          const { date, name, problem } = shift;
          const label = `${showDate(date, 'day')} · ${name}`;
          return problem ? (
            <Row key={date} label={label} detail={problem} value="Left out" />
          ) : (
            <SwitchRow
              key={date}
              label={label}
              detail={describeShift(shift, zone)}
              value={!leftOut[date]}
              onChange={(on) => setLeftOut({ ...leftOut, [date]: !on })}
            />
          );
        })}
      </RowGroup>
      <FailureNotice error={error} onRetry={() => mutate(dates)} />
      <Button
        label={`Add ${showCount(dates.length, 'shift')}`}
        disabled={dates.length === 0}
        busy={isPending}
        onPress={() => mutate(dates)}
      />
    </Sheet>
  );
}

/** Shows while a person has finished shifts without an entry. */
export function FillOffer({ selection }: Pick<Props, 'selection'>) {
  const { data: planned = [], refetch } = useFillPreview(selection);
  const today = useToday();
  const shifts = planned.filter(({ date }) => date <= today);
  const [open, setOpen] = useState(false);
  const count = shifts.filter(({ problem }) => !problem).length;
  return (
    <>
      {count > 0 && (
        <Notice
          tone="accent"
          icon="event-available"
          title="Fill from schedule"
          detail={`${showCount(count, 'planned shift')} without an entry`}
          onPress={() => {
            void refetch();
            setOpen(true);
          }}
        />
      )}
      {open && <FillSheet selection={selection} shifts={shifts} onClose={() => setOpen(false)} />}
    </>
  );
}
