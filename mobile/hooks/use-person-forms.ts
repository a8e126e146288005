import {
  dateField,
  newStaffInput,
  termsOn,
  typedNumber,
  USUAL_TERMS,
  type IsoDate,
  type Staff,
  type Terms,
} from '@tallyshift/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { showBanner } from '@/components/ui';
import { changedFields } from '@/lib/changed-fields';
import { leaveScreen } from '@/lib/leave-screen';
import { rowsToRestore } from '@/lib/rows-to-restore';
import { addPerson, rememberStaff } from '@/lib/team-api';
import { asTyped } from '@/lib/typed-number';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';

const TERMS = ['hourlyRate', 'overtimeMultiplier', 'dailyNormHours'] as const;

const termsAsTyped = (terms: Partial<Terms>) => ({
  hourlyRate: asTyped(terms.hourlyRate),
  overtimeMultiplier: asTyped(terms.overtimeMultiplier),
  dailyNormHours: asTyped(terms.dailyNormHours),
});

const hasFields = (values: object) => Object.keys(values).length > 0;

export function useNewPersonForm() {
  const { api, queryClient } = useServices();
  return useSavingForm({
    schema: newStaffInput,
    defaults: {
      name: '',
      ...termsAsTyped(USUAL_TERMS),
      workDays: null as Staff['workDays'],
      perms: { time: false, schedule: false, leave: false },
    },
    save: (values, id) => addPerson(api, values, id),
    onSaved(person) {
      rememberStaff(queryClient, person);
      showBanner('Added to the team');
      router.replace(`/person/${person.id}`);
    },
  });
}

const editSchema = newStaffInput.extend({ termsFrom: dateField });

/** Opens on the terms that begin on `from`, or else on today's. */
export function usePersonEditForm(person: Staff, from?: IsoDate) {
  const { api, queryClient } = useServices();
  const today = useToday();
  const termsFrom = from ?? today;
  const [shownTerms] = useState(person.terms ? termsOn(person.terms, termsFrom) : person);
  const [history] = useState(person.terms ?? []);
  const params = { id: person.id };
  const changedTerms = (typed: Partial<Record<keyof Terms, number | string>>) =>
    Object.fromEntries(
      TERMS.filter((name) => typedNumber.safeParse(typed[name]).data !== shownTerms[name]).map(
        (name) => [name, typed[name]],
      ),
    );
  const form = useSavingForm({
    schema: editSchema,
    defaults: {
      name: person.name,
      ...termsAsTyped(shownTerms),
      workDays: person.workDays,
      perms: person.perms,
      termsFrom,
    },
    async save(values, _, { opened, superseded }) {
      const withTerms = superseded.filter((sent) => hasFields(changedTerms(sent)));
      for (const { from: date, ...terms } of rowsToRestore(history, withTerms))
        await api.changeStaff({ params, body: { ...terms, termsFrom: date } });
      // A term that was left alone is not sent, or the date would apply to it as well.
      const terms = changedTerms(values);
      const body = {
        ...changedFields(opened, { name: values.name, workDays: values.workDays }, superseded),
        perms: changedFields(
          opened.perms,
          values.perms ?? {},
          superseded.map(({ perms }) => perms ?? {}),
        ),
        ...(hasFields(terms) && { ...terms, termsFrom: values.termsFrom }),
      };
      return api.changeStaff({ params, body });
    },
    onSaved(saved) {
      rememberStaff(queryClient, saved);
      showBanner('Changes saved');
      leaveScreen(`/person/${person.id}`);
    },
  });
  const needsDate = hasFields(changedTerms(form.values));
  return { ...form, showsDate: needsDate || from !== undefined || form.values.termsFrom !== today };
}
