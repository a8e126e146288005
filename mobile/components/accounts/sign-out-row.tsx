import { FailureNotice, Row, RowGroup } from '@/components/ui';
import { useSignOut } from '@/hooks/use-sign-out';

export function SignOutRow() {
  const { mutate, isPending, error } = useSignOut();
  return (
    <>
      <RowGroup>
        <Row icon="logout" label="Sign out" tone="danger" busy={isPending} onPress={mutate} />
      </RowGroup>
      <FailureNotice error={error} onRetry={mutate} />
    </>
  );
}
