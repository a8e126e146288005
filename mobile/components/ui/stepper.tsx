import { StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '@/constants/theme';
import { GlyphButton } from './button';
import { useSurfaceFill } from './surface';
import { Text } from './text';

interface Props {
  /** What one step is, such as "week". */
  unit: string;
  title: string;
  detail?: string;
  onBack?: () => void;
  onForward?: () => void;
}

/** ‹ a period › */
export function Stepper({ unit, title, detail, onBack, onForward }: Props) {
  return (
    <View style={[styles.bar, { backgroundColor: useSurfaceFill() }]}>
      <GlyphButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        disabled={!onBack}
        onPress={() => onBack?.()}
      />
      <View aria-live="polite" style={styles.words}>
        <Text variant="action" centered>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="muted" centered>
            {detail}
          </Text>
        ) : null}
      </View>
      <GlyphButton
        icon="chevron-right"
        label={`Next ${unit}`}
        disabled={!onForward}
        onPress={() => onForward?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
