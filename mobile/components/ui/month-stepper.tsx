import { addDays, covers, LIMITS, monthAround, type IsoDate, type Period } from '@tallyshift/core';
import { showDate } from '@/lib/display';
import { Stepper } from './stepper';

const ALL_DATES = { from: LIMITS.firstDate, to: LIMITS.lastDate };

interface Props {
  month: Period;
  onChange: (month: Period) => void;
  detail?: string;
  /** Shortens the month's name. */
  brief?: boolean;
}

/** ‹ a month › */
export function MonthStepper({ month, onChange, detail, brief }: Props) {
  const stepTo = (date: IsoDate) =>
    covers(ALL_DATES, date) ? () => onChange(monthAround(date)) : undefined;
  return (
    <Stepper
      unit="month"
      title={showDate(month.from, brief ? 'shortMonth' : 'month')}
      detail={detail}
      onBack={stepTo(addDays(month.from, -1))}
      onForward={stepTo(addDays(month.to, 1))}
    />
  );
}
