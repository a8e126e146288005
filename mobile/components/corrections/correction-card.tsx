import type { CorrectionRequest } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimesChange } from '@/components/time/times-change';
import { Button, Card, ConfirmationSheet, Notice, StatusPill, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWithdrawal } from '@/hooks/use-corrections';
import { useMember } from '@/hooks/use-standing';
import { showDate } from '@/lib/display';
import { openEntry } from '@/lib/time/entry-routes';

const LOOKS = {
  pending: { label: 'Pending', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
} as const;

function Withdrawal({ id }: { id: string }) {
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useWithdrawal(id);
  return (
    <>
      <Button label="Withdraw" variant="secondary" compact onPress={() => setAsking(true)} />
      <ConfirmationSheet
        open={asking}
        title="Withdraw this request?"
        message="Your hours stay as they are. You can ask again later."
        confirmLabel="Withdraw request"
        cancelLabel="Keep it"
        busy={isPending}
        error={error}
        onConfirm={() => mutate(undefined, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function CorrectionCard({ request }: { request: CorrectionRequest }) {
  const { id, staffId, entryId, workDate, before, wanted, note, status, decisionNote } = request;
  const own = useMember().staff.id === staffId;
  const title = `${before ? 'Correction' : 'Missing shift'} · ${showDate(workDate, 'short')}`;
  return (
    <Card aria-label={title}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <StatusPill {...LOOKS[status]} />
      </View>
      <TimesChange before={before} after={wanted} reason={note} />
      {decisionNote ? (
        <Notice tone="info" icon="chat" title="Your manager’s note" detail={decisionNote} />
      ) : null}
      {status === 'pending' && own && <Withdrawal key={id} id={id} />}
      {status === 'accepted' && entryId !== null && (
        <Button label="Open entry" variant="secondary" compact onPress={() => openEntry(entryId)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
