import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { DeskState } from '@/lib/recorder/tap-desk';

const ICONS = { online: 'cloud-upload', offline: 'cloud-off', 'module-off': 'timer-off' } as const;

type Props = Pick<DeskState, 'waiting' | 'link'>;

function wordsFor({ waiting, link }: Props) {
  const count = waiting > 0 && `${waiting} waiting`;
  if (link === 'module-off') return `Time is switched off, ${count || 'taps are saved'}`;
  return count || (link === 'offline' && 'Offline, taps are saved');
}

export function QueueBadge({ waiting, link }: Props) {
  const palette = usePalette();
  const words = wordsFor({ waiting, link });
  if (!words) return null;
  const tone = waiting > 0 ? 'warning' : 'neutral';
  return (
    <SafeAreaView edges={['bottom']} style={styles.foot}>
      <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
        <Icon name={ICONS[link]} color={tone} />
        <Text variant="heading" color={tone} tabular style={styles.words}>
          {words}
        </Text>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    bottom: space.lg,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
  },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  words: { flexShrink: 1 },
});
