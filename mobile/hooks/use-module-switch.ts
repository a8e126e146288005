import type { Module } from '@tallyshift/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useCompanyChange } from './use-company-change';
import { useMember } from './use-standing';

/** Switching a module on saves at once. Switching it off affects everyone, and so is asked about first. */
export function useModuleSwitch(module: Module) {
  const change = useCompanyChange();
  const { modules } = useMember().company;
  const [asking, setAsking] = useState(false);
  // Unlike other writes, this reads nothing else again: screens of the module may not have closed yet.
  const write = useMutation({
    mutationFn: (on: boolean) => change({ modules: { [module]: on } }),
    onSuccess: () => setAsking(false),
  });
  return {
    on: write.isPending ? write.variables : modules[module],
    isLast: modules[module] && Object.values(modules).filter(Boolean).length === 1,
    asking,
    write,
    flip: (on: boolean) => (on ? write.mutate(true) : setAsking(true)),
    keepOn() {
      setAsking(false);
      write.reset();
    },
  };
}
