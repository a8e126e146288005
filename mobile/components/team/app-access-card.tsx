import type { Staff } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FailureNotice, showBanner, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useEveryone } from '@/hooks/use-everyone';
import { usePersonActions } from '@/hooks/use-person-actions';
import { InviteSheet } from './invite-sheet';
import { AppStatus } from './person-card';

function describeAccess({ status, email, inviteCode }: Staff) {
  if (status === 'linked') return `Signs in as ${email}`;
  if (status === 'archived') return 'Cannot use the app or clock in. Their hours stay in reports.';
  return inviteCode
    ? 'Their invite code has not been used yet.'
    : 'They have no invite code. With the app they clock in by phone. Without it, you enter their hours.';
}

function InviteButton({ person }: { person: Staff }) {
  const { invite } = usePersonActions(person);
  const [open, setOpen] = useState(false);
  useEveryone({ watch: person.inviteCode !== null });
  const show = () => {
    // A code that was already sent must keep working.
    if (!person.inviteCode) invite.mutate();
    setOpen(true);
  };
  return (
    <>
      <Button label="Invite" icon="send" onPress={show} />
      <InviteSheet {...{ person, invite, open }} onClose={() => setOpen(false)} />
    </>
  );
}

/** Whether a person has the app, and the next step if they do not. */
export function AppAccessCard({ person }: { person: Staff }) {
  const { restore } = usePersonActions(person);
  const bringBack = () =>
    restore.mutate(undefined, { onSuccess: () => showBanner('Back on the team') });
  return (
    <Card aria-label="App status">
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="strong">App status</Text>
          <AppStatus person={person} />
        </View>
        <Text variant="note" color="muted">
          {describeAccess(person)}
        </Text>
      </View>
      {person.status === 'invited' && <InviteButton person={person} />}
      {person.status === 'archived' && (
        <>
          <FailureNotice error={restore.error} onRetry={bringBack} />
          <Button label="Restore" icon="unarchive" busy={restore.isPending} onPress={bringBack} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
  },
});
