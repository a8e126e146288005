import type { Company, Staff } from '@tallyshift/core';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';

interface Step {
  icon: IconName;
  title: string;
  detail: string;
  href: Href;
}

/** What the owner of a company without any recorded time does next. */
export function nextOpeningStep(everyone: Staff[], { hasRecorderPin }: Company): Step {
  const team = everyone.filter(({ isOwner, status }) => !isOwner && status !== 'archived');
  const anyoneJoined = team.some(({ status }) => status === 'linked');
  const invited = team.find(({ inviteCode }) => inviteCode);
  if (!team[0]) {
    return {
      icon: 'group-add',
      title: 'Next: add your team',
      detail: 'A name and an hourly rate are enough.',
      href: '/person/new',
    };
  }
  if (!anyoneJoined && !invited) {
    return {
      icon: 'send',
      title: 'Next: send an invitation',
      detail: 'With a code, they join on their own phone.',
      href: `/person/${team[0].id}`,
    };
  }
  if (!hasRecorderPin) {
    return {
      icon: 'contactless',
      title: 'Next: set up a recorder',
      detail: 'People clock in at a spare phone or tablet by the door.',
      href: '/recorder-setup',
    };
  }
  if (!anyoneJoined && invited) {
    return {
      icon: 'hourglass-top',
      title: 'Next: your team joins',
      detail: 'Nobody has entered their code yet. You can send it again.',
      href: `/person/${invited.id}`,
    };
  }
  return {
    icon: 'contactless',
    title: 'Next: the first tap',
    detail: 'All is ready. Try the recorder with your own phone.',
    href: '/my-hours',
  };
}
