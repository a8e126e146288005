import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './text';

/** Of the first and the last word, leaving out a remark such as "(weekends)" or "- baker". */
export function initials(name: string) {
  const [first = '', ...others] = name
    .trim()
    .replace(/\s[([\-–].*/, '')
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  size = 40,
  tone = 'accent',
}: {
  name: string;
  size?: number;
  tone?: Tone;
}) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Text
        variant="action"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
