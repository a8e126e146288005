import { MINUTE, termsOn, type IsoDate, type Period } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Row, RowGroup, Totals } from '@/components/ui';
import { space } from '@/constants/theme';
import { showCount, showDate, showDuration } from '@/lib/display';
import { sumUp, typeOn, type PersonPlan } from '@/lib/schedule/person-month';
import { planFigures } from '@/lib/schedule/plan-figures';
import type { ShownType } from '@/lib/schedule/type-looks';
import { showTypeDetail } from '@/lib/schedule/type-words';

function dayDetail(type: ShownType, date: IsoDate) {
  const minutes = type.kind === 'shift' ? termsOn(type.times, date).unpaidBreakMin : 0;
  const pause = minutes > 0 ? `\n${showDuration(minutes * MINUTE)} unpaid break` : '';
  return showTypeDetail(type, date) + pause;
}

export function DaySums({ plan, date }: { plan: PersonPlan; date: IsoDate }) {
  const type = typeOn(plan, date);
  const sums = sumUp(plan, { from: date, to: date });
  return (
    <View role="group" aria-label="The day" style={styles.sums}>
      <RowGroup caption={showDate(date, 'longDay')}>
        {type ? (
          <Row
            leading={<TypeMark type={type} />}
            label={type.name}
            detail={dayDetail(type, date)}
          />
        ) : (
          <Row icon="event-busy" label="Nothing planned" />
        )}
      </RowGroup>
      {type && <Totals items={planFigures(sums, plan.company.currency)} />}
    </View>
  );
}

export function MonthSums({ plan, month }: { plan: PersonPlan; month: Period }) {
  const sums = sumUp(plan, month);
  const planned = sums.counts.length > 0;
  return (
    <View role="group" aria-label="The month" style={styles.sums}>
      <RowGroup caption={`All of ${showDate(month.from, 'month')}`}>
        {sums.counts.map(({ type, days }) => (
          <Row
            key={type.id}
            leading={<TypeMark type={type} size={24} />}
            label={type.name}
            value={showCount(days, type.kind === 'shift' ? 'shift' : 'day')}
          />
        ))}
        {!planned && (
          <Row
            icon="calendar-month"
            label="No shifts yet"
            detail="They show here once the month is planned."
          />
        )}
      </RowGroup>
      {planned && <Totals items={planFigures(sums, plan.company.currency)} />}
    </View>
  );
}

const styles = StyleSheet.create({ sums: { gap: space.sm } });
