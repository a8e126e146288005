import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { space, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { stacked, type DoorNotice } from '@/lib/recorder/door-notice';
import { DoorText, useDoorSize } from './door-text';

const LOOKS: Record<DoorNotice['kind'], { tone: Tone; icon: IconName }> = {
  started: { tone: 'success', icon: 'login' },
  ended: { tone: 'info', icon: 'logout' },
  saved: { tone: 'warning', icon: 'check-circle' },
  ignored: { tone: 'neutral', icon: 'done-all' },
  refused: { tone: 'danger', icon: 'replay' },
};

/** A long name shrinks, because cutting the headline short would cut off the result. */
const sizeFor = ({ length }: string) =>
  length <= 32 ? 'headline' : length <= 60 ? 'prompt' : 'line';

function Headline({ text, color }: { text: string; color: `${Tone}Tint` }) {
  const part = sizeFor(text);
  const fontSize = useDoorSize(part);
  const [wraps, setWraps] = useState(false);
  return (
    <DoorText
      part={part}
      color={color}
      onLayout={({ nativeEvent }) => setWraps(nativeEvent.layout.height > 2 * fontSize)}
    >
      {wraps ? stacked(text) : text}
    </DoorText>
  );
}

/** A tap's result, over the whole screen. */
export function NoticeCover({ kind, headline, detail }: DoorNotice) {
  const palette = usePalette();
  const { tone, icon } = LOOKS[kind];
  const ink = `${tone}Tint` as const;
  return (
    <View role="alert" style={[styles.cover, { backgroundColor: palette[tone] }]}>
      <Icon name={icon} size={useDoorSize('clock')} color={ink} />
      <Headline key={headline} text={headline} color={ink} />
      {detail ? (
        <DoorText part={kind === 'ended' ? 'prompt' : 'line'} variant="strong" color={ink}>
          {detail}
        </DoorText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
