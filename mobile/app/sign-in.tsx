import { router } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { Entrance } from '@/components/accounts/entrance';
import { CodeLinks } from '@/components/mail/code-links';
import { UnsentTaps } from '@/components/recorder/unsent-taps';
import { Button, FormEnd, SecretField, TextField } from '@/components/ui';
import { useSignInForm } from '@/hooks/use-entrance-forms';

export default function SignIn() {
  const form = useSignInForm();
  const password = useRef<TextInput>(null);
  return (
    <Entrance title="Sign in" line="Your team’s hours, without the paper.">
      <UnsentTaps />
      <TextField
        {...EMAIL_INPUT}
        {...form.field('email')}
        onSubmitEditing={() => password.current?.focus()}
      />
      <SecretField
        ref={password}
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormEnd form={form} label="Sign in" guarded={false} />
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
