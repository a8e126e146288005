import { useLocalSearchParams } from 'expo-router';
import { LeaveForm } from '@/components/leave/leave-form';
import { Loaded, Screen } from '@/components/ui';
import { useLeaveTab } from '@/hooks/use-leave';
import { useScheduleTypes } from '@/hooks/use-schedule';

export default function AskLeaveRoute() {
  const { staffId } = useLocalSearchParams<{ staffId?: string }>();
  const types = useScheduleTypes();
  const tab = useLeaveTab();
  if (types.data)
    return (
      <LeaveForm types={types.data.offs.filter(({ archived }) => !archived)} staffId={staffId} />
    );
  return (
    <Screen title="Request leave" back={tab}>
      <Loaded query={types}>{() => null}</Loaded>
    </Screen>
  );
}
