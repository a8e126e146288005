import type { Staff } from '@tallyshift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { describeRole } from '@/lib/staff-words';

const STATUSES = {
  linked: { label: 'Linked', tone: 'success' },
  invited: { label: 'Invited', tone: 'info' },
  archived: { label: 'Archived', tone: 'neutral' },
} as const;

export const AppStatus = ({ person }: { person: Staff }) => (
  <StatusPill {...STATUSES[person.status]} />
);

interface Props {
  person: Staff;
  onPress: () => void;
  /** At the right, or beneath if it takes the full width. */
  children: ReactNode;
}

export function PersonCard({ person, onPress, children }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={person.name} tone={person.status === 'archived' ? 'neutral' : 'accent'} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {person.name}
        </Text>
        <Text variant="detail" color="muted">
          {describeRole(person)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
