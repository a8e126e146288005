import { useQuery } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';
import { anyEntryQuery } from '@/lib/time-api';
import { useEveryone } from './use-everyone';
import { useServices } from './use-services';
import { useMember } from './use-standing';

interface Step {
  icon: IconName;
  title: string;
  detail: string;
  href: Href;
}

/** What the owner must do next before anyone can clock in. It ends once any time is recorded. */
export function useOpeningStep() {
  const { api } = useServices();
  const { company } = useMember();
  const team = useEveryone().data?.filter(
    ({ isOwner, status }) => !isOwner && status !== 'archived',
  );

  function firstUndone(): Step | undefined {
    if (!team) return undefined;
    if (!team[0]) {
      const detail = 'A name and an hourly rate are enough.';
      return { icon: 'group-add', title: 'Next: add your team', detail, href: '/person/new' };
    }
    if (team.every(({ status, inviteCode }) => status !== 'linked' && !inviteCode)) {
      const detail = 'With a code, they join on their own phone.';
      return {
        icon: 'send',
        title: 'Next: send an invitation',
        detail,
        href: `/person/${team[0].id}`,
      };
    }
    if (company.hasRecorderPin) return undefined;
    const detail = 'People clock in at a spare phone or tablet by the door.';
    return {
      icon: 'contactless',
      title: 'Next: set up a recorder',
      detail,
      href: '/recorder-setup',
    };
  }

  const step = firstUndone();
  const { data: started } = useQuery({ ...anyEntryQuery(api), enabled: step !== undefined });
  return started === false ? step : undefined;
}
