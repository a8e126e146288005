import type { Presence } from '@tallyshift/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOBODY_FOUND } from '@/components/team/people-list';
import { GroupCaption } from '@/components/time/group-caption';
import { BlankState, CardList, FilterChips, Loaded, SearchBox, Totals } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePresence } from '@/hooks/use-attendance';
import { showNumber } from '@/lib/display';
import { searchFor } from '@/lib/search';
import { openEntry } from '@/lib/time/entry-routes';
import { byPresence, PRESENCE_LOOKS } from '@/lib/time/presence-words';
import { PresenceCard } from './presence-card';

/** From this many people on, the list can be searched and narrowed. */
const CROWD = 20;

function HeadCount({ people }: { people: Presence[] }) {
  const planned = people.some(({ shift }) => shift);
  const statuses = planned ? (['in', 'late', 'absent', 'due'] as const) : (['in', 'left'] as const);
  const items = statuses.map((status) => {
    const count = people.filter((person) => person.status === status).length;
    const { label, tone } = PRESENCE_LOOKS[status];
    return { label, value: showNumber(count), color: count > 0 ? tone : ('muted' as const) };
  });
  return <Totals items={items} />;
}

interface Props {
  /** For someone who has no entry to open. */
  onOpenPerson: (staffId: string) => void;
  /** What scrolls away above the people. */
  children: ReactNode;
}

export function PresenceBoard({ onOpenPerson, children }: Props) {
  const query = usePresence();
  const [search, setSearch] = useState('');
  const [wanted, setWanted] = useState<Presence['status']>();
  const people = query.data?.people ?? [];
  const groups = byPresence(people);
  const only = groups.find(({ status }) => status === wanted);
  const matches = searchFor(search);
  const rows = byPresence((only?.people ?? people).filter(({ name }) => matches(name))).flatMap(
    (group) => [`${group.label} · ${group.people.length}`, ...group.people],
  );
  const choices = groups.map(({ status, label }) => ({ value: status, label }));

  const overview = () =>
    people.length === 0 ? (
      <BlankState
        icon="wb-sunny"
        title="Nobody is in yet"
        line="People appear here by themselves as they clock in."
      />
    ) : (
      <>
        <HeadCount people={people} />
        {(people.length >= CROWD || search !== '' || only) && (
          <>
            <SearchBox label="Search by name" value={search} onChange={setSearch} />
            <FilterChips
              label="Show"
              choices={[{ value: undefined, label: 'Everyone' }, ...choices]}
              value={only?.status}
              onChange={setWanted}
            />
          </>
        )}
        {rows.length === 0 && NOBODY_FOUND}
      </>
    );

  return (
    <CardList
      data={rows}
      onRefresh={query.refetch}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.staffId)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <GroupCaption>{item}</GroupCaption>
        ) : (
          <PresenceCard
            person={item}
            onPress={() => (item.entryId ? openEntry(item.entryId) : onOpenPerson(item.staffId))}
          />
        )
      }
      ListHeaderComponent={
        <View style={styles.overview}>
          {children}
          <Loaded query={query}>{overview}</Loaded>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md, paddingBottom: space.sm },
});
