import { AlertOffer } from '@/components/notifications/alert-offer';
import { InboxRow } from '@/components/notifications/inbox-row';
import { BlankState, FailureNotice, GlyphButton, PagedList, Screen } from '@/components/ui';
import { useInbox, useMarkAllRead, useOpenSubject } from '@/hooks/use-inbox';
import { useToday } from '@/hooks/use-now';

export default function Inbox() {
  const today = useToday();
  const inbox = useInbox();
  const openSubject = useOpenSubject();
  const markAll = useMarkAllRead();
  const { unread = 0, latest = '0' } = inbox.data?.pages[0] ?? {};
  const readAll = () => markAll.mutate({ through: latest });
  return (
    <Screen
      title="Notifications"
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      back="/"
      scroll={false}
      actions={
        unread > 0 && <GlyphButton icon="done-all" label="Mark all as read" onPress={readAll} />
      }
    >
      <PagedList
        query={inbox}
        toRows={(rows) => rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => (
          <InboxRow row={item} today={today} onPress={() => openSubject(item)} />
        )}
        header={
          <>
            <AlertOffer />
            {!inbox.error && <FailureNotice error={markAll.error} onRetry={readAll} />}
          </>
        }
        blank={
          <BlankState
            icon="notifications"
            title="No notifications"
            line="Changes to your schedule and news of requests show here."
          />
        }
      />
    </Screen>
  );
}
