import type { Staff } from '@tallyshift/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMember } from '@/hooks/use-standing';
import { useLargeText } from '@/hooks/use-text-scale';
import { showMoney } from '@/lib/display';
import { OpeningStep } from './opening-step';
import { PeopleList } from './people-list';
import { AppStatus, PersonCard } from './person-card';

function StaffCard({ person }: { person: Staff }) {
  const { currency } = useMember().company;
  return (
    <PersonCard person={person} onPress={() => router.push(`/person/${person.id}`)}>
      <View style={useLargeText() ? styles.beneath : styles.beside}>
        <AppStatus person={person} />
        <Text variant="detail" color="muted" tabular>
          {person.hourlyRate ? `${showMoney(person.hourlyRate, currency)}/h` : 'No rate'}
        </Text>
      </View>
    </PersonCard>
  );
}

interface Props {
  everyone: Staff[];
  onRefresh: () => Promise<unknown>;
}

export function StaffList({ everyone, onRefresh }: Props) {
  const [wantsArchived, setWantsArchived] = useState(false);
  const archived = everyone.filter(({ status }) => status === 'archived');
  const current = everyone.filter(({ status }) => status !== 'archived');
  return (
    <PeopleList
      people={wantsArchived && archived.length > 0 ? archived : current}
      cardOf={(person) => <StaffCard person={person} />}
      lead={<OpeningStep />}
      filter={
        archived.length > 0 && (
          <FilterChips
            label="Show"
            value={wantsArchived}
            onChange={setWantsArchived}
            choices={[
              { value: false, label: 'Current', count: current.length },
              { value: true, label: 'Archived', count: archived.length },
            ]}
          />
        )
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-end', gap: 2 },
  beneath: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
