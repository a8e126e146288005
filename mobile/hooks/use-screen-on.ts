import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'recorder';

/** A browser may refuse, and lets go whenever its tab is hidden, so this asks on each return. */
export function useScreenOn() {
  useEffect(() => {
    const ask = () => void activateKeepAwakeAsync(TAG).catch(() => {});
    ask();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => {
      returns.remove();
      deactivateKeepAwake(TAG).catch(() => {});
    };
  }, []);
}
