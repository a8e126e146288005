import { View } from 'react-native';
import { Button, FailureNotice, Notice, Sheet, Text, TextField } from '@/components/ui';
import { useLeaveOutlook } from '@/hooks/use-leave';
import { useLeaveStepForm } from '@/hooks/use-leave-forms';
import { CallFailure } from '@/lib/api/failure';
import { showCount, showPeriod } from '@/lib/display';
import { LEAVE_STEPS, type LeaveIntent } from '@/lib/leave/leave-steps';
import { AllowanceFacts } from './outlook-facts';

/** Confirms a step. It lies outside the card, which leaves its list as soon as anyone decides. */
export function StepSheet({ intent, onClose }: { intent: LeaveIntent; onClose: () => void }) {
  const { step, request } = intent;
  const { question, effect, confirm } = LEAVE_STEPS[step];
  const form = useLeaveStepForm(intent, onClose);
  const { data } = useLeaveOutlook(request, step === 'approve');
  const outlook = request.status === 'pending' ? data : undefined;
  const close = () => form.saving || onClose();
  const overtaken =
    form.failure instanceof CallFailure && form.failure.code === 'already_decided'
      ? form.failure
      : undefined;

  if (overtaken) {
    return (
      <Sheet open title="Already decided" onClose={onClose}>
        <Notice tone="info" title={overtaken.message} detail="Nothing else was changed." />
        <Button label="OK" variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet open title={question} onClose={close}>
      <View>
        <Text variant="strong">{request.staffName}</Text>
        <Text variant="note">{`${request.typeName} · ${showCount((outlook ?? request).dates.length, 'day')}`}</Text>
        <Text variant="note">{showPeriod(request)}</Text>
      </View>
      <Text variant="note" color="muted">
        {effect}
      </Text>
      {step === 'approve' && outlook && <AllowanceFacts allowances={outlook.allowances} />}
      {step !== 'withdraw' && (
        <TextField label="Note (optional)" multiline {...form.field('decisionNote')} />
      )}
      <FailureNotice error={form.failure} onRetry={form.submit} />
      <Button
        label={confirm}
        variant={step === 'approve' ? 'primary' : 'danger'}
        busy={form.saving}
        onPress={form.submit}
      />
      <Button label="Not now" variant="secondary" onPress={close} />
    </Sheet>
  );
}
