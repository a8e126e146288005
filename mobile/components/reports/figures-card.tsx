import { CardDetail, TimeCard } from '@/components/time/time-card';
import { Avatar } from '@/components/ui';
import { showCount, showHours, showMoney } from '@/lib/display';
import type { PersonFigures } from '@/lib/reports-api';
import { showPlan } from '@/lib/reports/report-columns';
import { MissingFlag } from './missing-flag';

interface Props {
  person: PersonFigures;
  currency: string;
  onPress: () => void;
}

export function FiguresCard({ person, currency, onPress }: Props) {
  const { name, pay, workedHours, overtimeHours, unpaidBreakHours, paidOffDays } = person;
  const details = [
    `${showHours(workedHours)} worked`,
    person.plannedHours > 0 && showPlan(person),
    overtimeHours > 0 && `${showHours(overtimeHours)} overtime`,
    unpaidBreakHours > 0 && `${showHours(unpaidBreakHours)} unpaid breaks`,
    paidOffDays > 0 && `${showCount(paidOffDays, 'paid day')} off`,
  ].filter((detail) => detail !== false);
  return (
    <TimeCard
      leading={<Avatar name={name} tone="neutral" />}
      title={name}
      figure={pay === undefined ? undefined : showMoney(pay, currency)}
      onPress={onPress}
    >
      {details.map((detail) => (
        <CardDetail key={detail} label={detail} />
      ))}
      <MissingFlag count={person.missingClockOuts} />
    </TimeCard>
  );
}
