import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notice } from '@/components/ui';
import type { AttemptStep } from '@/hooks/use-tap-attempt';
import { TurnOnNfc } from './turn-on-nfc';

type Step = Exclude<AttemptStep, 'ready'>;

const WORDS = {
  sending: {
    tone: 'accent',
    icon: 'contactless',
    title: 'Looking for the recorder',
    detail: 'Hold the back of your phone against it.',
  },
  sent: { tone: 'success', title: 'Sent', detail: 'The recorder shows the result.' },
  'timed-out': {
    tone: 'warning',
    title: 'No recorder found',
    detail: 'Try again a little closer, or show your code.',
  },
  cancelled: { tone: 'neutral', title: 'Cancelled', detail: 'Nothing was sent.' },
  failed: {
    tone: 'danger',
    title: 'Not sent',
    detail: 'Unless the recorder showed your name, try again and hold still.',
  },
} satisfies Partial<Record<Step, ComponentProps<typeof Notice>>>;

function Progress({ step }: { step: keyof typeof WORDS }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(WORDS[step].title), [step]);
  return <Notice {...WORDS[step]} />;
}

export function AttemptNotice({ step }: { step: Step }) {
  return (
    <View role="status">
      {step === 'disabled' || step === 'missing' ? (
        <TurnOnNfc lack={step} advice="You can show your code instead." />
      ) : (
        <Progress step={step} />
      )}
    </View>
  );
}
