import type { Staff } from '@tallyshift/core';
import { Notice } from '@/components/ui';
import { useMarkSeen } from '@/hooks/use-mark-seen';
import { useChosenDay, usePersonPlan } from '@/hooks/use-person-plan';
import { firstChangedDate } from '@/lib/notifications/subjects';

const MOST_SHOWN = 3;

/** Marks the user's schedule changes as seen, and names them, since one may lie in another month. */
export function RecentChanges({ person }: { person: Staff }) {
  const { chosen, choose } = useChosenDay();
  const news = useMarkSeen('schedule', usePersonPlan(person, chosen));
  return news
    .slice(0, MOST_SHOWN)
    .map((row, index) => (
      <Notice
        key={row.id}
        tone={index === 0 ? 'accent' : 'neutral'}
        icon="edit-calendar"
        title={index === 0 ? 'Latest change' : 'Earlier change'}
        detail={row.text}
        onPress={() => choose(firstChangedDate(row))}
      />
    ));
}
