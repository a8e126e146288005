import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { OwnPasswordField } from '@/components/own-account/password-fields';
import { FormEnd, Screen, Text, TextField } from '@/components/ui';
import { useNewAddressForm } from '@/hooks/use-own-account';
import { useMember } from '@/hooks/use-standing';

export default function ReplaceAddress() {
  const { user } = useMember();
  const form = useNewAddressForm();
  const password = useRef<TextInput>(null);
  return (
    <Screen title="Change e-mail" back="/account" width="narrow">
      <Text color="muted">You now sign in as {user.email}.</Text>
      <TextField
        {...EMAIL_INPUT}
        {...form.field('email')}
        label="New e-mail"
        onSubmitEditing={() => password.current?.focus()}
      />
      <OwnPasswordField ref={password} {...form.field('password')} onSubmitEditing={form.submit} />
      <FormEnd form={form} label="Save e-mail" />
    </Screen>
  );
}
