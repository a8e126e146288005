import { AnotherCode, MailedCodeField } from '@/components/mail/code-parts';
import { Button, FailureNotice, Form, FormEnd, Loaded, Screen, Text } from '@/components/ui';
import { useAddressConfirmation } from '@/hooks/use-mail-forms';
import { useOwnAccount } from '@/hooks/use-own-account';

export default function ConfirmAddress() {
  const { request, send, form } = useAddressConfirmation();
  return (
    <Screen title="Confirm your e-mail" back="/account" width="narrow">
      <Loaded query={useOwnAccount()} placeholders={1}>
        {({ email }) =>
          request.isSuccess ? (
            <>
              <Text color="muted">A code is on its way to {email}.</Text>
              <Form onSubmit={form.submit}>
                <MailedCodeField {...form.field('code')} />
                <FormEnd form={form} label="Confirm" guarded={false} />
              </Form>
              <AnotherCode send={send} />
            </>
          ) : (
            <>
              <Text color="muted">We will send a code to {email}.</Text>
              <FailureNotice error={request.error} onRetry={request.mutate} />
              <Button label="Send code" busy={request.isPending} onPress={request.mutate} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
