import type { Staff } from '@tallyshift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';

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
  detail: string;
  trailing: ReactNode;
  onPress: () => void;
}

export function PersonCard({ person, detail, trailing, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={person.name} tone={person.status === 'archived' ? 'neutral' : 'accent'} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {person.name}
        </Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
