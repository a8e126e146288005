import { useEffect, useEffectEvent } from 'react';
import { Button, Form, Notice, Sheet, Text } from '@/components/ui';
import { useRecorderExit } from '@/hooks/use-recorder-exit';
import { PinField } from './pin-field';
import { unsentTapsTitle } from './unsent-taps';

const ABANDONED_MS = 60_000;

export function ExitSheet({ waiting, onClose }: { waiting: number; onClose: () => void }) {
  const { field, blocked, submit } = useRecorderExit();

  const giveUp = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => giveUp(), ABANDONED_MS);
    return () => clearTimeout(timer);
  }, [field.value]);

  return (
    <Sheet open title="Leave recorder mode" onClose={onClose}>
      <Text color="muted">This device stops taking taps and goes back to sign-in.</Text>
      {waiting > 0 && (
        <Notice
          tone="warning"
          title={unsentTapsTitle(waiting)}
          detail="Nothing is lost. Sending goes on when someone who manages time signs in here."
        />
      )}
      <Form onSubmit={submit}>
        <PinField label="PIN" autoFocus {...field} />
      </Form>
      <Button label="Leave" disabled={blocked} onPress={submit} />
    </Sheet>
  );
}
