import { useLocalSearchParams } from 'expo-router';
import { EntryEditor } from '@/components/time/entry-editor';
import { StoredEntry } from '@/components/time/stored-entry';
import { Screen } from '@/components/ui';
import type { EditorParams } from '@/hooks/use-entry-form';

export default function EntryEditorPage() {
  const { id, ...params } = useLocalSearchParams<EditorParams & { id?: string }>();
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
