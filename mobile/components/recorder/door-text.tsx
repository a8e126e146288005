import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui';
import { doorScale } from '@/constants/theme';

/** The size in points of a part of the recorder, on this screen. */
export function useDoorSize(part: keyof typeof doorScale) {
  const { width, height } = useWindowDimensions();
  // A nearly square window has no long side to lay the clock and the target along.
  const side = Math.min(width, height, Math.max(width, height) * 0.62);
  return Math.round(side * doorScale[part]);
}

interface Props extends ComponentProps<typeof Text> {
  part: keyof typeof doorScale;
}

/** Text to be read across a room. It already fills the screen, so it ignores the system's text size. */
export function DoorText({ part, ...text }: Props) {
  const fontSize = useDoorSize(part);
  return (
    <Text
      variant="display"
      centered
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
      {...text}
    />
  );
}
