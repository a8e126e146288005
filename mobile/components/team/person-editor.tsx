import type { IsoDate, Staff } from '@tallyshift/core';
import { Keyboard } from 'react-native';
import { FormEnd, Screen } from '@/components/ui';
import { usePersonEditForm } from '@/hooks/use-person-forms';
import { AppliesFrom } from './applies-from';
import { PersonFields } from './person-fields';

export function PersonEditor({ person, from }: { person: Staff; from?: IsoDate }) {
  const form = usePersonEditForm(person, from);
  return (
    <Screen
      title="Edit details"
      subtitle={person.name}
      back={`/person/${person.id}`}
      footer={<FormEnd form={form} label="Save" />}
    >
      <PersonFields
        field={form.field}
        // Enter must not save a new rate before its date, which shows beneath it, has been seen.
        onSubmit={Keyboard.dismiss}
        workDays={form.field('workDays')}
        perms={person.isOwner ? undefined : form.field('perms')}
      >
        {form.showsDate && <AppliesFrom {...form.field('termsFrom')} />}
      </PersonFields>
    </Screen>
  );
}
