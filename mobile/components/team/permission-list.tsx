import type { Staff } from '@tallyshift/core';
import { useState } from 'react';
import { Button, CardList, FailureNotice, Icon, SearchBox, Sheet } from '@/components/ui';
import { usePersonActions } from '@/hooks/use-person-actions';
import { searchFor } from '@/lib/search';
import { describeRole } from '@/lib/staff-words';
import { FirstEmployee } from './first-employee';
import { PayPrivacy } from './pay-privacy';
import { PermissionSwitches } from './permission-switches';
import { PersonCard } from './person-card';
import { NOBODY_FOUND } from './staff-list';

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
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const people = everyone.filter(({ isOwner, status }) => !isOwner && status !== 'archived');
  const opened = people.find(({ id }) => id === openId);
  const matches = searchFor(search);
  if (people.length === 0) return <FirstEmployee line="Then you can hand them part of the work." />;
  return (
    <>
      <PayPrivacy />
      <SearchBox label="Search by name" value={search} onChange={setSearch} />
      <CardList
        key={search}
        data={people.filter(({ name }) => matches(name))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={NOBODY_FOUND}
        renderItem={({ item: person }) => (
          <PersonCard
            person={person}
            detail={describeRole(person)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => setOpenId(person.id)}
          />
        )}
      />
      {opened && <PermissionSheet person={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
