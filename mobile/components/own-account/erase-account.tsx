import { router } from 'expo-router';
import { useState } from 'react';
import { Button, ConfirmationSheet } from '@/components/ui';
import { useEraseAccount } from '@/hooks/use-own-account';
import { useStanding } from '@/hooks/use-standing';
import { GraveStepSheet } from './grave-step-sheet';

export function EraseAccount() {
  const standing = useStanding();
  const erase = useEraseAccount();
  const [open, setOpen] = useState(false);
  const sheet = { open, onClose: () => setOpen(false) };
  return (
    <>
      <Button label="Delete my account" variant="faint" compact onPress={() => setOpen(true)} />
      {standing.stage === 'member' && standing.staff.isOwner ? (
        <ConfirmationSheet
          {...sheet}
          title="Your company needs an owner"
          message={`Hand ${standing.company.name} to someone else, or delete it. Then you can delete your account.`}
          confirmLabel="Go to Ownership and data"
          variant="primary"
          onConfirm={() => {
            setOpen(false);
            router.push('/ownership');
          }}
        />
      ) : (
        <GraveStepSheet
          {...sheet}
          title="Delete your account?"
          message="Your e-mail and password are erased, and your devices are signed out. A company that you worked for keeps your name, hours and leave. This cannot be undone."
          confirmLabel="Delete account"
          step={erase}
        />
      )}
    </>
  );
}
