import { router } from 'expo-router';
import { TeamSchedule } from '@/components/schedule-grid/team-schedule';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button, GlyphButton, PageTitle } from '@/components/ui';
import { useSideways } from '@/hooks/use-sideways';
import { useMember } from '@/hooks/use-standing';
import { useTabExit } from '@/hooks/use-tab-exit';
import { useWideWindow } from '@/hooks/use-wide-window';

const TITLE = 'Schedule';

/** On a phone held sideways, the head gives its height to the grid. */
export default function ScheduleTab() {
  const { staff } = useMember();
  const exit = useTabExit();
  const wide = useWideWindow();
  const sideways = useSideways();
  const own = {
    label: 'My Schedule',
    icon: 'perm-contact-calendar',
    onPress: () => exit(() => router.push(`/planner/${staff.id}`)),
  } as const;
  return (
    <TabScreen
      title={sideways ? undefined : TITLE}
      width="full"
      scroll={false}
      actions={wide ? <Button {...own} variant="tinted" compact /> : <GlyphButton {...own} />}
    >
      {sideways && <PageTitle title={TITLE} />}
      <TeamSchedule />
    </TabScreen>
  );
}
