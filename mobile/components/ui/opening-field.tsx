import { Keyboard, StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { FieldFrame, type FieldWords } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props extends FieldWords {
  shown: string | undefined;
  icon: IconName;
  onOpen: () => void;
}

/** Looks like a field, and opens a picker. */
export function OpeningField({ shown, icon, onOpen, ...words }: Props) {
  const open = () => {
    Keyboard.dismiss();
    onOpen();
  };
  const text = shown ?? 'Choose';
  return (
    <FieldFrame {...words}>
      <Touchable aria-label={`${words.label}: ${text}`} onPress={open} style={styles.button}>
        <Text color={shown ? 'text' : 'muted'} style={styles.shown}>
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  shown: { flex: 1 },
});
