import type { OwnAccount } from '@tallyshift/core';
import { router } from 'expo-router';
import { FailureNotice, Loaded, Row, RowGroup, SwitchRow } from '@/components/ui';
import { useMailCopiesSwitch, useOwnAccount } from '@/hooks/use-own-account';
import { OtherDevicesRow } from './other-devices-row';

function MailRows({ emailConfirmed, mailCopies }: OwnAccount) {
  const copies = useMailCopiesSwitch();
  return (
    <>
      <RowGroup caption="Mail">
        {emailConfirmed ? (
          <SwitchRow
            icon="mail"
            label="Mail unread notifications"
            detail="When one has waited 15 minutes"
            value={mailCopies}
            disabled={copies.isPending}
            onChange={copies.mutate}
          />
        ) : (
          <Row
            icon="mark-email-unread"
            label="Confirm your e-mail"
            detail="To get unread notifications by mail"
            onPress={() => router.push('/confirm-address')}
          />
        )}
      </RowGroup>
      <FailureNotice
        error={copies.error}
        onRetry={() => copies.mutate(Boolean(copies.variables))}
      />
    </>
  );
}

export function OwnAccountRows() {
  return (
    <Loaded query={useOwnAccount()} placeholders={2}>
      {(account) => (
        <>
          {account.serverSendsMail && <MailRows {...account} />}
          <RowGroup caption="Signing in">
            <Row
              icon="alternate-email"
              label="Change e-mail"
              onPress={() => router.push('/replace-address')}
            />
            <Row
              icon="password"
              label="Change password"
              onPress={() => router.push('/replace-password')}
            />
            <OtherDevicesRow count={account.otherSignIns} />
          </RowGroup>
        </>
      )}
    </Loaded>
  );
}
