import { useLocalSearchParams } from 'expo-router';
import { EntryDetails } from '@/components/time/entry-details';
import { EntryHistory } from '@/components/time/entry-history';
import { Loaded, Notice, Screen } from '@/components/ui';
import { useEntryRecord } from '@/hooks/use-entries';
import { showDate } from '@/lib/display';

export default function EntryPage() {
  const query = useEntryRecord(useLocalSearchParams<{ id: string }>().id);
  const whose = query.data?.entry ?? query.data?.history.at(-1);
  return (
    <Screen
      title={whose?.staffName ?? 'Entry'}
      pageTitle={whose && `Entry: ${whose.staffName}`}
      subtitle={whose && showDate(whose.workDate, 'longDay')}
      back="/"
    >
      <Loaded query={query}>
        {({ entry, history }) => (
          <>
            {entry ? (
              <EntryDetails entry={entry} history={history} />
            ) : (
              <Notice
                tone="neutral"
                icon="delete"
                title="Deleted"
                detail="This entry counts in no report."
              />
            )}
            <EntryHistory history={history} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
