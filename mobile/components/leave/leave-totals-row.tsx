import { router } from 'expo-router';
import { Row, RowGroup } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';

/** Leads an approver to a person's leave. */
export function LeaveTotalsRow({ staffId }: { staffId: string }) {
  if (!mayOpen(useMember(), 'days-off/[id]')) return null;
  return (
    <RowGroup>
      <Row
        icon="beach-access"
        label="Leave and allowances"
        detail="Days taken, planned and left"
        onPress={() => router.push(`/days-off/${staffId}`)}
      />
    </RowGroup>
  );
}
