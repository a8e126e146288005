import { MAILED_CODE } from '@tallyshift/core';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FailureNotice, MaskedField, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAnotherCode } from '@/hooks/use-mail-forms';

const DIGIT_MASK = Array<RegExp>(MAILED_CODE.digits).fill(/\d/);

export function MailedCodeField(field: Omit<ComponentProps<typeof MaskedField>, 'label' | 'mask'>) {
  return (
    <MaskedField
      label="Code"
      hint={`It works for ${MAILED_CODE.minutes} minutes. Look in your spam folder too.`}
      mask={DIGIT_MASK}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...field}
    />
  );
}

export function AnotherCode({ send }: { send: () => Promise<unknown> }) {
  const { request, secondsLeft } = useAnotherCode(send);
  if (secondsLeft > 0) {
    return (
      <Text variant="note" color="muted" tabular centered style={styles.wait}>
        A new code can be sent in {secondsLeft} s
      </Text>
    );
  }
  return (
    <>
      <FailureNotice error={request.error} onRetry={request.mutate} />
      <Button
        label="Send a new code"
        variant="quiet"
        compact
        busy={request.isPending}
        onPress={request.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({ wait: { paddingVertical: space.md } });
