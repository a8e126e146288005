import { PermissionList } from '@/components/team/permission-list';
import { Loaded, Screen } from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';

export default function Permissions() {
  const query = useEveryone();
  return (
    <Screen
      title="Permissions"
      subtitle="A delegate does your work in the modules that you hand over."
      back="/more"
      scroll={false}
    >
      <Loaded query={query}>{(everyone) => <PermissionList everyone={everyone} />}</Loaded>
    </Screen>
  );
}
