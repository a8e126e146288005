import { Button, FailureNotice, Form, Sheet, Text, type SheetState } from '@/components/ui';
import { useGraveStepForm, type GraveStep } from '@/hooks/use-own-account';
import { useStanding } from '@/hooks/use-standing';
import { OwnPasswordField } from './password-fields';

interface Props extends SheetState {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  step: GraveStep;
}

function PasswordAndButtons({ confirmLabel, variant = 'danger', step, onClose }: Props) {
  const standing = useStanding();
  const form = useGraveStepForm(step, onClose);
  return (
    <Form onSubmit={form.submit} account={'user' in standing ? standing.user?.email : undefined}>
      <OwnPasswordField {...form.field('password')} />
      <FailureNotice error={form.failure} onRetry={form.submit} />
      <Button label={confirmLabel} variant={variant} busy={form.saving} onPress={form.submit} />
      <Button label="Cancel" variant="secondary" disabled={form.saving} onPress={onClose} />
    </Form>
  );
}

/** A confirmation that takes the password. What was typed goes when it closes. */
export function GraveStepSheet(props: Props) {
  const { title, message, open, onClose } = props;
  return (
    <Sheet {...{ title, open, onClose }}>
      <Text color="muted">{message}</Text>
      <PasswordAndButtons {...props} />
    </Sheet>
  );
}
