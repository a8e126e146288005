import { selectionAsync } from 'expo-haptics';
import {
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
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  dimmed: { opacity: 0.6 },
});
