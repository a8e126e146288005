import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { LeaveCard } from '@/components/leave/leave-card';
import { LeaveTotalsRow } from '@/components/leave/leave-totals-row';
import { StepSheet } from '@/components/leave/step-sheet';
import { Loaded, Screen } from '@/components/ui';
import { useLeaveRequest, useLeaveTab } from '@/hooks/use-leave';
import type { LeaveIntent } from '@/lib/leave/leave-steps';

export default function LeaveRequestRoute() {
  const query = useLeaveRequest(useLocalSearchParams<{ id: string }>().id);
  const tab = useLeaveTab();
  const [intent, setIntent] = useState<LeaveIntent>();
  return (
    <Screen title="Leave request" back={tab}>
      <Loaded query={query} placeholders={1}>
        {(request) => (
          <>
            <LeaveCard request={request} onStep={setIntent} />
            <LeaveTotalsRow staffId={request.staffId} />
          </>
        )}
      </Loaded>
      {intent && <StepSheet intent={intent} onClose={() => setIntent(undefined)} />}
    </Screen>
  );
}
