import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { BlankState, Button, FailureNotice, Notice } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useUsualShifts } from '@/hooks/use-type-forms';

const OFFER = 'Add Morning, Day and Night';

/** `brief` is for above a grid that already has days off in it. */
export function NoShiftsYet({ brief }: { brief?: boolean }) {
  const { mutate, isPending, error } = useUsualShifts();
  const failure = <FailureNotice error={error} busy={isPending} onRetry={mutate} />;
  if (brief) {
    const add = <Button label="Add" aria-label={OFFER} compact busy={isPending} onPress={mutate} />;
    return error ? (
      failure
    ) : (
      <Notice tone="accent" title="No shifts yet" detail={`${OFFER}?`} action={add} />
    );
  }
  return (
    <View style={styles.column}>
      <BlankState
        icon="calendar-month"
        title="No shifts yet"
        line="Start with three shifts of eight hours. You can change their times and colours later."
      />
      <View style={styles.actions}>
        {failure}
        <Button label={OFFER} busy={isPending} onPress={mutate} />
        <Button
          label="Add my own shift"
          variant="quiet"
          onPress={() => router.push('/shift-type')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.column.narrow, alignSelf: 'center' },
  actions: { gap: space.sm, marginTop: -space.xxl },
});
