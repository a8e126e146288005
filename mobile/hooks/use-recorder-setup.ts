import { newRecorderInput } from '@tallyshift/core';
import { useState } from 'react';
import { becomeRecorder } from '@/lib/recorder/become-recorder';
import { COMMON_RULES } from '@/lib/time/pay-rule-words';
import { useRadioAvailability } from './use-radio-availability';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';

export function useRecorderSetup() {
  const services = useServices();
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
        await services.api.changeCompany({ params: { id: company.id }, body });
      }
      await becomeRecorder(services, { id, name, pin, camera, company });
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
