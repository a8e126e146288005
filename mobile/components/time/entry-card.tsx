import { readTimes, type TimeEntry } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { showDuration } from '@/lib/display';
import { openEntry } from '@/lib/time/entry-routes';
import { showSpan } from '@/lib/time/entry-words';
import { Mark, OpenEntryPill, originOf } from './entry-marks';

/** `own` leaves the person out, for a list that is all the reader's. */
export function EntryCard({ entry, own }: { entry: TimeEntry; own?: boolean }) {
  const span = showSpan(readTimes(entry), useMember().company.timeZone);
  const { staffName, workedSeconds, overtimeSeconds, unpaidBreakSeconds } = entry;
  return (
    <Card onPress={() => openEntry(entry.id)} style={styles.card}>
      {!own && <Avatar name={staffName} tone="neutral" />}
      <View style={styles.body}>
        <View style={styles.top}>
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {own ? span : staffName}
          </Text>
          {entry.end ? (
            <Text variant="action" tabular>
              {showDuration(workedSeconds)}
            </Text>
          ) : (
            <OpenEntryPill entry={entry} />
          )}
        </View>
        <View style={styles.marks}>
          {!own && (
            <Text variant="detail" color="muted">
              {span}
            </Text>
          )}
          <Mark {...originOf(entry)} />
          {unpaidBreakSeconds > 0 && (
            <Mark icon="free-breakfast" label={`${showDuration(unpaidBreakSeconds)} break`} />
          )}
          {overtimeSeconds > 0 && (
            <Mark
              icon="more-time"
              color="accent"
              label={`${showDuration(overtimeSeconds)} overtime`}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  body: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, minWidth: 0 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
});
