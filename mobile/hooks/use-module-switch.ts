import type { Module } from '@tallyshift/core';
import { useState } from 'react';
import { ME_KEY } from '@/lib/accounts-api';
import { useServices } from './use-services';
import { useMember } from './use-standing';
import { useWrite } from './use-write';

/** Switching a module on saves at once. Switching it off affects everyone, and so is asked about first. */
export function useModuleSwitch(module: Module) {
  const { api, queryClient } = useServices();
  const { id, modules } = useMember().company;
  const [asking, setAsking] = useState(false);
  const write = useWrite(
    async (on: boolean) => {
      await api.changeCompany({ params: { id }, body: { modules: { [module]: on } } });
      await queryClient.refetchQueries({ queryKey: ME_KEY });
    },
    { onSuccess: () => setAsking(false) },
  );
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
