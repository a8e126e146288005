import type { ImportedPerson } from '@tallyshift/core';
import { Avatar, CardList, Row, RowGroup, StatusPill, Totals } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showNumber } from '@/lib/display';
import { describeTerms } from '@/lib/staff-words';

export function PeopleInFile({
  people,
  newcomers,
}: {
  people: ImportedPerson[];
  newcomers: number;
}) {
  const { currency } = useMember().company;
  return (
    <>
      <Totals
        items={[
          { label: 'New', value: showNumber(newcomers) },
          { label: 'Already on the team', value: showNumber(people.length - newcomers) },
        ]}
      />
      <CardList
        data={people}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item: person }) => (
          <RowGroup>
            <Row
              leading={<Avatar name={person.name} tone={person.onTeam ? 'neutral' : 'accent'} />}
              label={person.name}
              detail={
                person.onTeam ? 'On the team, and not changed' : describeTerms(person, currency)
              }
              trailing={!person.onTeam && <StatusPill label="New" tone="success" />}
            />
          </RowGroup>
        )}
      />
    </>
  );
}
