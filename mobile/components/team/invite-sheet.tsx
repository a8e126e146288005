import type { Staff } from '@tallyshift/core';
import { Platform, Share, StyleSheet } from 'react-native';
import { MailInviteButton } from '@/components/mail/mail-invite-button';
import {
  Button,
  Card,
  CopyButton,
  FailureNotice,
  LoadingCards,
  Sheet,
  Text,
  type SheetState,
} from '@/components/ui';
import { space } from '@/constants/theme';
import type { usePersonActions } from '@/hooks/use-person-actions';
import { useMember } from '@/hooks/use-standing';
import { showDateAt } from '@/lib/display';
import { inviteMessage, showInviteCode } from '@/lib/staff-words';

// Most desktop browsers have no share sheet.
const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

function Invitation({ name, code, expiresAt }: { name: string; code: string; expiresAt: string }) {
  const { company } = useMember();
  const until = showDateAt(expiresAt, company.timeZone, 'short');
  const message = inviteMessage({ name, company: company.name, code, until });
  // A browser rejects when the user only closes its share sheet.
  const share = () => Share.share({ message }).catch(() => undefined);
  return (
    <>
      <Card aria-label="Invite code" style={styles.card}>
        <Text variant="display" selectable centered maxFontSizeMultiplier={1.1}>
          {showInviteCode(code)}
        </Text>
        <Text variant="detail" color="muted" centered>
          Works once, until {until}
        </Text>
      </Card>
      {CAN_SHARE && <Button label="Share" icon="share" onPress={share} />}
      <CopyButton
        label="Copy invitation"
        text={message}
        variant={CAN_SHARE ? 'secondary' : 'primary'}
      />
    </>
  );
}

interface Props extends SheetState {
  person: Staff;
  invite: ReturnType<typeof usePersonActions>['invite'];
}

export function InviteSheet({
  person: { id, name, inviteCode, inviteExpiresAt },
  invite,
  ...sheet
}: Props) {
  return (
    <Sheet title={`Invite ${name}`} {...sheet}>
      <Text color="muted">
        They register in Tallyshift and enter this code. The invitation says where to get the app.
      </Text>
      <FailureNotice error={invite.error} onRetry={invite.mutate} />
      {inviteCode && inviteExpiresAt ? (
        <>
          <Invitation name={name} code={inviteCode} expiresAt={inviteExpiresAt} />
          <MailInviteButton staffId={id} onLeave={sheet.onClose} />
          <Button
            label="Replace with a new code"
            variant="quiet"
            compact
            busy={invite.isPending}
            onPress={invite.mutate}
          />
        </>
      ) : (
        !invite.error && <LoadingCards count={2} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.xxl, paddingHorizontal: 0 },
});
