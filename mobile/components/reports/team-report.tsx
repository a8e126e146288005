import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Caption, CardList } from '@/components/ui';
import { space } from '@/constants/theme';
import { useReportWithPlan } from '@/hooks/use-report';
import { useMember } from '@/hooks/use-standing';
import { useWideWindow } from '@/hooks/use-wide-window';
import { tableColumns } from '@/lib/reports/report-columns';
import { mayOpen } from '@/lib/route-access';
import type { TimeSelection } from '@/lib/time/period-choice';
import { FiguresCard } from './figures-card';
import { FiguresTableHead, FiguresTableRow } from './figures-table';
import { ReportBody } from './report-body';

interface Props {
  selection: TimeSelection;
  onOpenPerson: (staffId: string) => void;
  /** What scrolls away above the report. */
  children: ReactNode;
}

export function TeamReport({ selection, onOpenPerson, children }: Props) {
  const query = useReportWithPlan(selection);
  const wide = useWideWindow();
  const mayClose = mayOpen(useMember(), 'close-period');
  const { from, to } = selection;
  const report = query.data;
  const columns = wide && report && tableColumns(report);
  return (
    <CardList
      data={report?.people}
      keyExtractor={(person) => person.staffId}
      renderItem={({ item }) => {
        if (!report) return null;
        const row = { person: item, onPress: () => onOpenPerson(item.staffId) };
        return columns ? (
          <FiguresTableRow columns={columns} {...row} />
        ) : (
          <FiguresCard currency={report.currency} {...row} />
        );
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <ReportBody query={query} selection={selection}>
            {mayClose && (
              <Button
                label="Close a period"
                icon="lock"
                variant="quiet"
                compact
                onPress={() => router.push({ pathname: '/close-period', params: { from, to } })}
              />
            )}
          </ReportBody>
          {report && report.people.length > 0 && (
            <View style={styles.caption}>
              {columns ? <FiguresTableHead columns={columns} /> : <Caption>People</Caption>}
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
