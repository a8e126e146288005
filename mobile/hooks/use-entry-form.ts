import { readTimes, reasonField, type TimeEntry } from '@tallyshift/core';
import { useState } from 'react';
import * as z from '@tallyshift/core/zod';
import { showBanner } from '@/components/ui';
import { leaveScreen } from '@/lib/leave-screen';
import { removeEntry, saveEntryEdit, saveNewEntry } from '@/lib/time-api';
import {
  blankEntryForm,
  entryFormSchema,
  filledEntryForm,
  timesSoFar,
} from '@/lib/time/entry-form';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';

export type EditorParams = {
  staffId?: string;
  date?: string;
  start?: string;
  /** What to offer for a missing clock-out. */
  end?: string;
  /** An item of Needs review that saving takes off the list. */
  settles?: string;
};

export type EntryForm = ReturnType<typeof useEntryForm>;

export function useEntryForm(
  { staffId, date, start, end = '', settles }: EditorParams,
  entry?: TimeEntry,
) {
  const { api } = useServices();
  const zone = useMember().company.timeZone;
  const today = useToday();
  // What the user's changes are measured against, even if a tap changes the entry meanwhile.
  const [stored] = useState(() => entry && { ...entry, ...readTimes(entry) });

  const form = useSavingForm({
    schema: entryFormSchema(zone, stored),
    defaults: stored
      ? {
          ...filledEntryForm(stored.staffId, stored, zone),
          ...(stored.missingClockOut && { open: false, end }),
        }
      : blankEntryForm(date ?? today, staffId, start),
    async save(typed, newId, { superseded }) {
      await (stored
        ? saveEntryEdit(api, stored.id, [stored, ...superseded.map(({ times }) => times)], typed)
        : saveNewEntry(api, newId, typed));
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
