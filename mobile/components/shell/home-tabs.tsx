import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TabBar, type IconName } from '@/components/ui';
import { useLeaveCounts } from '@/hooks/use-leave';
import { useOwnPlanAtHand } from '@/hooks/use-person-plan';
import { useReviewCount } from '@/hooks/use-review-items';
import { useServices } from '@/hooks/use-services';
import { useRail } from '@/hooks/use-sideways';
import { useMember } from '@/hooks/use-standing';
import { useTabExit } from '@/hooks/use-tab-exit';
import { mayOpen } from '@/lib/route-access';
import { guardScreen } from './guard';

interface HomeTab {
  name: string;
  label: string;
  icon: IconName;
  badge?: number;
}

function useHomeTabs() {
  const member = useMember();
  const tabs: HomeTab[] = [
    { name: 'time', label: 'Time', icon: 'watch-later', badge: useReviewCount() },
    { name: 'my-time', label: 'My Time', icon: 'watch-later' },
    { name: 'schedule', label: 'Schedule', icon: 'calendar-month' },
    { name: 'my-schedule', label: 'My Schedule', icon: 'calendar-month' },
    { name: 'leave', label: 'Leave', icon: 'beach-access', badge: useLeaveCounts()?.pending },
    { name: 'my-leave', label: 'My Leave', icon: 'beach-access' },
    { name: 'team', label: 'Team', icon: 'people' },
    { name: 'more', label: 'More', icon: 'more-horiz' },
  ];
  return tabs.filter(({ name }) => mayOpen(member, name));
}

/** In a browser a tab that was left only lies behind the next, where the keyboard would still reach it. */
function TabScene({ children }: { children: ReactNode }) {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, behind && styles.behind]}>{children}</View>;
}

export function HomeTabs() {
  const { queryClient } = useServices();
  const tabs = useHomeTabs();
  useOwnPlanAtHand();
  const rail = useRail();
  const exit = useTabExit();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={(screen) => <TabScene>{guardScreen(screen)}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar
          rail={rail}
          tabs={tabs.map(({ name, ...tab }) => ({
            ...tab,
            active: state.routes[state.index]?.name === name,
            onPress() {
              if (state.routes[state.index]?.name !== name)
                exit(() => navigation.navigate(name, undefined, { merge: true }));
              // Tabs stay mounted, so a revisited one is read again. By then the last has let go of its data.
              setTimeout(() => void queryClient.invalidateQueries({}, { cancelRefetch: false }));
            },
          }))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });
