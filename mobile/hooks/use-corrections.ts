import { readTimes, type EntryWithPlan, type IsoDate } from '@tallyshift/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showBanner } from '@/components/ui';
import {
  correctionQuery,
  correctionsQuery,
  sendCorrection,
  withdrawCorrection,
} from '@/lib/corrections-api';
import { leaveScreen } from '@/lib/leave-screen';
import {
  blankEntryForm,
  entryFormSchema,
  filledEntryForm,
  plannedEnding,
  timesSoFar,
  type EntryFormValues,
} from '@/lib/time/entry-form';
import { usePolling } from './use-polling';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';
import { useWrite } from './use-write';

export const useOwnCorrections = () =>
  useInfiniteQuery(correctionsQuery(useServices().api, useMember().staff.id));

export const useCorrection = (id: string) =>
  useQuery({ ...correctionQuery(useServices().api, id), refetchInterval: usePolling(10) });

export function useWithdrawal(id: string) {
  const { api } = useServices();
  return useWrite(() => withdrawCorrection(api, id), {
    onSuccess: () => showBanner('Request withdrawn'),
  });
}

export function useCorrectionForm(date: IsoDate, entry?: EntryWithPlan) {
  const { api, now } = useServices();
  const { staff, company } = useMember();
  const zone = company.timeZone;
  const [stored] = useState(() => entry && readTimes(entry));
  const defaults: EntryFormValues = stored
    ? {
        ...filledEntryForm(staff.id, stored, zone),
        ...(entry?.end === null && {
          ...plannedEnding(entry, zone, now() / 1000),
          editReason: 'I forgot to clock out',
        }),
      }
    : blankEntryForm(date, staff.id);

  const form = useSavingForm({
    schema: entryFormSchema(zone, stored, { needsReason: true }),
    defaults,
    save: (typed, id) => sendCorrection(api, id, typed, entry?.id),
    onSaved() {
      showBanner('Request sent');
      leaveScreen('/my-corrections');
    },
  });
  return { ...form, times: timesSoFar(form.values, zone, stored) };
}
