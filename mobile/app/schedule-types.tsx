import { router, useLocalSearchParams } from 'expo-router';
import { TypeLists } from '@/components/schedule-types/type-lists';
import { AddButton, Loaded, Screen, Segments } from '@/components/ui';
import { useScheduleTypes } from '@/hooks/use-schedule';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';

const KINDS = [
  { value: 'shift', label: 'Shifts' },
  { value: 'off', label: 'Days off' },
] as const;

export default function TypesOfDay() {
  const withShifts = mayOpen(useMember(), 'shift-type');
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = withShifts && params.kind !== 'off' ? 'shift' : 'off';
  const query = useScheduleTypes();
  return (
    <Screen
      title={kind === 'shift' ? 'Shift types' : 'Day-off types'}
      back="/more"
      floating={
        <AddButton
          label={kind === 'shift' ? 'Add shift type' : 'Add day-off type'}
          onPress={() => router.push(`/${kind}-type`)}
        />
      }
    >
      {withShifts && (
        <Segments
          label="Kind of type"
          choices={KINDS}
          value={kind}
          onChange={(chosen) => router.setParams({ kind: chosen })}
        />
      )}
      <Loaded query={query}>{(types) => <TypeLists types={types} kind={kind} />}</Loaded>
    </Screen>
  );
}
