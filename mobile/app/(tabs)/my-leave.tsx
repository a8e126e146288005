import { AskLeaveButton, PersonLeave } from '@/components/leave/person-leave';
import { TabScreen } from '@/components/shell/tab-screen';
import { useMember } from '@/hooks/use-standing';

export default function MyLeaveTab() {
  const { staff } = useMember();
  return (
    <TabScreen title="My Leave" scroll={false} floating={<AskLeaveButton staffId={staff.id} />}>
      <PersonLeave staffId={staff.id} />
    </TabScreen>
  );
}
