import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** While `active`, holds back any way of leaving the screen until the user has answered. */
export function useExitGuard(active: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ resume: () => void }>();
  usePreventRemove(active, ({ data }) =>
    setHeld({ resume: () => navigation.dispatch(data.action) }),
  );

  // A browser's own buttons go past the router.
  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const holdBack = (event: NavigateEvent) => {
      const { navigationType, userInitiated, cancelable, destination } = event;
      if (navigationType !== 'traverse' || !userInitiated || !cancelable || !navigation.isFocused())
        return;
      event.preventDefault();
      setHeld({ resume: () => window.navigation.traverseTo(destination.key) });
    };
    window.navigation?.addEventListener('navigate', holdBack, options);
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    return () => listening.abort();
  }, [active, navigation]);

  return {
    asked: held !== undefined,
    stay: () => setHeld(undefined),
    leave() {
      setHeld(undefined);
      held?.resume();
    },
  };
}
