import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Ctrl or ⌘ with a letter, in a browser, while the screen is in view. Fields and sheets keep their own. */
export function useShortcut(letter: string, action: () => void) {
  const inView = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (!(event.ctrlKey || event.metaKey) || event.shiftKey || event.key.toLowerCase() !== letter)
      return;
    if (event.target instanceof Element && event.target.closest('input, [aria-modal]')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (!inView || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [inView]);
}
