import { router } from 'expo-router';
import { TeamSchedule } from '@/components/schedule-grid/team-schedule';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button, GlyphButton } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { useTabExit } from '@/hooks/use-tab-exit';
import { useWideWindow } from '@/hooks/use-wide-window';

export default function ScheduleTab() {
  const { staff } = useMember();
  const exit = useTabExit();
  const wide = useWideWindow();
  const own = {
    label: 'My Schedule',
    icon: 'perm-contact-calendar',
    onPress: () => exit(() => router.push(`/planner/${staff.id}`)),
  } as const;
  return (
    <TabScreen
      title="Schedule"
      width="full"
      scroll={false}
      actions={wide ? <Button {...own} variant="tinted" compact /> : <GlyphButton {...own} />}
    >
      <TeamSchedule />
    </TabScreen>
  );
}
