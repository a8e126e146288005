import { useLocalSearchParams } from 'expo-router';
import { PersonLeave } from '@/components/leave/person-leave';
import { RequestButton } from '@/components/leave/request-button';
import { Screen } from '@/components/ui';
import { useColleague } from '@/hooks/use-colleague';
import { useMember } from '@/hooks/use-standing';

export default function PersonLeaveRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useMember().staff.id === id;
  const person = useColleague(id).data;
  return (
    <Screen
      title={own ? 'My Leave' : 'Leave'}
      pageTitle={person && `Leave: ${person.name}`}
      subtitle={person?.name}
      back="/leave"
      scroll={false}
      actions={
        person && person.status !== 'archived' && <RequestButton staffId={id} variant="quiet" />
      }
    >
      <PersonLeave staffId={id} />
    </Screen>
  );
}
