import { QuestionRow, Row } from '@/components/ui';
import { useSignOutOthers } from '@/hooks/use-own-account';
import { showCount } from '@/lib/display';

export function OtherDevicesRow({ count }: { count: number }) {
  const signOutOthers = useSignOutOthers();
  if (count === 0) return <Row icon="devices" label="Other devices" value="None" />;
  return (
    <QuestionRow
      icon="devices"
      label="Sign out other devices"
      detail={`Signed in on ${showCount(count, 'other device')}`}
      question={{
        title: 'Sign out other devices?',
        message:
          'Do this when a phone is lost or replaced. It can then neither open your account nor clock you in. This device and the recorders stay as they are.',
        confirmLabel: 'Sign them out',
      }}
      write={signOutOthers}
      done="Other devices signed out"
    />
  );
}
