import { useLocalSearchParams } from 'expo-router';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { NewPasswordField } from '@/components/own-account/password-fields';
import { Button, Form, FormEnd, Screen, Text, TextField } from '@/components/ui';
import { useCodeRequest, useCodeSignInForm } from '@/hooks/use-mail-forms';
import { AnotherCode, MailedCodeField } from './code-parts';

function CodeSignInFields({ email, resetsPassword }: { email: string; resetsPassword: boolean }) {
  const form = useCodeSignInForm(email, resetsPassword);
  return (
    <Form onSubmit={form.submit} account={email}>
      <MailedCodeField {...form.field('code')} />
      {resetsPassword && <NewPasswordField {...form.field('newPassword')} />}
      <FormEnd
        form={form}
        label={resetsPassword ? 'Save and sign in' : 'Sign in'}
        guarded={false}
      />
    </Form>
  );
}

/** Signs in by mail: first the address, then the code that was sent to it. */
export function CodeEntrance({
  title,
  resetsPassword = false,
}: {
  title: string;
  resetsPassword?: boolean;
}) {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, sentTo, send, startOver } = useCodeRequest(email);
  if (sentTo) {
    return (
      <Screen title="Check your mail" back="/sign-in" width="narrow">
        <Text color="muted">If {sentTo} has an account, a code is on its way there.</Text>
        <CodeSignInFields email={sentTo} resetsPassword={resetsPassword} />
        <AnotherCode send={() => send(sentTo)} />
        <Button label="Use another e-mail" variant="quiet" compact onPress={startOver} />
      </Screen>
    );
  }
  return (
    <Screen title={title} back="/sign-in" width="narrow">
      <Text color="muted">Enter your account’s e-mail, and we will send you a code.</Text>
      <Form onSubmit={form.submit}>
        <TextField {...EMAIL_INPUT} {...form.field('email')} autoFocus enterKeyHint="send" />
        <FormEnd form={form} label="Send code" guarded={false} />
      </Form>
    </Screen>
  );
}
