import type { ReviewItem } from '@tallyshift/core';
import { ConfirmationSheet, Loaded, Sheet, showBanner, Text } from '@/components/ui';
import {
  namesSomeone,
  useDismissal,
  useWorkAround,
  type PersonItem,
} from '@/hooks/use-review-fixes';
import { KIND_WORDS } from '@/lib/review/review-words';
import { DayAroundTap } from './day-around-tap';
import { MissedTapFields } from './missed-tap';

export type Fix = 'tap' | 'day' | 'dismiss';

interface Props<Which = Fix, Item = ReviewItem> {
  fix: Which;
  item: Item;
  onClose: () => void;
}

const closeWith = (onClose: () => void, message: string) => () => {
  onClose();
  showBanner(message);
};

function Dismissal({ item, onClose }: Omit<Props, 'fix'>) {
  const { mutate, isPending, error } = useDismissal(item, closeWith(onClose, 'Dismissed'));
  return (
    <ConfirmationSheet
      open
      title="Dismiss this item?"
      message={`It leaves this list for good. ${KIND_WORDS[item.kind].ifDismissed}`}
      confirmLabel="Dismiss"
      variant="primary"
      busy={isPending}
      error={error}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}

function TimeFix({ fix, item, onClose }: Props<'tap' | 'day', PersonItem>) {
  const { data, error, isFetching, refetch } = useWorkAround(item);
  return (
    <Sheet open title={fix === 'tap' ? 'Add a missed tap' : 'Check the day'} onClose={onClose}>
      <Text color="muted">{item.staffName}</Text>
      <Loaded query={{ data, error: data ? null : error, isFetching, refetch }}>
        {(work) =>
          fix === 'tap' ? (
            <MissedTapFields item={item} work={work} onDone={closeWith(onClose, 'Tap added')} />
          ) : (
            <DayAroundTap item={item} work={work} onLeave={onClose} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

export function FixSheet({ fix, item, onClose }: Props) {
  if (fix === 'dismiss') return <Dismissal item={item} onClose={onClose} />;
  return namesSomeone(item) && <TimeFix fix={fix} item={item} onClose={onClose} />;
}
