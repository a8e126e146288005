import { PersonSchedule } from '@/components/person-schedule/person-schedule';
import { TabScreen } from '@/components/shell/tab-screen';
import { useMember } from '@/hooks/use-standing';

export default function MySchedule() {
  return (
    <TabScreen title="My Schedule" width="wide">
      <PersonSchedule person={useMember().staff} />
    </TabScreen>
  );
}
