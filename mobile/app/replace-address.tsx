import { EMAIL_INPUT } from '@/components/accounts/email-input';
import { OwnPasswordField } from '@/components/own-account/password-fields';
import { Form, FormEnd, Screen, Text, TextField } from '@/components/ui';
import { useNewAddressForm } from '@/hooks/use-own-account';
import { useMember } from '@/hooks/use-standing';

export default function ReplaceAddress() {
  const { user } = useMember();
  const form = useNewAddressForm();
  return (
    <Screen title="Change e-mail" back="/account" width="narrow">
      <Text color="muted">At present you sign in as {user.email}.</Text>
      <Form onSubmit={form.submit} account={user.email}>
        <TextField {...EMAIL_INPUT} {...form.field('email')} label="New e-mail" />
        <OwnPasswordField {...form.field('password')} />
        <FormEnd form={form} label="Save e-mail" />
      </Form>
    </Screen>
  );
}
