import { dateField } from '@tallyshift/core';
import { useLocalSearchParams } from 'expo-router';
import { CorrectionForm } from '@/components/corrections/correction-form';
import { StoredEntry } from '@/components/time/stored-entry';
import { Screen } from '@/components/ui';

export default function AskCorrectionPage() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  return id ? (
    <StoredEntry id={id} title="Ask for a correction" back="/">
      {(entry) => <CorrectionForm entry={entry} />}
    </StoredEntry>
  ) : (
    <Screen title="A shift is missing" subtitle="Say when you worked." back="/">
      <CorrectionForm date={dateField.safeParse(date).data} />
    </Screen>
  );
}
