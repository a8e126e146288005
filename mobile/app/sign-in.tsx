import { router } from 'expo-router';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { Entrance } from '@/components/accounts/entrance';
import { CodeLinks } from '@/components/mail/code-links';
import { UnsentTaps } from '@/components/recorder/unsent-taps';
import { Button, Form, FormEnd, SecretField, TextField } from '@/components/ui';
import { useSignInForm } from '@/hooks/use-entrance-forms';

export default function SignIn() {
  const form = useSignInForm();
  return (
    <Entrance title="Sign in" line="Your team’s hours, without the paper.">
      <UnsentTaps />
      <Form onSubmit={form.submit}>
        <TextField {...EMAIL_INPUT} {...form.field('email')} autoComplete="username" />
        <SecretField
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          {...form.field('password')}
        />
        <FormEnd form={form} label="Sign in" guarded={false} />
      </Form>
      <CodeLinks email={form.values.email} />
      <Button
        label="New here? Register"
        variant="quiet"
        compact
        onPress={() => router.push('/register')}
      />
    </Entrance>
  );
}
