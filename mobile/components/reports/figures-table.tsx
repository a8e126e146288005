import { StyleSheet, View } from 'react-native';
import { Avatar, Caption, Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { PersonFigures } from '@/lib/reports-api';
import type { TableColumn } from '@/lib/reports/report-columns';
import { MissingFlag } from './missing-flag';

interface Props {
  columns: TableColumn[];
  person: PersonFigures;
  onPress: () => void;
}

export function FiguresTableHead({ columns }: Pick<Props, 'columns'>) {
  return (
    <View style={[styles.line, styles.head]}>
      <View style={styles.nameCell}>
        <Caption>People</Caption>
      </View>
      {columns.map(({ label, flex }) => (
        <Text key={label} aria-hidden variant="small" color="muted" style={[styles.cell, { flex }]}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function FiguresTableRow({ columns, person, onPress }: Props) {
  const cells = columns.map(({ label, show, flex }) => ({
    label,
    flex,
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
      {cells.map(({ label, value, flex }) => (
        <Text key={label} variant="note" tabular style={[styles.cell, { flex }]}>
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
