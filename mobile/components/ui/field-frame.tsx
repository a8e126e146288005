import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, typeScale } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSurfaceFill } from './surface';
import { Text } from './text';

export interface FieldWords {
  label: string;
  /** Shown beneath the field, until an error takes its place. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** What every field of text takes. A form's `field(name)` gives all but the words. */
export interface StringField extends FieldWords {
  value: string;
  onChange: (value: string) => void;
}

/** The text inside any field's box. The box shows the focus. */
export const inputText = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

interface Props extends FieldWords {
  labelHidden?: boolean;
  focused?: boolean;
  children: ReactNode;
}

/** The label above, the box, and the error beneath. */
export function FieldFrame({ label, labelHidden, hint, error, focused, style, children }: Props) {
  const { text, danger, line } = usePalette();
  const backgroundColor = useSurfaceFill();
  const resting = error ? danger : line;
  return (
    <View style={[styles.field, style]}>
      {!labelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor, borderColor: focused ? text : resting }]}>
        {children}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
});
