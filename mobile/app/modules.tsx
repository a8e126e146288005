import { ModuleSwitch } from '@/components/accounts/module-switch';
import { RowGroup, Screen } from '@/components/ui';
import { MODULES } from '@/lib/staff-words';

export default function ModulesRoute() {
  return (
    <Screen title="Modules" subtitle="Use only the parts that you need" back="/more">
      <RowGroup footnote="A module that is off loses its tabs for everyone and keeps its data. At least one stays on.">
        {MODULES.map((module) => (
          <ModuleSwitch key={module.name} {...module} />
        ))}
      </RowGroup>
    </Screen>
  );
}
