import { router } from 'expo-router';
import { PersonLeave } from '@/components/leave/person-leave';
import { TabScreen } from '@/components/shell/tab-screen';
import { AddButton } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';

export default function MyLeaveTab() {
  return (
    <TabScreen
      title="My Leave"
      scroll={false}
      floating={<AddButton label="Request leave" onPress={() => router.push('/request-leave')} />}
    >
      <PersonLeave staffId={useMember().staff.id} />
    </TabScreen>
  );
}
