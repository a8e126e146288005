import { MINUTE } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { showDateAt, showTimeAt } from '@/lib/display';
import { DoorText } from './door-text';

const DIGITS = /(\p{Nd}+\D\p{Nd}+)/u;

export function DoorClock({ timeZone }: { timeZone: string }) {
  const now = useNow(MINUTE);
  const time = showTimeAt(now, timeZone);
  const parts = time.split(DIGITS).filter(Boolean);
  return (
    <View>
      <View accessible role="timer" aria-label={time} style={styles.time}>
        {parts.map((part) => (
          <DoorText key={part} part={DIGITS.test(part) ? 'clock' : 'line'} tabular>
            {part.trim()}
          </DoorText>
        ))}
      </View>
      <DoorText part="line" variant="strong">
        {showDateAt(now, timeZone, 'longDay')}
      </DoorText>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: space.sm },
});
