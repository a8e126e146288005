import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AddressOffer } from '@/components/mail/address-offer';
import { Bell } from '@/components/notifications/bell';
import { UnsentTaps } from '@/components/recorder/unsent-taps';
import { Avatar, initials, Screen, Touchable, type ScreenOptions } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useRail } from '@/hooks/use-sideways';
import { useMember } from '@/hooks/use-standing';
import { useTabExit } from '@/hooks/use-tab-exit';

/** The frame of a tab. Its head ends with the user's initials, which open the account. */
export function TabScreen({ actions, children, ...screen }: ScreenOptions) {
  const { staff, company } = useMember();
  const rail = useRail();
  const exit = useTabExit();
  return (
    <Screen
      subtitle={company.name}
      edges={['top', 'right', rail ? 'bottom' : 'left']}
      actions={
        <>
          {actions}
          <Bell />
          <Touchable
            aria-label={`Account, ${initials(staff.name)}`}
            onPress={() => exit(() => router.push('/account'))}
            style={styles.account}
          >
            <Avatar name={staff.name} />
          </Touchable>
        </>
      }
      {...screen}
    >
      <UnsentTaps />
      <AddressOffer />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
