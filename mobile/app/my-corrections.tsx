import { CorrectionCard } from '@/components/corrections/correction-card';
import { BlankState, PagedList, Screen } from '@/components/ui';
import { useOwnCorrections } from '@/hooks/use-corrections';
import { useMarkSeen } from '@/hooks/use-mark-seen';

export default function MyCorrectionsPage() {
  const query = useOwnCorrections();
  useMarkSeen('correctionDecision', query);
  return (
    <Screen title="My corrections" back="/" scroll={false}>
      <PagedList
        query={query}
        toRows={(requests) => requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CorrectionCard request={item} />}
        blank={
          <BlankState
            icon="edit-note"
            title="No requests"
            line="If an entry is wrong, open it in My Time and ask for a correction."
          />
        }
      />
    </Screen>
  );
}
