import type { Presence } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { showDuration } from '@/lib/display';
import { PRESENCE_LOOKS, presenceHeadline, showPlannedShift } from '@/lib/time/presence-words';

export function PresenceCard({ person, onPress }: { person: Presence; onPress: () => void }) {
  const zone = useMember().company.timeZone;
  const { name, status, shift, lateSeconds } = person;
  const { tone } = PRESENCE_LOOKS[status];
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={name} tone={tone} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.yielding}>
            {name}
          </Text>
          <StatusPill tone={tone} label={presenceHeadline(person, zone)} />
        </View>
        {shift && (
          <View style={styles.line}>
            <Text variant="detail" color="muted" style={styles.yielding}>
              {showPlannedShift(shift, zone)}
            </Text>
            {status !== 'late' && lateSeconds > 0 && (
              <Text variant="detail" color="warning">{`${showDuration(lateSeconds)} late`}</Text>
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  yielding: { flexShrink: 1 },
});
