import { MINUTE, toSeconds, type Recorder } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ConfirmationSheet, showBanner, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { useMember } from '@/hooks/use-standing';
import { useWrite } from '@/hooks/use-write';
import { showDateAt, showMoment } from '@/lib/display';

/** A running recorder calls every minute. */
const SILENT_AFTER = 5 * MINUTE;

export function RecorderCard({ id, name, createdAt, createdByName, lastHeardAt }: Recorder) {
  const { api } = useServices();
  const { timeZone } = useMember().company;
  const silent = useNow(MINUTE) - toSeconds(lastHeardAt) > SILENT_AFTER;
  const [asking, setAsking] = useState(false);
  const revoke = useWrite(() => api.revokeRecorder({ params: { id } }), {
    onSuccess() {
      setAsking(false);
      showBanner(`${name} was revoked`);
    },
  });

  return (
    <Card aria-label={name}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.fill}>
          {name}
        </Text>
        <StatusPill label={silent ? 'Offline' : 'Online'} tone={silent ? 'warning' : 'success'} />
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="detail">Last heard {showMoment(lastHeardAt, timeZone)}</Text>
          <Text variant="detail" color="muted">
            Set up by {createdByName}, {showDateAt(createdAt, timeZone)}
          </Text>
        </View>
        <Button
          label="Revoke"
          aria-label={`Revoke ${name}`}
          variant="secondary"
          compact
          onPress={() => setAsking(true)}
        />
      </View>
      <ConfirmationSheet
        open={asking}
        title={`Revoke ${name}?`}
        message="It stops being a recorder and goes to sign-in. Any taps that it has not sent stay on it until someone who manages time signs in there."
        confirmLabel="Revoke"
        busy={revoke.isPending}
        error={revoke.error}
        onConfirm={() => revoke.mutate()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
