import { useId, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { useMaskedInputProps, type Mask } from 'react-native-mask-input';
import { space, typeScale } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { inLatinDigits } from '@/lib/typed-number';
import { GlyphButton } from './button';
import { FieldFrame, inputText, type StringField } from './field-frame';
import { usePlaceInForm } from './form';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props
  extends
    StringField,
    Omit<TextInputProps, keyof StringField | 'onChangeText' | 'onFocus' | 'onBlur'> {
  labelHidden?: boolean;
  icon?: IconName;
  /** What the number is in, such as "hours". */
  unit?: string;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
}

/** `inputMode` chooses the keypad. */
export function TextField({
  label,
  labelHidden,
  hint,
  error,
  style,
  onChange,
  icon,
  unit,
  trailing,
  inputStyle,
  ...input
}: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const placeInForm = usePlaceInForm(input.value === '');
  const numeric = input.inputMode === 'decimal' || input.inputMode === 'numeric';
  return (
    <FieldFrame {...{ label, labelHidden, hint, error, style, focused, noteId }}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        onChangeText={(typed) => onChange(numeric ? inLatinDigits(typed) : typed)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={palette.muted}
        selectionColor={palette.brand}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: palette.text },
          inputStyle,
        ]}
        {...placeInForm}
        {...input}
      />
      {unit ? (
        <Text variant="note" color="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

/** A password, with a button that shows it. */
export function SecretField(props: Props) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <GlyphButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          color="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

/** A short code, written large. Its value is the characters without the mask's separators. */
export function MaskedField({ mask, value, onChange, ...rest }: Props & { mask: Mask }) {
  const masked = useMaskedInputProps({ mask, value, onChangeText: (_, bare) => onChange(bare) });
  return (
    <TextField
      value={masked.value}
      onChange={masked.onChangeText}
      autoComplete="off"
      autoCorrect={false}
      inputStyle={styles.code}
      {...rest}
    />
  );
}

/** Narrows a list as the user types. */
export function SearchBox({ label, value, onChange, style }: StringField) {
  return (
    <TextField
      {...{ label, value, onChange, style }}
      labelHidden
      role="searchbox"
      icon="search"
      placeholder={label}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <GlyphButton icon="close" label="Clear" color="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { ...inputText, paddingHorizontal: space.md },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  unit: { marginRight: space.md },
  code: {
    minHeight: 60,
    fontFamily: typeScale.welcome.fontFamily,
    fontSize: typeScale.welcome.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
