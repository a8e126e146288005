import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import type { RadioAvailability, SendOutcome } from '@/lib/tap-radio';
import { useRadioAvailability } from './use-radio-availability';
import { useServices } from './use-services';

const OUTCOME_MS = 15_000;

export type AttemptStep = RadioAvailability | 'sending' | SendOutcome;

const lacksRadio = (step: AttemptStep) => step === 'disabled' || step === 'missing';

/** One try at handing a fresh token to the recorder over NFC. */
export function useTapAttempt(signToken: () => Promise<string>) {
  const { phone } = useServices().radio;
  const availability = useRadioAvailability('phone');
  const [step, setStep] = useState<AttemptStep>('ready');

  useEffect(() => () => phone.cancel(), [phone]);

  // This morning's "Sent" must not be on screen at tonight's tap.
  useEffect(() => {
    if (step !== 'sent') return;
    const timer = setTimeout(() => setStep('ready'), OUTCOME_MS);
    return () => clearTimeout(timer);
  }, [step]);

  async function start() {
    const radio = await phone.availability();
    if (radio !== 'ready') return setStep(radio);
    setStep('sending');
    const outcome = await signToken().then(
      (token) => phone.send(token),
      () => 'failed' as const,
    );
    setStep(outcome);
    if (outcome === 'cancelled') return;
    void notificationAsync(NotificationFeedbackType[outcome === 'sent' ? 'Success' : 'Error']);
  }

  return {
    step: lacksRadio(step) && availability === 'ready' ? 'ready' : step,
    hasRadio: availability !== 'missing',
    start,
    cancel: () => phone.cancel(),
    dismiss: () => setStep('ready'),
  };
}
