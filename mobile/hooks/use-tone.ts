import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

/** Loads a short sound, and gives the function that plays it. */
export function useTone(sound: number) {
  const player = useAudioPlayer(sound);
  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }, []);
  return () => player.seekTo(0).then(() => player.play());
}
