import { loginInput, redeemInput, registerInput } from '@tallyshift/core';
import * as z from '@tallyshift/core/zod';
import { rereadMe } from '@/lib/accounts-api';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';

export function useSignInForm() {
  const { api, setCredential } = useServices();
  return useSavingForm({
    schema: loginInput,
    defaults: { email: '', password: '' },
    save: async (body) => setCredential({ kind: 'user', ...(await api.login({ body })) }),
  });
}

const registration = registerInput.extend({
  name: z
    .string()
    .transform((name) => name.trim() || undefined)
    .pipe(registerInput.shape.name),
});

export function useNewAccountForm() {
  const { api, setCredential } = useServices();
  return useSavingForm({
    schema: registration,
    defaults: { name: '', email: '', password: '' },
    save: async (body) => setCredential({ kind: 'user', ...(await api.register({ body })) }),
  });
}

export function useJoinForm() {
  const { api, queryClient, addressOffer } = useServices();
  return useSavingForm({
    schema: redeemInput,
    defaults: { code: '' },
    async save(body) {
      await api.redeemInvite({ body });
      addressOffer.setState({ open: true });
      await rereadMe(queryClient);
    },
  });
}
