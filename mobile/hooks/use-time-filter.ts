import { covers } from '@tallyshift/core';
import { useState } from 'react';
import {
  neighbourOf,
  periodAround,
  type PeriodChoice,
  type TimeSelection,
} from '@/lib/time/period-choice';
import { useToday } from './use-now';
import { useMember } from './use-standing';

type Unit = 'week' | 'month';

export type TimeFilter = ReturnType<typeof useTimeFilter>;

/** The period and person on show. The current week or month moves on with the calendar. */
export function useTimeFilter(first: Unit | PeriodChoice, firstStaffId?: string) {
  const { company } = useMember();
  const today = useToday();
  const [chosen, setChosen] = useState<Unit | PeriodChoice>(first);
  const [staffId, setStaffId] = useState(firstStaffId);

  const around = (unit: Unit, date: string) => periodAround(unit, date, company);
  const period = typeof chosen === 'string' ? around(chosen, today) : chosen;
  const setPeriod = (next: PeriodChoice) =>
    setChosen(
      next.unit !== 'custom' && next.from === around(next.unit, today).from ? next.unit : next,
    );
  const selection: TimeSelection = {
    from: period.from,
    to: period.to,
    ...(staffId && { staffId }),
  };
  const dateOnShow = covers(period, today) ? today : period.from;

  return {
    period,
    dateOnShow,
    selection,
    isCurrent: typeof chosen === 'string',
    setPeriod,
    setStaffId,
    showCurrent: (unit: Unit) => setChosen(unit),
    /** What steps to the period before or after, if there is one. */
    stepper(direction: 1 | -1) {
      const next = neighbourOf(period, direction, company);
      return next && (() => setPeriod(next));
    },
    /** Another unit stays near the dates on show, and the same one again leads back to today. */
    setUnit: (unit: Unit) => setPeriod(around(unit, unit === period.unit ? today : dateOnShow)),
  };
}
