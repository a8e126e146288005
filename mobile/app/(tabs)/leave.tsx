import { router } from 'expo-router';
import { useState } from 'react';
import { LeaveCalendar } from '@/components/leave-calendar/leave-calendar';
import { AskLeaveButton } from '@/components/leave/person-leave';
import { TeamLeave } from '@/components/leave/team-leave';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button, Segments } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';

const VIEWS = [
  { value: 'requests', label: 'Requests' },
  { value: 'calendar', label: 'Calendar' },
] as const;

export default function LeaveTab() {
  const { staff } = useMember();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('requests');
  return (
    <TabScreen
      title="Leave"
      width="wide"
      scroll={false}
      actions={
        <Button
          label="My Leave"
          variant="tinted"
          compact
          onPress={() => router.push(`/days-off/${staff.id}`)}
        />
      }
      floating={view === 'requests' && <AskLeaveButton />}
    >
      <Segments label="Leave views" choices={VIEWS} value={view} onChange={setView} />
      {view === 'requests' ? <TeamLeave /> : <LeaveCalendar />}
    </TabScreen>
  );
}
