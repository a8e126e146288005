import { useIsFocused } from 'expo-router';
import { use, useEffect, useImperativeHandle, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { leaveScreen } from '@/lib/leave-screen';
import { useExitGuard } from './use-exit-guard';
import { TabExitContext } from './use-tab-exit';

/** While a tab has a draft, holds back each way out of it. `go` is the one that waits for an answer. */
export function useDraftExit(unsaved: boolean) {
  const [held, setHeld] = useState<() => void>();
  const removal = useExitGuard(unsaved);
  const guarding = useIsFocused() && unsaved;
  useImperativeHandle(use(TabExitContext), () => (go) => (guarding ? setHeld(() => go) : go()), [
    guarding,
  ]);

  useEffect(() => {
    if (!guarding || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setHeld(() => () => leaveScreen('/'));
      return true;
    });
    return () => listener.remove();
  }, [guarding]);

  function stay() {
    setHeld(undefined);
    removal.stay();
  }

  return {
    asked: removal.asked || held !== undefined,
    stay,
    go() {
      setHeld(undefined);
      if (held) held();
      else removal.leave();
    },
  };
}
