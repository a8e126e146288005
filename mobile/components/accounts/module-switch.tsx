import type { Module } from '@tallyshift/core';
import { ConfirmationSheet, FailureNotice, SwitchRow, type IconName } from '@/components/ui';
import { useModuleSwitch } from '@/hooks/use-module-switch';

const WORDS: Record<Module, { purpose: string; loss: string }> = {
  time: {
    purpose: 'Clocking in, hours, reports and pay',
    loss: 'Nobody can clock in, and hours and reports are hidden.',
  },
  schedule: { purpose: 'Shifts, summaries and PDFs', loss: 'Nobody can see or plan shifts.' },
  leave: {
    purpose: 'Requests, allowances and who is away',
    loss: 'Nobody can ask for leave or decide on it. Approved leave still counts.',
  },
};

export function ModuleSwitch({
  name,
  label,
  icon,
}: {
  name: Module;
  label: string;
  icon: IconName;
}) {
  const { on, isLast, asking, write, flip, keepOn } = useModuleSwitch(name);
  const { purpose, loss } = WORDS[name];
  return (
    <>
      <SwitchRow
        icon={icon}
        label={label}
        detail={purpose}
        value={on}
        disabled={isLast}
        onChange={flip}
      />
      {!asking && <FailureNotice error={write.error} onRetry={() => flip(true)} />}
      <ConfirmationSheet
        open={asking}
        title={`Switch off ${label}?`}
        message={`${loss} Nothing is deleted, and it all comes back when you switch ${label} on.`}
        confirmLabel="Switch off"
        busy={write.isPending}
        error={write.error}
        onConfirm={() => write.mutate(false)}
        onClose={keepOn}
      />
    </>
  );
}
