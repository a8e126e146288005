import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onStateChange(check: () => void) {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export const useAppInFront = () =>
  useSyncExternalStore(onStateChange, () => AppState.currentState !== 'background');
