import { Notice } from '@/components/ui';
import { useUnsentTaps } from '@/hooks/use-unsent-taps';

export const unsentTapsTitle = (count: number) =>
  `${count === 1 ? '1 tap is' : `${count} taps are`} waiting on this device`;

/** Tells of the taps that recorder mode left behind, and sends them once a manager is signed in. */
export function UnsentTaps() {
  const { count, maySend, companyName } = useUnsentTaps();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload"
      title={unsentTapsTitle(count)}
      detail={
        maySend
          ? 'Sending goes on as soon as there is a connection.'
          : `Someone who manages time at ${companyName} needs to sign in here.`
      }
    />
  );
}
