import { isLocked, type Period } from '@tallyshift/core';
import { useState } from 'react';
import { ExportButton } from '@/components/reports/export-button';
import { Button, ConfirmationSheet, showBanner, Text } from '@/components/ui';
import { useLockAndExport } from '@/hooks/use-closing';
import { useMember } from '@/hooks/use-standing';
import type { LooseEnds } from '@/lib/closing-api';
import { showCount, showDate } from '@/lib/display';

export function LockStep({ period, ends }: { period: Period; ends: LooseEnds }) {
  const closed = isLocked(useMember().company, period.to);
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error, reset } = useLockAndExport(period, () => {
    setAsking(false);
    showBanner('Period closed');
  });
  const settled = ends.count === 0;
  const mustWait = ends.running.length > 0;
  const lastDay = showDate(period.to);
  return (
    <>
      {closed ? (
        <ExportButton selection={period} />
      ) : (
        <Button
          label="Lock and export"
          icon="lock"
          variant={settled ? 'primary' : 'secondary'}
          disabled={mustWait}
          onPress={() => {
            reset();
            setAsking(true);
          }}
        />
      )}
      {mustWait && (
        <Text variant="detail" color="muted" centered>
          You can lock once the running entries have ended.
        </Text>
      )}
      <ConfirmationSheet
        open={asking}
        title={
          settled
            ? `Lock up to ${lastDay}?`
            : `Lock with ${showCount(ends.count, 'thing')} unresolved?`
        }
        message={`${settled ? '' : 'Someone’s pay may be wrong. '}Nobody can change hours, shifts, leave or pay up to ${lastDay}, unless you move the lock back.`}
        confirmLabel={settled ? 'Lock and export' : 'Lock anyway'}
        variant={settled ? 'primary' : 'danger'}
        busy={isPending}
        error={error}
        onConfirm={mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
