import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, radius, sizes, space } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-palette';
import { useSideways } from '@/hooks/use-sideways';
import { BrandMark } from './brand-mark';
import { Icon, type IconName } from './icon';
import { CountBadge } from './pills';
import { Text } from './text';
import { Touchable } from './touchable';

interface Tab {
  label: string;
  icon: IconName;
  active: boolean;
  badge?: number;
  onPress: () => void;
}

function TabButton({ label, icon, active, badge, onPress, rail }: Tab & { rail: boolean }) {
  const ink = active ? 'text' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={badge ? `${label}, ${badge} to check` : label}
      onPress={onPress}
      style={[styles.tab, !rail && styles.share]}
    >
      <View collapsable={false} style={[styles.pill, active && styles.active]}>
        <Icon name={icon} size={22} color={ink} />
      </View>
      <Text variant="tiny" color={ink} centered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {badge ? (
        <View style={styles.badge}>
          <CountBadge count={badge} fill="onFill" ink="brandFill" />
        </View>
      ) : null}
    </Touchable>
  );
}

/** Dark in both themes. It lies along the bottom, or stands at the left as a rail. */
export function TabBar({ tabs, rail }: { tabs: readonly Tab[]; rail: boolean }) {
  const { top, bottom, left } = useSafeAreaInsets();
  const sideways = useSideways();
  const frame = rail
    ? [styles.rail, { paddingTop: top + (sideways ? 0 : space.xl), paddingLeft: left }]
    : [styles.bar, { paddingBottom: Math.max(bottom, space.sm) }];
  return (
    <SchemeContext value="dark">
      <View role="navigation" style={frame}>
        {rail && !sideways && <BrandMark size={40} />}
        <View role="tablist" style={rail ? [styles.column, sideways && styles.spread] : styles.row}>
          {tabs.map((tab) => (
            <TabButton key={tab.label} {...tab} rail={rail} />
          ))}
        </View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palettes.dark.card,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    // Cards of the same colour scroll under it.
    borderTopWidth: 1,
    borderColor: palettes.dark.line,
    paddingTop: 5,
    paddingHorizontal: space.sm,
  },
  rail: {
    backgroundColor: palettes.dark.card,
    borderTopRightRadius: radius.tabBar,
    borderBottomRightRadius: radius.tabBar,
    alignItems: 'center',
    gap: space.xxxl,
  },
  row: { flexDirection: 'row' },
  column: { width: sizes.rail, gap: space.lg, paddingHorizontal: space.sm },
  spread: { flex: 1, justifyContent: 'space-evenly', gap: 0 },
  tab: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  share: { flex: 1 },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  active: { backgroundColor: palettes.dark.brand },
  badge: { position: 'absolute', top: -1, left: '50%', marginLeft: 6 },
});
