import type { TimeEntry } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { Icon, StatusPill, Text, type IconName } from '@/components/ui';
import { space, type ColorName } from '@/constants/theme';

/** How an entry came to be as it is. */
export function originOf({ editedBy, source }: TimeEntry): { icon: IconName; label: string } {
  if (editedBy) return { icon: 'edit', label: 'Edited' };
  return source === 'manual'
    ? { icon: 'keyboard', label: 'Typed' }
    : { icon: 'tap-and-play', label: 'Tapped' };
}

export function Mark({
  icon,
  label,
  color = 'muted',
}: {
  icon: IconName;
  label: string;
  color?: ColorName;
}) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="detail" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function OpenEntryPill({ entry }: { entry: TimeEntry }) {
  if (entry.missingClockOut) return <StatusPill tone="warning" label="Missing clock-out" />;
  return <StatusPill tone="success" label="Running" />;
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
