import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/theme';
import { OnCardContext, useSurfaceFill } from './surface';
import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style, ...rest }: Props) {
  const look = [styles.card, { backgroundColor: useSurfaceFill() }, style];
  const content = <OnCardContext value>{children}</OnCardContext>;
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View role="group" style={look} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
