import { manages } from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { showBanner } from '@/components/ui';
import { openTapQueue } from '@/lib/recorder/tap-queue';
import { doorClient } from '@/lib/recorders-api';
import { useServices } from './use-services';
import { useStanding } from './use-standing';

const KEY = 'unsent-taps';
const RETRY_MS = 10_000;

/** Counts the taps that recorder mode left on this device, and sends them if the user may. */
export function useUnsentTaps() {
  const { api, queryClient, recorder, signIn, storage } = useServices();
  const standing = useStanding();
  const { setup } = useStore(recorder);
  const { credential } = useStore(signIn);
  const company = standing.stage === 'member' ? standing.company : setup?.company;
  const maySend = standing.stage === 'member' && manages(standing.staff, 'time');

  async function sendAndCount(companyId: string) {
    const queue = openTapQueue(storage.plain, companyId);
    const waiting = await queue.size();
    if (waiting === 0 || !maySend || !credential) return waiting;

    const client = doorClient(api, credential.token);
    // What could not be sent stays in the count, which is how the user hears of it.
    await queue.drain((tap) => client.sendTap({ ...tap, queued: true })).catch(() => {});
    const left = await queue.size();
    if (left === 0) {
      showBanner('The waiting taps were sent');
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== KEY });
    }
    return left;
  }

  const { data: count = 0 } = useQuery({
    queryKey: [KEY, company?.id, maySend],
    queryFn: () => (company ? sendAndCount(company.id) : 0),
    refetchInterval: ({ state }) => Boolean(state.data) && RETRY_MS,
  });

  return { count, maySend, companyName: company?.name };
}
