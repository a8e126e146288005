import { newRecorderInput } from '@tallyshift/core';
import { useState } from 'react';
import { randomHex } from '@/lib/random-hex';
import { setPin } from '@/lib/recorder/pin-lock';
import { COMMON_RULES } from '@/lib/time/pay-rule-words';
import { useRadioAvailability } from './use-radio-availability';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';

export function useRecorderSetup() {
  const { api, recorder, setCredential, storage } = useServices();
  const { company, staff } = useMember();
  const cameraOnly = useRadioAvailability('recorder') === 'missing';
  const [cameraChosen, chooseCamera] = useState(false);
  const camera = cameraOnly || cameraChosen;
  const offersBreak = staff.isOwner && !company.hasRecorderPin && !company.autoBreak;
  const [wantsBreak, chooseBreak] = useState(false);

  const form = useSavingForm({
    schema: newRecorderInput,
    defaults: { name: 'Entrance', pin: '' },
    async save({ name, pin }, id) {
      // First, because becoming a recorder ends the owner's sign-in.
      if (offersBreak && wantsBreak) {
        const body = { autoBreak: COMMON_RULES.autoBreak };
        await api.changeCompany({ params: { id: company.id }, body });
      }
      // The credential is stored last, so a device is never a recorder without its PIN.
      const { token } = await api.createRecorder({ body: { id, name, pin } });
      await setPin(storage.secret, pin, randomHex(16));
      await recorder.setState({
        setup: {
          name,
          camera,
          company: { id: company.id, name: company.name, timeZone: company.timeZone },
        },
      });
      await setCredential({ kind: 'recorder', token });
    },
  });

  return {
    form,
    hasPin: company.hasRecorderPin,
    camera,
    cameraOnly,
    chooseCamera,
    breakOffer: offersBreak && { value: wantsBreak, onChange: chooseBreak },
  };
}
