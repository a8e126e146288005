import { Asset } from 'expo-asset';
import { useState } from 'react';

/** Loads a short sound, and gives the function that plays it. */
export function useTone(sound: number) {
  const [audio] = useState(() => new Audio(Asset.fromModule(sound).uri));
  // A browser refuses sound until the page has been touched, which expo-audio leaves uncaught.
  return () => audio.play().catch(() => {});
}
