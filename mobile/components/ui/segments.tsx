import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { OneOf } from './choice';
import { useSurfaceFill } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

/** Switches between a few views of one screen. */
export function Segments<Value>({ label, choices, value, onChange }: OneOf<Value>) {
  const { accentTint } = usePalette();
  const fill = useSurfaceFill();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: fill }]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: accentTint }]}>
              <Text variant="label" color={chosen ? 'accent' : 'muted'} centered>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.track },
  target: { flex: 1, padding: 3, borderRadius: radius.track },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.field },
});
