import type { Staff } from '@tallyshift/core';
import { router } from 'expo-router';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { BlankState, Form, FormEnd, Loaded, Screen, Text, TextField } from '@/components/ui';
import { useInviteMailForm } from '@/hooks/use-mail-forms';
import { useOwnAccount } from '@/hooks/use-own-account';

export function InviteMailScreen({ id, name }: Staff) {
  const form = useInviteMailForm(id);
  return (
    <Screen title="Invite by e-mail" subtitle={name} back={`/person/${id}`} width="narrow">
      <Loaded query={useOwnAccount()} placeholders={1}>
        {({ email, emailConfirmed }) =>
          emailConfirmed ? (
            <>
              <Text color="muted">
                The mail has their invite code, and says that {email} sent it.
              </Text>
              <Form onSubmit={form.submit}>
                <TextField
                  {...EMAIL_INPUT}
                  {...form.field('email')}
                  label="Their e-mail"
                  autoComplete="off"
                  enterKeyHint="send"
                />
                <FormEnd form={form} label="Send invitation" />
              </Form>
            </>
          ) : (
            <BlankState
              icon="mark-email-unread"
              title="Confirm your own e-mail first"
              line="An invitation names you as its sender. You only do this once."
              action={{ label: 'Confirm e-mail', onPress: () => router.push('/confirm-address') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
