import { StyleSheet, View } from 'react-native';
import { CardDetail, TimeCard } from '@/components/time/time-card';
import { Avatar, Caption, Card, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { showCount, showHours, showMoney } from '@/lib/display';
import type { ReportWithPlan } from '@/lib/reports-api';
import { columnsWithPlan, showPlan } from '@/lib/reports/report-columns';

interface Props {
  report: ReportWithPlan;
  person: ReportWithPlan['people'][number];
  onPress: () => void;
}

function MissingFlag({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <StatusPill
      tone="warning"
      label={count === 1 ? 'Missing clock-out' : `Missing clock-out × ${count}`}
    />
  );
}

export function FiguresCard({ report, person, onPress }: Props) {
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
      figure={pay === undefined ? undefined : showMoney(pay, report.currency)}
      onPress={onPress}
    >
      {details.map((detail) => (
        <CardDetail key={detail} label={detail} />
      ))}
      <MissingFlag count={person.missingClockOuts} />
    </TimeCard>
  );
}

/** Each column's share of the width follows its total's length, so that no amount breaks in two. */
const sizedColumns = (report: ReportWithPlan) =>
  columnsWithPlan(report).map((column) => ({
    ...column,
    style: [styles.cell, { flex: Math.max(8, column.show(report.totals)?.length ?? 0) }],
  }));

export function FiguresTableHead({ report }: { report: ReportWithPlan }) {
  return (
    <View style={[styles.line, styles.head]}>
      <View style={styles.nameCell}>
        <Caption>People</Caption>
      </View>
      {sizedColumns(report).map(({ label, style }) => (
        <Text key={label} aria-hidden variant="small" color="muted" style={style}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function FiguresTableRow({ report, person, onPress }: Props) {
  const cells = sizedColumns(report).map(({ label, show, style }) => ({
    label,
    style,
    value: show(person) ?? 'Hidden',
  }));
  const spoken = [person.name, ...cells.map(({ label, value }) => `${label} ${value}`)];
  if (person.missingClockOuts > 0) spoken.push('Missing clock-out');
  return (
    <Card aria-label={spoken.join(', ')} onPress={onPress} style={[styles.line, styles.tableRow]}>
      <View style={[styles.line, styles.nameCell]}>
        <Avatar name={person.name} size={32} tone="neutral" />
        <View style={[styles.body, styles.wrapping]}>
          <Text variant="strong" numberOfLines={2}>
            {person.name}
          </Text>
          <MissingFlag count={person.missingClockOuts} />
        </View>
      </View>
      {cells.map(({ label, value, style }) => (
        <Text key={label} tabular style={style}>
          {value}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minWidth: 0, rowGap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  head: { paddingHorizontal: space.lg },
  tableRow: { paddingVertical: space.sm },
  nameCell: { flex: 20 },
  cell: { textAlign: 'right' },
});
