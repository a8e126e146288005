import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Touchable } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useUnreadTotal } from '@/hooks/use-inbox';
import { useTabExit } from '@/hooks/use-tab-exit';

export function Bell() {
  const unread = useUnreadTotal();
  const exit = useTabExit();
  return (
    <Touchable
      aria-label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      onPress={() => exit(() => router.push('/inbox'))}
      style={styles.bell}
    >
      <Icon name="notifications" size={26} color={unread > 0 ? 'text' : 'muted'} />
      {unread > 0 && (
        <View style={styles.count}>
          <CountBadge count={unread} fill="brandFill" ink="onFill" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  count: { position: 'absolute', top: 2, right: 2 },
});
