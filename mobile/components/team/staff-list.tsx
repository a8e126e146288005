import type { Staff } from '@tallyshift/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState, CardList, FilterChips, SearchBox, Text } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showMoney } from '@/lib/display';
import { searchFor } from '@/lib/search';
import { describeRole } from '@/lib/staff-words';
import { AppStatus, PersonCard } from './person-card';

export const NOBODY_FOUND = (
  <BlankState icon="search-off" title="Nobody found" line="Try another name." />
);

export function StaffList({
  everyone,
  onRefresh,
}: {
  everyone: Staff[];
  onRefresh: () => Promise<unknown>;
}) {
  const { currency } = useMember().company;
  const [search, setSearch] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const archived = everyone.filter(({ status }) => status === 'archived');
  const current = everyone.filter(({ status }) => status !== 'archived');
  const people = wantsArchived && archived.length > 0 ? archived : current;
  const matches = searchFor(search);
  return (
    <>
      <SearchBox label="Search by name" value={search} onChange={setSearch} />
      {archived.length > 0 && (
        <FilterChips
          label="Show"
          value={wantsArchived}
          onChange={setWantsArchived}
          choices={[
            { value: false, label: 'Current', count: current.length },
            { value: true, label: 'Archived', count: archived.length },
          ]}
        />
      )}
      <CardList
        key={`${wantsArchived} ${search}`}
        data={people.filter(({ name }) => matches(name))}
        keyExtractor={({ id }) => id}
        onRefresh={onRefresh}
        ListEmptyComponent={NOBODY_FOUND}
        renderItem={({ item: person }) => (
          <PersonCard
            person={person}
            detail={describeRole(person)}
            trailing={
              <View style={styles.facts}>
                <AppStatus person={person} />
                <Text variant="detail" color="muted" tabular>
                  {person.hourlyRate ? `${showMoney(person.hourlyRate, currency)}/h` : 'No rate'}
                </Text>
              </View>
            }
            onPress={() => router.push(`/person/${person.id}`)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ facts: { alignItems: 'flex-end', gap: 2 } });
