import type { IsoDate, TimeEntry } from '@tallyshift/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BlankState, Button, PagedList } from '@/components/ui';
import { useEntries } from '@/hooks/use-entries';
import { useToday } from '@/hooks/use-now';
import { showDate } from '@/lib/display';
import { underDayCaptions } from '@/lib/time/day-rows';
import type { TimeSelection } from '@/lib/time/period-choice';
import { EntryCard } from './entry-card';
import { GroupCaption } from './group-caption';

function DayCaption({ date }: { date: IsoDate }) {
  const day = showDate(date, 'longDay');
  return <GroupCaption>{date === useToday() ? `Today · ${day}` : day}</GroupCaption>;
}

const openDeletions = (params: TimeSelection) =>
  router.push({ pathname: '/deleted-entries', params });

interface Props {
  selection: TimeSelection;
  own?: boolean;
  /** What scrolls away above the entries. */
  children: ReactNode;
}

export function EntryList({ selection, own, children }: Props) {
  return (
    <PagedList
      query={useEntries(selection)}
      toRows={underDayCaptions<TimeEntry>}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? <DayCaption date={item} /> : <EntryCard entry={item} own={own} />
      }
      header={children}
      blank={
        <BlankState
          icon="schedule"
          title="No entries in this period"
          line={
            own
              ? 'Your hours appear here once you tap at the recorder.'
              : 'Taps at the recorder appear here by themselves. You can also add an entry.'
          }
        />
      }
      footer={
        <Button
          label="Deleted entries"
          icon="history"
          variant="quiet"
          compact
          style={styles.link}
          onPress={() => openDeletions(selection)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center' } });
