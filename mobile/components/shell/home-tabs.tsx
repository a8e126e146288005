import { useTabExit } from '@/hooks/use-tab-exit';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar, type IconName } from '@/components/ui';
import { useLeaveCounts } from '@/hooks/use-leave';
import { useOwnPlanAtHand } from '@/hooks/use-person-plan';
import { useReviewCount } from '@/hooks/use-review-items';
import { useServices } from '@/hooks/use-services';
import { useMember } from '@/hooks/use-standing';
import { useWideWindow } from '@/hooks/use-wide-window';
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

export function HomeTabs() {
  const { queryClient } = useServices();
  const tabs = useHomeTabs();
  useOwnPlanAtHand();
  const rail = useWideWindow();
  const exit = useTabExit();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar
          rail={rail}
          tabs={tabs.map(({ name, ...tab }) => ({
            ...tab,
            active: state.routes[state.index]?.name === name,
            onPress() {
              // Tabs stay mounted, so nothing else would bring a revisited one up to date.
              void queryClient.invalidateQueries({}, { cancelRefetch: false });
              if (state.routes[state.index]?.name !== name) exit(() => navigation.navigate(name));
            },
          }))}
        />
      )}
    />
  );
}
