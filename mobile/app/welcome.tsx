import { Entrance } from '@/components/accounts/entrance';
import { PathCard } from '@/components/accounts/path-card';
import { EraseAccount } from '@/components/own-account/erase-account';
import { Button, FailureNotice } from '@/components/ui';
import { useSignOut } from '@/hooks/use-sign-out';
import { useStandingQuery } from '@/hooks/use-standing';

export default function Welcome() {
  const { data, error, isFetching, refetch } = useStandingQuery();
  const leave = useSignOut();
  if (data?.stage !== 'newcomer') return null;
  const words = data.user
    ? { title: 'Welcome', line: `You are signed in as ${data.user.email}.` }
    : { title: 'No access', line: 'Your staff record is archived. The owner can restore it.' };
  return (
    <Entrance {...words}>
      {data.archived && (
        <Button label="Check again" icon="refresh" busy={isFetching} onPress={refetch} />
      )}
      <PathCard
        icon="storefront"
        title="Create a company"
        line="I run the workplace."
        href="/new-company"
      />
      <PathCard
        icon="vpn-key"
        title="Enter an invite code"
        line="My employer gave me a code."
        href="/join"
      />
      <FailureNotice error={leave.error ?? error} onRetry={leave.error ? leave.mutate : refetch} />
      <Button
        label="Sign out"
        variant="quiet"
        compact
        busy={leave.isPending}
        onPress={leave.mutate}
      />
      <EraseAccount />
    </Entrance>
  );
}
