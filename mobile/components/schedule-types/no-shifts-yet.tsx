import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { BlankState, Button, FailureNotice } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useUsualShifts } from '@/hooks/use-type-forms';

export function NoShiftsYet() {
  const { mutate, isPending, error } = useUsualShifts();
  return (
    <View style={styles.column}>
      <BlankState
        icon="calendar-month"
        title="No shifts yet"
        line="Start with three shifts of eight hours. You can change their times and colours later."
      />
      <View style={styles.actions}>
        <FailureNotice error={error} busy={isPending} onRetry={mutate} />
        <Button label="Add Morning, Day and Night" busy={isPending} onPress={mutate} />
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
