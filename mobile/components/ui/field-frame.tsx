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

export interface MomentOptions extends StringField {
  mode: 'date' | 'time';
}

/** The text inside any field's box. The box shows the focus. */
export const inputText = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
  // For the colour that a browser gives a field that it filled in.
  borderRadius: radius.field - 1,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

interface Props extends FieldWords {
  labelHidden?: boolean;
  focused?: boolean;
  /** The id of the hint or the error, for the input that it describes. */
  noteId?: string;
  children: ReactNode;
}

/** The label above, the box, and the error beneath. */
export function FieldFrame({
  label,
  labelHidden,
  hint,
  error,
  focused,
  noteId,
  style,
  children,
}: Props) {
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
        <Text id={noteId} role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="detail" color="muted">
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
