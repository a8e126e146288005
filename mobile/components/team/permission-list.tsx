import type { Staff } from '@tallyshift/core';
import { useState } from 'react';
import { Button, FailureNotice, Icon, Sheet } from '@/components/ui';
import { usePersonActions } from '@/hooks/use-person-actions';
import { FirstEmployee } from './first-employee';
import { PayPrivacy } from './pay-privacy';
import { PeopleList } from './people-list';
import { PermissionSwitches } from './permission-switches';
import { PersonCard } from './person-card';

/** Each switch saves at once. The sheet stays open until it has, so that a failure is seen. */
function PermissionSheet({ person, onClose }: { person: Staff; onClose: () => void }) {
  const { mutate, variables = {}, isPending, error } = usePersonActions(person).permit;
  return (
    <Sheet open title={person.name} onClose={() => isPending || onClose()}>
      <PermissionSwitches
        perms={{ ...person.perms, ...(isPending && variables) }}
        onChange={mutate}
      />
      <FailureNotice error={error} onRetry={() => mutate(variables)} />
      <Button
        label="Done"
        variant="secondary"
        busy={isPending}
        disabled={isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}

export function PermissionList({ everyone }: { everyone: Staff[] }) {
  const [openId, setOpenId] = useState<string>();
  const people = everyone.filter(({ isOwner, status }) => !isOwner && status !== 'archived');
  const opened = people.find(({ id }) => id === openId);
  if (people.length === 0) return <FirstEmployee line="Then you can hand them part of the work." />;
  return (
    <>
      <PeopleList
        people={people}
        lead={<PayPrivacy />}
        cardOf={(person) => (
          <PersonCard person={person} onPress={() => setOpenId(person.id)}>
            <Icon name="chevron-right" />
          </PersonCard>
        )}
      />
      {opened && <PermissionSheet person={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
