import { useState } from 'react';
import { ConfirmationSheet, Row } from '@/components/ui';
import { useSignOutOthers } from '@/hooks/use-own-account';
import { showCount } from '@/lib/display';

export function OtherDevicesRow({ count }: { count: number }) {
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useSignOutOthers(() => setAsking(false));
  return (
    <>
      {count === 0 ? (
        <Row icon="devices" label="Other devices" value="None" />
      ) : (
        <Row
          icon="devices"
          label="Sign out other devices"
          detail={`Signed in on ${showCount(count, 'other device')}`}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmationSheet
        open={asking}
        title="Sign out other devices?"
        message="Do this when a phone is lost or replaced. It can then neither open your account nor clock you in. This device and the recorders stay as they are."
        confirmLabel="Sign them out"
        busy={isPending}
        error={error}
        onConfirm={mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
