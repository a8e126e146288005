import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BlankState, Loaded, LoadingCards, Screen } from '@/components/ui';
import { useScheduleTypes } from '@/hooks/use-schedule';
import type { ShownType, ShownTypes } from '@/lib/schedule/type-looks';

interface Props<Type> {
  among: (types: ShownTypes) => Type[];
  /** Gets no type when the address names none, which is how one is added. */
  children: (type: Type | undefined, all: Type[]) => ReactNode;
}

/** Finds the type whose id is in the address, and is the screen until it has. */
export function RoutedType<Type extends ShownType>({ among, children }: Props<Type>) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useScheduleTypes();
  const all = query.data && among(query.data);
  const type = all?.find((candidate) => candidate.id === id);
  if (all && (type || !id)) return children(type, all);
  return (
    <Screen title="Types" back="/schedule-types">
      <Loaded query={query}>
        {() =>
          query.isFetching ? (
            <LoadingCards />
          ) : (
            <BlankState icon="search-off" title="No such type" line="It may have been deleted." />
          )
        }
      </Loaded>
    </Screen>
  );
}
