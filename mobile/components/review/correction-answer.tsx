import type { ReviewItem } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FailureNotice, GlyphButton, TextField } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCorrectionAnswer } from '@/hooks/use-review-fixes';

const ANSWERS = [
  { status: 'accepted', label: 'Accept', variant: 'tinted' },
  { status: 'declined', label: 'Decline', variant: 'secondary' },
] as const;

/** Either answer is one press. A note, if there is one, is written first. */
export function CorrectionAnswer({ item }: { item: ReviewItem }) {
  const [decisionNote, setNote] = useState<string>();
  const { mutate, variables, isPending, isSuccess, error } = useCorrectionAnswer(item);
  const answered = isPending || isSuccess;
  return (
    <>
      {decisionNote !== undefined && (
        <TextField
          autoFocus
          label="Note"
          hint={`${item.staffName} can read it.`}
          value={decisionNote}
          onChange={setNote}
        />
      )}
      {variables && <FailureNotice error={error} onRetry={() => mutate(variables)} />}
      <View style={styles.answers}>
        {ANSWERS.map(({ status, ...look }) => (
          <Button
            key={status}
            {...look}
            compact
            busy={answered && variables.status === status}
            disabled={answered && variables.status !== status}
            onPress={() => mutate({ status, decisionNote })}
            style={styles.answer}
          />
        ))}
        {decisionNote === undefined && (
          <GlyphButton icon="add-comment" label="Add a note" onPress={() => setNote('')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
