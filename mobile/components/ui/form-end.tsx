import { useExitGuard } from '@/hooks/use-exit-guard';
import type { FormProgress } from '@/hooks/use-saving-form';
import { Button } from './button';
import { ConfirmationSheet } from './confirmation-sheet';
import { FailureNotice } from './notice';
import { Text } from './text';

interface Props {
  form: FormProgress;
  label: string;
  /** False for a short form: its errors are in sight, and it is quick to fill in again. */
  guarded?: boolean;
}

/** Ends a form: why saving failed, its button, and the question before typed text is discarded. */
export function FormEnd({ form, label, guarded = true }: Props) {
  const leaving = useExitGuard(guarded && form.unsaved);
  return (
    <>
      <FailureNotice error={form.failure} onRetry={form.submit} />
      {guarded && form.invalid && (
        <Text variant="detail" color="danger" centered>
          Check the marked fields.
        </Text>
      )}
      <Button label={label} busy={form.saving} onPress={form.submit} />
      <ConfirmationSheet
        open={leaving.asked}
        title="Discard changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={leaving.leave}
        onClose={leaving.stay}
      />
    </>
  );
}
