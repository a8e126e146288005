import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { BoundField } from '@/hooks/use-saving-form';
import { showWeekday } from '@/lib/display';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

interface Props extends BoundField<number[] | null> {
  /** The days that null stands for. Choosing just these gives null again. */
  usual?: number[] | null;
  weekStart: number;
  hint: string;
}

export function WorkDaysField({ value, onChange, error, usual, weekStart, hint }: Props) {
  const { accentTint, brand, line } = usePalette();
  const inherited = usual ?? EVERY_DAY;
  const chosen = value ?? inherited;
  const flip = (flipped: number) => {
    const days = EVERY_DAY.filter((day) => chosen.includes(day) !== (day === flipped));
    onChange(days.join() === inherited.join() ? null : days);
  };
  return (
    <View role="group" aria-label="Usual working days" style={styles.field}>
      <Text variant="label">Usual working days</Text>
      <View style={styles.days}>
        {EVERY_DAY.map((offset) => {
          const day = (weekStart + offset) % 7;
          const on = chosen.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={showWeekday(day)}
              aria-checked={on}
              onPress={() => flip(day)}
              style={styles.target}
            >
              <View
                style={[
                  styles.day,
                  on ? { backgroundColor: accentTint, borderColor: brand } : { borderColor: line },
                ]}
              >
                <Text
                  variant="small"
                  color={on ? 'accent' : 'muted'}
                  centered
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {showWeekday(day, 'shortWeekday')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text role={error ? 'alert' : undefined} variant="detail" color={error ? 'danger' : 'muted'}>
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  // Centred, so that seven thumb-sized targets can reach into both gutters of a small phone.
  days: {
    maxWidth: sizes.column.narrow,
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -2,
  },
  target: { flex: 1, padding: 2, borderRadius: radius.pill },
  day: { flexGrow: 1, justifyContent: 'center', borderWidth: 1, borderRadius: radius.track },
});
