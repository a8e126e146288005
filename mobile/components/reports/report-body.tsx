import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState, Loaded } from '@/components/ui';
import { space } from '@/constants/theme';
import type { useReportWithPlan } from '@/hooks/use-report';
import { useWideWindow } from '@/hooks/use-wide-window';
import type { TimeSelection } from '@/lib/time/period-choice';
import { ExportButton } from './export-button';
import { PlanMeter } from './plan-meter';
import { ReportSummary } from './report-summary';

/** A report's totals, chart and export, or why there are none. */
export function ReportBody({
  query,
  selection,
  children,
}: {
  query: ReturnType<typeof useReportWithPlan>;
  selection: TimeSelection;
  /** Further actions, after the export. */
  children?: ReactNode;
}) {
  const wide = useWideWindow();
  return (
    <Loaded query={query}>
      {(report) =>
        report.people.length === 0 ? (
          <BlankState
            icon="bar-chart"
            title="No hours in this period"
            line="Choose another period to see hours and pay."
          />
        ) : (
          <>
            <ReportSummary report={report} />
            <PlanMeter totals={report.totals} />
            <View style={[styles.actions, wide && styles.sideBySide]}>
              <ExportButton selection={selection} />
              {children}
            </View>
          </>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'center' },
});
