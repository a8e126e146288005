import type { Period } from '@tallyshift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, MonthStepper } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTeamPdf } from '@/hooks/use-schedule-pdf';
import { useSideways } from '@/hooks/use-sideways';
import { useTabExit } from '@/hooks/use-tab-exit';
import { useTextScale } from '@/hooks/use-text-scale';
import { useWideWindow } from '@/hooks/use-wide-window';

interface Props {
  month: Period;
  onChange: (month: Period) => void;
  /** There is nothing to copy or print. */
  blank: boolean;
  onCopyWeek?: () => void;
  children: ReactNode;
}

export function MonthTools({ month, onChange, blank, onCopyWeek, children }: Props) {
  const sideways = useSideways();
  const wide = useWideWindow() && !sideways;
  const scale = useTextScale();
  const exit = useTabExit();
  const pdf = useTeamPdf();
  const tool = {
    variant: 'secondary',
    compact: true,
    style: !wide && [styles.snug, !sideways && styles.stretch],
  } as const;
  const narrow = sideways ? { minWidth: 176 * scale } : { flexGrow: 4, flexBasis: 140 * scale };
  return (
    <View style={styles.tools}>
      <View style={wide ? { width: 260 * scale } : narrow}>
        <MonthStepper month={month} onChange={onChange} brief={!wide} />
      </View>
      <Button
        {...tool}
        label={wide ? 'Copy a week' : 'Copy'}
        aria-label="Copy a week"
        icon={wide ? 'content-copy' : undefined}
        disabled={blank || !onCopyWeek}
        onPress={() => onCopyWeek?.()}
      />
      <Button
        {...tool}
        label={wide ? 'Team PDF' : 'PDF'}
        aria-label="Team PDF"
        icon={wide ? 'print' : undefined}
        disabled={blank}
        busy={pdf.isPending}
        onPress={() => exit(() => pdf.mutate(month.from))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  snug: { paddingHorizontal: 6 },
  stretch: { flexGrow: 1 },
});
