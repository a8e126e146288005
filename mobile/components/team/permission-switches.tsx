import type { Perms } from '@tallyshift/core';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { MODULES } from '@/lib/staff-words';

const WORK = {
  time: 'Everyone’s hours, reports and the recorder',
  schedule: 'Plans everyone’s shifts',
  leave: 'Decides on leave requests',
};

interface Props {
  caption?: string;
  perms: Perms;
  onChange: (change: Partial<Perms>) => void;
}

export function PermissionSwitches({ caption, perms, onChange }: Props) {
  const { hidePayFromDelegates, modules } = useMember().company;
  return (
    <RowGroup
      caption={caption}
      footnote={
        hidePayFromDelegates ? undefined : 'Time and Schedule also show everyone’s rates and pay.'
      }
    >
      {MODULES.map(({ name, label, icon }) => (
        <SwitchRow
          key={name}
          label={label}
          icon={icon}
          detail={modules[name] ? WORK[name] : 'Grants nothing while this module is off'}
          value={perms[name]}
          onChange={(granted) => onChange({ [name]: granted })}
        />
      ))}
    </RowGroup>
  );
}
