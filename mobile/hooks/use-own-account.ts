import { addressChangeInput, ownPasswordInput, passwordChangeInput } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { showBanner } from '@/components/ui';
import { leaveScreen } from '@/lib/leave-screen';
import { ownAccountQuery } from '@/lib/own-account-api';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useWrite } from './use-write';

export const useOwnAccount = () => useQuery(ownAccountQuery(useServices().api));

export function useMailCopiesSwitch() {
  const { api } = useServices();
  return useWrite((mailCopies: boolean) => api.setMailCopies({ body: { mailCopies } }));
}

export function useSignOutOthers() {
  const { api } = useServices();
  return useWrite(() => api.endOtherSignIns());
}

export function useNewPasswordForm() {
  const { api } = useServices();
  return useSavingForm({
    schema: passwordChangeInput,
    defaults: { password: '', newPassword: '' },
    save: (body) => api.replacePassword({ body }),
    onSaved() {
      showBanner('Password changed');
      leaveScreen('/account');
    },
  });
}

export function useNewAddressForm() {
  const { api } = useServices();
  const account = useOwnAccount();
  return useSavingForm({
    schema: addressChangeInput,
    defaults: { email: '', password: '' },
    // Read again first, so that the next screen never shows the old address.
    save: (body) => api.replaceAddress({ body }).then(() => account.refetch()),
    onSaved({ data }) {
      showBanner('E-mail changed');
      if (data?.serverSendsMail && !data.emailConfirmed) router.replace('/confirm-address');
      else leaveScreen('/account');
    },
  });
}

/** Something that cannot be taken back, and so takes the user's password. */
export type GraveStep = (body: { password: string }) => Promise<unknown>;

export const useGraveStepForm = (save: GraveStep, onSaved: () => void) =>
  useSavingForm({ schema: ownPasswordInput, defaults: { password: '' }, save, onSaved });

export function useEraseAccount(): GraveStep {
  const { api, setCredential } = useServices();
  return async (body) => {
    await api.eraseAccount({ body });
    await setCredential(null);
    showBanner('Account deleted');
  };
}
