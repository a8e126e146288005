import { router } from 'expo-router';
import { TeamReport } from '@/components/reports/team-report';
import { ReviewWarning } from '@/components/review/review-warning';
import { TabScreen } from '@/components/shell/tab-screen';
import { OpeningStep } from '@/components/team/opening-step';
import { EntryList } from '@/components/time/entry-list';
import { FillOffer } from '@/components/time/fill-offer';
import { PeriodFilter } from '@/components/time/period-filter';
import { PersonChip } from '@/components/time/person-choice';
import { PresenceBoard } from '@/components/today/presence-board';
import { AddButton, Button, Segments } from '@/components/ui';
import { useSegment } from '@/hooks/use-segment';
import { useTimeFilter } from '@/hooks/use-time-filter';
import { openEntryEditor } from '@/lib/time/entry-routes';

const VIEWS = [
  { value: 'today', label: 'Today' },
  { value: 'entries', label: 'Entries' },
  { value: 'report', label: 'Report' },
] as const;

export default function TimeTab() {
  const [view, setView] = useSegment(VIEWS);
  const filter = useTimeFilter('week');
  const { selection, dateOnShow } = filter;
  const filters = (
    <PeriodFilter filter={filter}>
      <PersonChip filter={filter} />
    </PeriodFilter>
  );
  const addEntry = () => openEntryEditor({ staffId: selection.staffId, date: dateOnShow });
  const showEntriesOf = (staffId: string) => {
    filter.setStaffId(staffId);
    setView('entries');
  };
  const showWeekOf = (staffId: string) => {
    filter.showCurrent('week');
    showEntriesOf(staffId);
  };

  return (
    <TabScreen
      title="Time"
      width="wide"
      scroll={false}
      actions={
        <Button label="My Time" variant="tinted" compact onPress={() => router.push('/my-hours')} />
      }
      floating={view === 'entries' && <AddButton label="Add entry" onPress={addEntry} />}
    >
      <Segments label="Time views" choices={VIEWS} value={view} onChange={setView} />
      {view === 'today' && (
        <PresenceBoard onOpenPerson={showWeekOf}>
          <OpeningStep />
          <ReviewWarning />
        </PresenceBoard>
      )}
      {view === 'entries' && (
        <EntryList selection={selection}>
          {filters}
          <ReviewWarning />
          {selection.staffId !== undefined && (
            <FillOffer selection={{ ...selection, staffId: selection.staffId }} />
          )}
        </EntryList>
      )}
      {view === 'report' && (
        <TeamReport selection={selection} onOpenPerson={showEntriesOf}>
          {filters}
          <ReviewWarning selection={selection} />
        </TeamReport>
      )}
    </TabScreen>
  );
}
