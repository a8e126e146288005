import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, CardList } from '@/components/ui';
import { space } from '@/constants/theme';
import { useReport } from '@/hooks/use-report';
import { useWideWindow } from '@/hooks/use-wide-window';
import type { TimeSelection } from '@/lib/time/period-choice';
import { FiguresCard, FiguresTableHead, FiguresTableRow } from './person-figures';
import { ReportBody } from './report-body';

interface Props {
  selection: TimeSelection;
  onOpenPerson: (staffId: string) => void;
  /** What scrolls away above the report. */
  children: ReactNode;
}

export function TeamReport({ selection, onOpenPerson, children }: Props) {
  const query = useReport(selection);
  const wide = useWideWindow();
  const report = query.data;
  const Figures = wide ? FiguresTableRow : FiguresCard;
  return (
    <CardList
      data={report?.people}
      keyExtractor={(person) => person.staffId}
      renderItem={({ item }) =>
        report ? (
          <Figures report={report} person={item} onPress={() => onOpenPerson(item.staffId)} />
        ) : null
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <ReportBody query={query} selection={selection} />
          {report && report.people.length > 0 && (
            <View style={styles.caption}>
              {wide ? <FiguresTableHead report={report} /> : <Caption>People</Caption>}
            </View>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  caption: { paddingVertical: space.sm },
});
