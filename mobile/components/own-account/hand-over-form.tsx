import type { Staff } from '@tallyshift/core';
import { BlankState, Form, FormEnd, Notice, PickerField } from '@/components/ui';
import { useHandOverForm } from '@/hooks/use-ownership';
import { useMember } from '@/hooks/use-standing';
import { OwnPasswordField } from './password-fields';

export function HandOverForm({ team }: { team: Staff[] }) {
  const { user } = useMember();
  const form = useHandOverForm();
  const choices = team
    .filter(({ status, isOwner }) => status === 'linked' && !isOwner)
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email ?? undefined }));
  if (choices.length === 0) {
    return (
      <BlankState
        icon="group-add"
        title="Nobody can take over yet"
        line="Invite the new owner from Team. Once they have joined, you can choose them here."
      />
    );
  }
  return (
    <Form onSubmit={form.submit} account={user.email}>
      <Notice
        tone="warning"
        title="Only the new owner can undo this"
        detail="They take over the team, pay and settings. You stay as a delegate, until they decide otherwise."
      />
      <PickerField label="New owner" choices={choices} {...form.field('staffId')} />
      <OwnPasswordField {...form.field('password')} />
      <FormEnd form={form} label="Hand over" guarded={false} />
    </Form>
  );
}
