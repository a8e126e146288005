import { useLocalSearchParams } from 'expo-router';
import { EntryEditor } from '@/components/time/entry-editor';
import { BlankState, Loaded, Screen } from '@/components/ui';
import { useEntryToEdit } from '@/hooks/use-entries';
import type { EditorParams } from '@/hooks/use-entry-form';

function StoredEntry({ id, params }: { id: string; params: EditorParams }) {
  const query = useEntryToEdit(id);
  return (
    <Screen title="Edit entry" subtitle={query.data?.staffName} back="/time">
      <Loaded query={query}>
        {(entry) =>
          entry ? (
            <EntryEditor entry={entry} params={params} />
          ) : (
            <BlankState
              icon="delete"
              title="This entry was deleted"
              line="Go back and add a new one."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function EntryEditorPage() {
  const { id, ...params } = useLocalSearchParams<EditorParams & { id?: string }>();
  if (id) return <StoredEntry id={id} params={params} />;
  return (
    <Screen title="New entry" back="/time">
      <EntryEditor params={params} />
    </Screen>
  );
}
