import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { LeaveCalendar } from '@/components/leave-calendar/leave-calendar';
import { RequestButton } from '@/components/leave/request-button';
import { TeamLeave } from '@/components/leave/team-leave';
import { TabScreen } from '@/components/shell/tab-screen';
import { Button, Segments } from '@/components/ui';
import { space } from '@/constants/theme';
import { useSegment } from '@/hooks/use-segment';
import { useMember } from '@/hooks/use-standing';
import { useTextScale } from '@/hooks/use-text-scale';

const VIEWS = [
  { value: 'requests', label: 'Requests' },
  { value: 'calendar', label: 'Calendar' },
] as const;

export default function LeaveTab() {
  const { staff } = useMember();
  const scale = useTextScale();
  const [view, setView] = useSegment(VIEWS);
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
    >
      <View style={styles.tools}>
        <View style={{ flexGrow: 1, flexBasis: 180 * scale }}>
          <Segments label="Leave views" choices={VIEWS} value={view} onChange={setView} />
        </View>
        <RequestButton />
      </View>
      {view === 'requests' ? <TeamLeave /> : <LeaveCalendar />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
