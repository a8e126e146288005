import type { ReviewItem } from '@tallyshift/core';
import { useState } from 'react';
import { FixSheet, type Fix } from '@/components/review/fix-sheet';
import { ReviewCard } from '@/components/review/review-card';
import { BlankState, PagedList, Screen } from '@/components/ui';
import { useReviewItems } from '@/hooks/use-review-items';
import { useRouteSelection } from '@/hooks/use-route-selection';

export default function NeedsReviewPage() {
  const { selection, words } = useRouteSelection();
  const query = useReviewItems(selection);
  const asked = new Set(
    query.data?.pages.flatMap(({ items }) => items.map((item) => item.correction?.entryId)),
  );
  const [fixing, setFixing] = useState<{ fix: Fix; item: ReviewItem }>();
  return (
    <Screen title="Needs review" subtitle={words} back="/time" scroll={false}>
      <PagedList
        query={query}
        toRows={(items) => items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ReviewCard
            item={item}
            asked={asked.has(item.id)}
            onFix={(fix) => setFixing({ fix, item })}
          />
        )}
        blank={
          <BlankState
            icon="task-alt"
            title="Nothing to review"
            line="Missing clock-outs and taps that could not be counted show up here."
          />
        }
      />
      {fixing && <FixSheet {...fixing} onClose={() => setFixing(undefined)} />}
    </Screen>
  );
}
