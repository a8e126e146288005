import type { Staff } from '@tallyshift/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BlankState, Loaded, LoadingCards, Screen } from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';

/** Finds the person whose id is in the address, and is the screen until it has. */
export function RoutedPerson({ children }: { children: (person: Staff) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEveryone();
  const person = query.data?.find((candidate) => candidate.id === id);
  if (person) return children(person);
  return (
    <Screen title="Team" back="/team">
      <Loaded query={query}>
        {() =>
          query.isFetching ? (
            <LoadingCards />
          ) : (
            <BlankState
              icon="person-off"
              title="No such person"
              line="Go back to see who is on your team."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
