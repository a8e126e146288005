import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, shiftColours, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  value: string;
  onChange: (colour: string) => void;
}

export function ColourChoice({ value, onChange }: Props) {
  const { text, page } = usePalette();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        Colour
      </Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {Object.entries(shiftColours).map(([name, colour]) => {
          const chosen = colour === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => onChange(colour)}
              style={[styles.ring, { borderColor: chosen ? text : page }]}
            >
              <View style={[styles.swatch, { backgroundColor: colour }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  ring: { width: '20%', height: 48, padding: 2, borderWidth: 2, borderRadius: radius.pill },
  swatch: { flex: 1, borderRadius: radius.field },
});
