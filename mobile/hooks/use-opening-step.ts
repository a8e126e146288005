import { useQuery } from '@tanstack/react-query';
import { nextOpeningStep } from '@/lib/opening-steps';
import { anyEntryQuery } from '@/lib/time-api';
import { useEveryone } from './use-everyone';
import { usePolling } from './use-polling';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** True for an owner whose company has recorded no time yet. Once it has, the server is not asked again. */
export function useAwaitsFirstTap() {
  const { staff, company } = useMember();
  const led = staff.isOwner && company.modules.time;
  const { data: started } = useQuery({
    ...anyEntryQuery(useServices().api),
    enabled: ({ state }) => led && !state.data,
    refetchInterval: usePolling(15),
  });
  return led && started === false;
}

export function useOpeningStep() {
  const { company } = useMember();
  const everyone = useEveryone().data;
  return everyone && nextOpeningStep(everyone, company);
}
