import type { Perms } from '@tallyshift/core';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { MODULES } from '@/lib/staff-words';

const WORK = {
  time: { icon: 'watch-later', detail: 'Everyone’s hours, reports and the recorder' },
  schedule: { icon: 'calendar-month', detail: 'Plans everyone’s shifts' },
  leave: { icon: 'beach-access', detail: 'Decides on leave requests' },
} as const;

interface Props {
  caption?: string;
  perms: Perms;
  onChange: (change: Partial<Perms>) => void;
}

export function PermissionSwitches({ caption, perms, onChange }: Props) {
  const { hidePayFromDelegates } = useMember().company;
  return (
    <RowGroup
      caption={caption}
      footnote={
        hidePayFromDelegates ? undefined : 'Time and Schedule also show everyone’s rates and pay.'
      }
    >
      {MODULES.map(({ name, label }) => (
        <SwitchRow
          key={name}
          label={label}
          {...WORK[name]}
          value={perms[name]}
          onChange={(granted) => onChange({ [name]: granted })}
        />
      ))}
    </RowGroup>
  );
}
