import { NewPasswordField, OwnPasswordField } from '@/components/own-account/password-fields';
import { Form, FormEnd, Screen } from '@/components/ui';
import { useNewPasswordForm } from '@/hooks/use-own-account';
import { useMember } from '@/hooks/use-standing';

export default function ReplacePassword() {
  const { user } = useMember();
  const form = useNewPasswordForm();
  return (
    <Screen title="Change password" back="/account" width="narrow">
      <Form onSubmit={form.submit} account={user.email}>
        <OwnPasswordField
          label="Current password"
          hint="Forgot it? Sign out, then choose “Forgot password?”."
          enterKeyHint="next"
          {...form.field('password')}
        />
        <NewPasswordField {...form.field('newPassword')} />
        <FormEnd form={form} label="Save password" guarded={false} />
      </Form>
    </Screen>
  );
}
