import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { NewPasswordField, OwnPasswordField } from '@/components/own-account/password-fields';
import { FormEnd, Screen } from '@/components/ui';
import { useNewPasswordForm } from '@/hooks/use-own-account';

export default function ReplacePassword() {
  const form = useNewPasswordForm();
  const next = useRef<TextInput>(null);
  return (
    <Screen title="Change password" back="/account" width="narrow">
      <OwnPasswordField
        label="Current password"
        hint="Forgot it? Sign out, then choose “Forgot password?”."
        enterKeyHint="next"
        onSubmitEditing={() => next.current?.focus()}
        {...form.field('password')}
      />
      <NewPasswordField ref={next} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      <FormEnd form={form} label="Save password" guarded={false} />
    </Screen>
  );
}
