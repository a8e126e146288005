import { StyleSheet, View } from 'react-native';
import { radius, space, type ColorName, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function StatusPill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const palette = usePalette();
  return (
    <View style={[styles.status, { backgroundColor: palette[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="small" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({
  count,
  fill,
  ink,
}: {
  count: number;
  fill: ColorName;
  ink: ColorName;
}) {
  const palette = usePalette();
  return (
    <View style={[styles.count, { backgroundColor: palette[fill] }]}>
      <Text variant="tiny" color={ink} tabular centered maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  count: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 2, borderRadius: radius.round },
});
