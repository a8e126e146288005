import { router } from 'expo-router';
import { Notice } from '@/components/ui';
import { useOpeningStep } from '@/hooks/use-opening-step';
import { useMember } from '@/hooks/use-standing';

function OwnersStep() {
  const step = useOpeningStep();
  return step && <Notice tone="accent" {...step} onPress={() => router.push(step.href)} />;
}

/** Leads a new owner to the first tap. */
export function OpeningStep() {
  const { staff, company } = useMember();
  return staff.isOwner && company.modules.time && <OwnersStep />;
}
