import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { space } from '@/constants/theme';

const WAYS_IN = [
  { label: 'Forgot password?', pathname: '/forgot-password' },
  { label: 'Mail me a code', pathname: '/code-sign-in' },
] as const;

/** The ways in without a password. They take along the address that is typed already. */
export function CodeLinks({ email }: { email: string }) {
  return (
    <View style={styles.row}>
      {WAYS_IN.map(({ label, pathname }) => (
        <Button
          key={pathname}
          label={label}
          variant="quiet"
          compact
          style={styles.link}
          onPress={() => router.push({ pathname, params: email ? { email } : {} })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    marginVertical: -space.sm,
  },
  link: { paddingHorizontal: 0 },
});
