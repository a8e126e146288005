import { FeedControls } from '@/components/calendar-feed/feed-controls';
import { BlankState, FailureNotice, Loaded, Screen } from '@/components/ui';
import { useFeedAddress, useFeedStep } from '@/hooks/use-calendar-feed';

export default function CalendarFeedPage() {
  const { mutate: turnOn, isPending, error } = useFeedStep('renewFeed');
  return (
    <Screen title="Calendar feed" back="/account">
      <Loaded query={useFeedAddress()} placeholders={2}>
        {(address) =>
          address ? (
            <FeedControls address={address} />
          ) : (
            <>
              <BlankState
                icon="event-repeat"
                title="Your shifts in your own calendar"
                line="You get a secret address. Your calendar reads your shifts and leave from it, and follows their changes."
                action={{ label: 'Turn on', busy: isPending, onPress: turnOn }}
              />
              <FailureNotice error={error} onRetry={turnOn} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
