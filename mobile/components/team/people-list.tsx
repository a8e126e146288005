import type { Staff } from '@tallyshift/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState, CardList, SearchBox } from '@/components/ui';
import { space } from '@/constants/theme';
import { searchFor } from '@/lib/search';

export const NOBODY_FOUND = (
  <BlankState icon="search-off" title="Nobody found" line="Try another name." />
);

interface Props {
  people: Staff[];
  cardOf: (person: Staff) => ReactElement;
  /** Lies above the people, and makes way for a search. */
  lead: ReactNode;
  filter?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** People under a search. All but the search scrolls away, so a small screen still shows people. */
export function PeopleList({ people, cardOf, lead, filter, onRefresh }: Props) {
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  return (
    <>
      <SearchBox label="Search by name" value={search} onChange={setSearch} />
      <CardList
        key={search}
        data={people.filter(({ name }) => matches(name))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => cardOf(item)}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View style={styles.header}>
            {search === '' && lead}
            {filter}
            {/* Leaves a gap only if anything shows above it. */}
            <View />
          </View>
        }
        ListEmptyComponent={NOBODY_FOUND}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg } });
