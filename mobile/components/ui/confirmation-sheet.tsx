import { Button } from './button';
import { FailureNotice } from './notice';
import { Sheet, type SheetState } from './sheet';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

interface Props extends SheetState, Question {
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  busy?: boolean;
  /** Why the last try failed. A banner would be hidden behind the sheet. */
  error?: Error | null;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  busy,
  error,
  onConfirm,
  ...sheet
}: Props) {
  return (
    <Sheet {...sheet}>
      <Text color="muted">{message}</Text>
      <FailureNotice error={error} onRetry={onConfirm} />
      <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
