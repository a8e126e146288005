import { LIMITS } from '@tallyshift/core';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { Entrance } from '@/components/accounts/entrance';
import { Button, Form, FormEnd, SecretField, TextField } from '@/components/ui';
import { useNewAccountForm } from '@/hooks/use-entrance-forms';
import { leaveScreen } from '@/lib/leave-screen';

export default function Register() {
  const form = useNewAccountForm();
  return (
    <Entrance title="Register" line="First your account. Then create a company or join one.">
      <Form onSubmit={form.submit}>
        <TextField
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          {...form.field('name')}
        />
        <TextField {...EMAIL_INPUT} {...form.field('email')} autoComplete="username" />
        <SecretField
          label="Password"
          hint={`At least ${LIMITS.passwordLength.min} characters.`}
          autoComplete="new-password"
          enterKeyHint="go"
          {...form.field('password')}
        />
        <FormEnd form={form} label="Register" guarded={false} />
      </Form>
      <Button
        label="Have an account? Sign in"
        variant="quiet"
        compact
        onPress={() => leaveScreen('/sign-in')}
      />
    </Entrance>
  );
}
