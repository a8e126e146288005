import { readTimes, type EntryChange } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { showWholeEntry } from '@/lib/time/entry-words';

/** An entry's times before and after a change, and why it was made. */
export function TimesChange({
  before,
  after,
  reason,
}: Pick<EntryChange, 'before' | 'after' | 'reason'>) {
  const zone = useMember().company.timeZone;
  const lines = [
    { label: 'Before', text: before && showWholeEntry(readTimes(before), zone), color: 'muted' },
    {
      label: before ? 'After' : 'Times',
      text: after && showWholeEntry(readTimes(after), zone),
      color: 'text',
    },
    { label: 'Reason', text: reason, color: 'text' },
  ] as const;
  return (
    <View style={styles.lines}>
      {lines
        .filter(({ text }) => text)
        .map(({ label, text, color }) => (
          <View key={label} style={styles.line}>
            <Text variant="detail" color="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="detail" color={color} style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  label: { minWidth: 50 },
  text: { flex: 1 },
});
