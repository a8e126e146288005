import { Linking, Platform } from 'react-native';
import { Button, Card, CopyButton, QuestionRow, RowGroup, showBanner, Text } from '@/components/ui';
import { useFeedStep } from '@/hooks/use-calendar-feed';

// Android's calendar opens no webcal address: there it is added on the calendar's web site.
const CAN_SUBSCRIBE = Platform.OS !== 'android';

const subscribeTo = (address: string) =>
  Linking.openURL(address.replace(/^https?:/, 'webcal:')).catch(() =>
    showBanner('No calendar app opened. Copy the address instead.', 'danger'),
  );

export function FeedControls({ address }: { address: string }) {
  const renew = useFeedStep('renewFeed');
  const end = useFeedStep('endFeed');
  return (
    <>
      <Card aria-label="Your address">
        <Text variant="label" selectable>
          {address}
        </Text>
        <Text variant="detail" color="muted">
          In Google Calendar or Outlook on the web, add a calendar from a URL and paste this.
          Calendars can take some hours to show a change.
        </Text>
      </Card>
      {CAN_SUBSCRIBE && (
        <Button label="Subscribe" icon="event-available" onPress={() => subscribeTo(address)} />
      )}
      <CopyButton
        label="Copy address"
        text={address}
        variant={CAN_SUBSCRIBE ? 'secondary' : 'primary'}
      />
      <RowGroup footnote="Anyone with the address can see your shifts and leave. Renew it if it gets out.">
        <QuestionRow
          icon="autorenew"
          tone="accent"
          label="Renew the address"
          question={{
            title: 'Renew the address?',
            message: 'The old one stops working at once. Subscribe again with the new one.',
            confirmLabel: 'Renew',
          }}
          write={renew}
        />
        <QuestionRow
          icon="event-busy"
          tone="danger"
          label="Turn off the feed"
          question={{
            title: 'Turn off the feed?',
            message: 'Its address stops working, and your calendar gets no more changes.',
            confirmLabel: 'Turn off',
          }}
          write={end}
        />
      </RowGroup>
    </>
  );
}
