import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, Card, ConfirmationSheet, Row, RowGroup, showBanner, Text } from '@/components/ui';
import { useFeedStep, type FeedStep } from '@/hooks/use-calendar-feed';

// Android's calendar opens no webcal address: there it is added on the calendar's web site.
const CAN_SUBSCRIBE = Platform.OS !== 'android';

const subscribeTo = (address: string) =>
  Linking.openURL(address.replace(/^https?:/, 'webcal:')).catch(() =>
    showBanner('No calendar app opened. Copy the address instead.', 'danger'),
  );

const QUESTIONS = {
  renewFeed: {
    title: 'Renew the address?',
    message: 'The old one stops working at once. Subscribe again with the new one.',
    confirmLabel: 'Renew',
  },
  endFeed: {
    title: 'Turn off the feed?',
    message: 'Its address stops working, and your calendar gets no more changes.',
    confirmLabel: 'Turn off',
  },
};

function StepQuestion({ step, onClose }: { step: FeedStep; onClose: () => void }) {
  const { mutate, isPending, error } = useFeedStep(onClose);
  return (
    <ConfirmationSheet
      open
      {...QUESTIONS[step]}
      busy={isPending}
      error={error}
      onConfirm={() => mutate(step)}
      onClose={onClose}
    />
  );
}

export function FeedControls({ address }: { address: string }) {
  const [copied, setCopied] = useState(false);
  const [step, setStep] = useState<FeedStep>();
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
      <Button
        label={copied ? 'Copied' : 'Copy address'}
        icon={copied ? 'check' : 'content-copy'}
        variant={CAN_SUBSCRIBE ? 'secondary' : 'primary'}
        onPress={() => setStringAsync(address).then(setCopied)}
      />
      <RowGroup footnote="Anyone with the address can see your shifts and leave. Renew it if it gets out.">
        <Row
          icon="autorenew"
          tone="accent"
          label="Renew the address"
          onPress={() => setStep('renewFeed')}
        />
        <Row
          icon="event-busy"
          tone="danger"
          label="Turn off the feed"
          onPress={() => setStep('endFeed')}
        />
      </RowGroup>
      {step && <StepQuestion step={step} onClose={() => setStep(undefined)} />}
    </>
  );
}
