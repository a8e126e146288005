import { addressInput, mailedCodeInput, newPasswordField } from '@tallyshift/core';
import { useState } from 'react';
import { showBanner } from '@/components/ui';
import { leaveScreen } from '@/lib/leave-screen';
import { useNow } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useWrite } from './use-write';

const RESEND_AFTER_SECONDS = 60;

/** Asks for a sign-in code. `sentTo` is set once one is on its way. */
export function useCodeRequest(email: string) {
  const { api } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const send = (to: string) => api.mailSignInCode({ body: { email: to } });
  const form = useSavingForm({
    schema: addressInput,
    defaults: { email },
    save: (given) => send(given.email).then(() => given.email),
    onSaved: setSentTo,
  });
  return { form, sentTo, send, startOver: () => setSentTo(undefined) };
}

const codeAndPassword = mailedCodeInput.extend({ newPassword: newPasswordField });

export function useCodeSignInForm(email: string, resetsPassword: boolean) {
  const { api, setCredential } = useServices();
  return useSavingForm({
    schema: resetsPassword ? codeAndPassword : mailedCodeInput,
    defaults: { code: '', newPassword: '' },
    async save(given) {
      const { token } = await api.redeemSignInCode({ body: { email, ...given } });
      await setCredential({ kind: 'user', token });
      if (resetsPassword) showBanner('Password changed');
    },
  });
}

export function useAddressConfirmation() {
  const { api } = useServices();
  const send = () => api.mailConfirmationCode();
  const request = useWrite(send);
  const form = useSavingForm({
    schema: mailedCodeInput,
    defaults: { code: '' },
    save: (body) => api.confirmAddress({ body }),
    onSaved() {
      showBanner('E-mail confirmed');
      leaveScreen('/account');
    },
  });
  return { request, send, form };
}

/** Another code, a minute after the last, so that impatience does not use up the hour's few. */
export function useAnotherCode(send: () => Promise<unknown>) {
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const request = useWrite(send, {
    onSuccess() {
      setSentAt(now);
      showBanner('A new code is on its way');
    },
  });
  return { request, secondsLeft: sentAt + RESEND_AFTER_SECONDS - now };
}

export function useInviteMailForm(id: string) {
  const { api } = useServices();
  return useSavingForm({
    schema: addressInput,
    defaults: { email: '' },
    save: (body) => api.mailInvite({ params: { id }, body }),
    onSaved() {
      showBanner('The invitation is on its way');
      leaveScreen(`/person/${id}`);
    },
  });
}
