import { router } from 'expo-router';
import { Notice } from '@/components/ui';
import { useReviewCount } from '@/hooks/use-review-items';
import { showCount } from '@/lib/display';
import type { TimeSelection } from '@/lib/time/period-choice';

/** Leads to Needs review while it has items: all of them, or those of a report. */
export function ReviewWarning({ selection }: { selection?: TimeSelection }) {
  const count = useReviewCount(selection);
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`Needs review: ${showCount(count, 'item')}${selection ? ' in this report' : ''}`}
      onPress={() => router.push({ pathname: '/needs-review', params: selection })}
    />
  );
}
