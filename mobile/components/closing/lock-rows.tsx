import type { IsoDate, Period } from '@tallyshift/core';
import { useState } from 'react';
import { DateField, FormEnd, Row, RowGroup, Sheet, showBanner, Text } from '@/components/ui';
import { useReopening } from '@/hooks/use-closing';
import { showDate } from '@/lib/display';

interface Props {
  lockedThrough: IsoDate;
  period: Period;
}

function ReopeningSheet({ lockedThrough, period, onClose }: Props & { onClose: () => void }) {
  const form = useReopening(lockedThrough, period, () => {
    onClose();
    showBanner('Lock moved back');
  });
  return (
    <Sheet open title="Move the lock back" onClose={onClose}>
      <Text color="muted">
        The days that you reopen can change again, so export them afresh when you are done.
      </Text>
      <DateField label="Reopen from" hint="Earlier days stay locked." {...form.field('from')} />
      <FormEnd form={form} label="Reopen" guarded={false} />
    </Sheet>
  );
}

export function LockRows(props: Props) {
  const [moving, setMoving] = useState(false);
  return (
    <>
      <RowGroup caption="Lock">
        <Row icon="lock" label="Locked up to" value={showDate(props.lockedThrough)} />
        <Row
          icon="lock-open"
          tone="accent"
          label="Move the lock back"
          onPress={() => setMoving(true)}
        />
      </RowGroup>
      {moving && <ReopeningSheet {...props} onClose={() => setMoving(false)} />}
    </>
  );
}
