import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** While `active`, holds back any way of leaving the screen until the user has answered. */
export function useLeaveGuard(active: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));

  // Before a reload or a closed tab, the browser asks in its own words.
  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);

  return {
    asked: held !== undefined,
    stay: () => setHeld(undefined),
    leave() {
      setHeld(undefined);
      if (held) navigation.dispatch(held);
    },
  };
}
