import { StatusPill } from '@/components/ui';

export function MissingFlag({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <StatusPill
      tone="warning"
      label={count === 1 ? 'Missing clock-out' : `Missing clock-out × ${count}`}
    />
  );
}
