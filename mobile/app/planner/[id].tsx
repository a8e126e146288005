import { useLocalSearchParams } from 'expo-router';
import { PersonSchedule } from '@/components/person-schedule/person-schedule';
import { Loaded, Screen } from '@/components/ui';
import { useColleague } from '@/hooks/use-colleague';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';

export default function Planner() {
  const member = useMember();
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = id === member.staff.id;
  const colleague = useColleague(own ? undefined : id);
  return (
    <Screen
      title={own ? 'My Schedule' : (colleague.data?.name ?? 'Schedule')}
      pageTitle={colleague.data && `Schedule: ${colleague.data.name}`}
      back={mayOpen(member, 'schedule') ? '/schedule' : '/my-schedule'}
      width="wide"
    >
      {own ? (
        <PersonSchedule person={member.staff} />
      ) : (
        <Loaded query={colleague}>{(person) => <PersonSchedule person={person} />}</Loaded>
      )}
    </Screen>
  );
}
