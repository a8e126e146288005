import { readTimes, reasonField, type EntryWithPlan } from '@tallyshift/core';
import { useState } from 'react';
import * as z from '@tallyshift/core/zod';
import { showBanner } from '@/components/ui';
import { leaveScreen } from '@/lib/leave-screen';
import { removeEntry, saveEntryEdit, saveNewEntry } from '@/lib/time-api';
import {
  blankEntryForm,
  entryFormSchema,
  filledEntryForm,
  plannedEnding,
  timesSoFar,
} from '@/lib/time/entry-form';
import type { EditorParams } from '@/lib/time/entry-routes';
import { FORGOT_TO_CLOCK_OUT } from '@/lib/time/entry-words';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';

export type EntryForm = ReturnType<typeof useEntryForm>;

export function useEntryForm(
  { staffId, date, start, settles }: EditorParams,
  entry?: EntryWithPlan,
) {
  const { api, now } = useServices();
  const zone = useMember().company.timeZone;
  const today = useToday();
  // What the user's changes are measured against, even if a tap changes the entry meanwhile.
  const [stored] = useState(() => entry && { ...entry, ...readTimes(entry) });

  const form = useSavingForm({
    schema: entryFormSchema(zone, stored),
    defaults: stored
      ? {
          ...filledEntryForm(stored.staffId, stored, zone),
          ...(entry?.missingClockOut && {
            ...plannedEnding(entry, zone, now() / 1000),
            editReason: FORGOT_TO_CLOCK_OUT,
          }),
        }
      : blankEntryForm(date ?? today, staffId, start),
    async save(typed, newId, { superseded }) {
      await (stored
        ? saveEntryEdit(api, stored.id, [stored, ...superseded.map(({ times }) => times)], typed)
        : saveNewEntry(api, newId, typed, superseded));
      if (settles) await api.dismissReviewItem({ params: { id: settles } });
    },
    onSaved() {
      showBanner('Entry saved');
      leaveScreen('/time');
    },
  });
  return { ...form, times: timesSoFar(form.values, zone, stored) };
}

export function useEntryDeletion(id: string) {
  const { api } = useServices();
  return useSavingForm({
    schema: z.object({ editReason: reasonField }),
    defaults: { editReason: '' },
    save: ({ editReason }) => removeEntry(api, id, editReason),
    onSaved() {
      showBanner('Entry deleted');
      leaveScreen('/time');
    },
  });
}
