import { ChangeLine } from '@/components/time/entry-history';
import { BlankState, Card, PagedList, Screen, Text } from '@/components/ui';
import { useDeletions } from '@/hooks/use-entries';
import { useRouteSelection } from '@/hooks/use-route-selection';
import { openEntry } from '@/lib/time/entry-routes';

export default function DeletedEntriesPage() {
  const { selection, words } = useRouteSelection();
  return (
    <Screen title="Deleted entries" subtitle={words} back="/" scroll={false}>
      <PagedList
        query={useDeletions(selection)}
        toRows={(changes) => changes}
        keyExtractor={(change) => change.id}
        renderItem={({ item }) => (
          <Card onPress={() => openEntry(item.entryId)}>
            <Text variant="strong">{item.staffName}</Text>
            <ChangeLine change={item} />
          </Card>
        )}
        blank={
          <BlankState
            icon="history"
            title="Nothing was deleted"
            line="A deleted entry is listed here, with who deleted it and why."
          />
        }
      />
    </Screen>
  );
}
