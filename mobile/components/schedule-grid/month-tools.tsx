import type { Period } from '@tallyshift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, MonthStepper } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTeamPdf } from '@/hooks/use-schedule-pdf';
import { useTabExit } from '@/hooks/use-tab-exit';
import { useWideWindow } from '@/hooks/use-wide-window';

interface Props {
  month: Period;
  onChange: (month: Period) => void;
  onCopyWeek?: () => void;
  children: ReactNode;
}

export function MonthTools({ month, onChange, onCopyWeek, children }: Props) {
  const wide = useWideWindow();
  const exit = useTabExit();
  const pdf = useTeamPdf();
  const tool = { variant: 'secondary', compact: true, style: !wide && styles.snug } as const;
  return (
    <View style={styles.tools}>
      <View style={wide ? styles.fixed : styles.fill}>
        <MonthStepper month={month} onChange={onChange} brief={!wide} />
      </View>
      <Button
        {...tool}
        label={wide ? 'Copy a week' : 'Copy'}
        aria-label="Copy a week"
        icon={wide ? 'content-copy' : undefined}
        disabled={!onCopyWeek}
        onPress={() => onCopyWeek?.()}
      />
      <Button
        {...tool}
        label={wide ? 'Team PDF' : 'PDF'}
        aria-label="Team PDF"
        icon={wide ? 'print' : undefined}
        busy={pdf.isPending}
        onPress={() => exit(() => pdf.mutate(month.from))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fill: { flexGrow: 4, flexBasis: 140 },
  fixed: { width: 260 },
  snug: { flexGrow: 1, paddingHorizontal: 6 },
});
