import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import falling from '@/assets/sounds/falling.wav';
import level from '@/assets/sounds/level.wav';
import refusing from '@/assets/sounds/refusing.wav';
import rising from '@/assets/sounds/rising.wav';
import type { DoorNotice } from '@/lib/recorder/door-notice';
import { useTone } from './use-tone';

/** Plays each notice's tone, and has a screen reader speak it. */
export function useNoticeSound(notice: DoorNotice | null) {
  const plain = useTone(level);
  const tones = {
    started: useTone(rising),
    ended: useTone(falling),
    refused: useTone(refusing),
    saved: plain,
    ignored: plain,
  };
  const play = useEffectEvent(({ kind }: DoorNotice) => void tones[kind]());

  useEffect(() => {
    if (!notice) return;
    play(notice);
    AccessibilityInfo.announceForAccessibility(`${notice.headline}. ${notice.detail ?? ''}`.trim());
  }, [notice]);
}
