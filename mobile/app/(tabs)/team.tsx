import { router } from 'expo-router';
import { TabScreen } from '@/components/shell/tab-screen';
import { ADD_EMPLOYEE, FirstEmployee } from '@/components/team/first-employee';
import { StaffList } from '@/components/team/staff-list';
import { AddButton, Button, Loaded } from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';
import { useMember } from '@/hooks/use-standing';

const IMPORT = {
  label: 'Import from a file',
  icon: 'upload-file',
  onPress: () => router.push('/import-staff'),
} as const;

export default function Team() {
  const { staff } = useMember();
  const query = useEveryone();
  const hasEmployees = (query.data?.length ?? 0) > 1;
  return (
    <TabScreen
      title="Team"
      scroll={!hasEmployees}
      actions={
        hasEmployees && (
          <Button
            label="Import"
            aria-label={IMPORT.label}
            variant="tinted"
            compact
            onPress={IMPORT.onPress}
          />
        )
      }
      floating={hasEmployees && <AddButton {...ADD_EMPLOYEE} />}
    >
      <Loaded query={query}>
        {(everyone) =>
          hasEmployees ? (
            <StaffList everyone={everyone} onRefresh={query.refetch} />
          ) : (
            <FirstEmployee line="A name and an hourly rate are enough. Then invite them to clock in by phone.">
              <Button {...IMPORT} variant="quiet" compact />
              <Button
                label="Edit my own name and rate"
                variant="quiet"
                compact
                onPress={() => router.push(`/person/${staff.id}/edit`)}
              />
            </FirstEmployee>
          )
        }
      </Loaded>
    </TabScreen>
  );
}
