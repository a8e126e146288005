import { router } from 'expo-router';
import { Notice } from '@/components/ui';
import { useAwaitsFirstTap, useOpeningStep } from '@/hooks/use-opening-step';

function StepNotice() {
  const step = useOpeningStep();
  return step && <Notice tone="accent" {...step} onPress={() => router.push(step.href)} />;
}

/** Leads a new owner to the first tap. */
export function OpeningStep() {
  return useAwaitsFirstTap() && <StepNotice />;
}
