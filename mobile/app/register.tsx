import { LIMITS } from '@tallyshift/core';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { Entrance } from '@/components/accounts/entrance';
import { Button, FormEnd, SecretField, TextField } from '@/components/ui';
import { useNewAccountForm } from '@/hooks/use-entrance-forms';
import { leaveScreen } from '@/lib/leave-screen';

export default function Register() {
  const form = useNewAccountForm();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <Entrance title="Register" line="First your account. Then create a company or join one.">
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => email.current?.focus()}
        {...form.field('name')}
      />
      <TextField
        ref={email}
        {...EMAIL_INPUT}
        {...form.field('email')}
        onSubmitEditing={() => password.current?.focus()}
      />
      <SecretField
        ref={password}
        label="Password"
        hint={`At least ${LIMITS.passwordLength.min} characters.`}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormEnd form={form} label="Register" guarded={false} />
      <Button
        label="Have an account? Sign in"
        variant="quiet"
        compact
        onPress={() => leaveScreen('/sign-in')}
      />
    </Entrance>
  );
}
