import { selectionAsync } from 'expo-haptics';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that is pressed: a role, a thumb-sized target, and dimming. */
export function Touchable({ role = 'button', onPress, style, ...rest }: Props) {
  const press = () => {
    if (role === 'radio' || role === 'tab') void selectionAsync();
    onPress();
  };
  // In a browser, only a button answers the space bar by itself.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  dimmed: { opacity: 0.6 },
});
