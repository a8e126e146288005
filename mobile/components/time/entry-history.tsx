import type { EntryChange } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { RowGroup, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { showDateAt, showMoment, showTimeAt } from '@/lib/display';
import { changeHeadline, onlyEnds } from '@/lib/time/entry-words';
import { TimesChange } from './times-change';

export function ChangeLine({ change }: { change: EntryChange }) {
  const zone = useMember().company.timeZone;
  const made = `${showDateAt(change.at, zone)}, ${showTimeAt(change.at, zone)}`;
  return (
    <>
      <View style={styles.head}>
        <Text variant="label" style={styles.headline}>
          {changeHeadline(change)}
        </Text>
        <Text variant="detail" color="muted">
          {change.cause === 'tap' ? `Received ${showMoment(change.at, zone)}` : made}
        </Text>
      </View>
      <TimesChange {...change} before={onlyEnds(change) ? null : change.before} />
    </>
  );
}

export function EntryHistory({ history }: { history: EntryChange[] }) {
  return (
    <RowGroup caption="History">
      {[...history].reverse().map((change) => (
        <View key={change.id} style={styles.change}>
          <ChangeLine change={change} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  change: { gap: space.sm, padding: space.lg },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  headline: { flexShrink: 1 },
});
