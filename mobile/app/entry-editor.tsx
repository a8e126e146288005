import { useLocalSearchParams } from 'expo-router';
import { EntryEditor } from '@/components/time/entry-editor';
import { StoredEntry } from '@/components/time/stored-entry';
import { Screen } from '@/components/ui';
import type { EditorParams } from '@/lib/time/entry-routes';

export default function EntryEditorPage() {
  const { id, ...params } = useLocalSearchParams<EditorParams>();
  return id ? (
    <StoredEntry id={id} title="Edit entry" back="/time">
      {(entry) => <EntryEditor entry={entry} params={params} />}
    </StoredEntry>
  ) : (
    <Screen title="New entry" back="/time">
      <EntryEditor params={params} />
    </Screen>
  );
}
