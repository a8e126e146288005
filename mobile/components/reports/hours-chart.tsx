import type { Period, ReportDay } from '@tallyshift/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { radius, space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useMember } from '@/hooks/use-standing';
import { showDate, showHours, showNumber, showPeriod } from '@/lib/display';
import { barUnitFor, hourBars, scaleTop, type HourBar } from '@/lib/reports/hour-bars';

const PLOT_HEIGHT = 104;
const LABEL_WIDTH = 64;
const REGULAR: ColorName = 'brand';
const OVERTIME: ColorName = 'text';

function describe(bar: HourBar) {
  const when = bar.from === bar.to ? showDate(bar.from, 'day') : showPeriod(bar);
  const overtime = bar.overtimeHours > 0 ? `, ${showHours(bar.overtimeHours)} overtime` : '';
  return `${when}: ${showHours(bar.workedHours)}${overtime}`;
}

function Key({ color, label }: { color: ColorName; label: string }) {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: usePalette()[color] }]} />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** Worked hours with the overtime on top. Pointing at a bar, or pressing it, gives its figures. */
export function HoursChart({ period, days }: { period: Period; days: ReportDay[] }) {
  const palette = usePalette();
  const [pointedAt, setPointedAt] = useState<string>();
  const bars = hourBars(period, days, useMember().company.weekStart);
  const unit = barUnitFor(period);
  const top = scaleTop(bars);
  const pointed = bars.find((bar) => bar.from === pointedAt);
  const oneWeek = unit === 'day' && bars.length <= 7;
  const labelEvery = oneWeek ? 1 : Math.ceil(bars.length / 4);
  const labelStyle = oneWeek ? 'shortWeekday' : unit === 'month' ? 'shortMonth' : 'short';
  const part = (hours: number, color: ColorName) => ({
    height: (hours / top) * PLOT_HEIGHT,
    backgroundColor: palette[color],
  });
  const title = `Hours per ${unit}`;

  return (
    <Card>
      <View style={styles.head}>
        <Text variant="label" style={styles.title}>
          {pointed ? describe(pointed) : title}
        </Text>
        {!pointed && (
          <View style={styles.keys}>
            <Key color={REGULAR} label="Regular" />
            <Key color={OVERTIME} label="Overtime" />
          </View>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={[title, ...bars.filter((bar) => bar.workedHours > 0).map(describe)].join('. ')}
        style={styles.chart}
      >
        <View style={styles.scale}>
          {[top, top / 2, 0].map((hours) => (
            <Text key={hours} variant="tiny" color="muted" tabular allowFontScaling={false}>
              {showNumber(hours)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          {[0, 0.5, 1].map((share) => (
            <View
              key={share}
              style={[styles.rule, { top: share * PLOT_HEIGHT, backgroundColor: palette.line }]}
            />
          ))}
          {bars.map((bar, index) => (
            <Pressable
              key={bar.from}
              tabIndex={-1}
              accessible={false}
              onPress={() => setPointedAt(bar === pointed ? undefined : bar.from)}
              onHoverIn={() => setPointedAt(bar.from)}
              onHoverOut={() => setPointedAt(undefined)}
              style={styles.slot}
            >
              <View style={[styles.bar, pointed && bar !== pointed && styles.dimmed]}>
                <View style={part(bar.overtimeHours, OVERTIME)} />
                <View style={part(bar.workedHours - bar.overtimeHours, REGULAR)} />
              </View>
              {index % labelEvery === 0 && (
                <Text
                  variant="tiny"
                  color="muted"
                  centered
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {showDate(bar.from, labelStyle)}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
  keys: { flexDirection: 'row', gap: space.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 8, height: 8, borderRadius: radius.round },
  chart: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs, paddingBottom: space.xl },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end', marginVertical: -7 },
  plot: { flex: 1, height: PLOT_HEIGHT, flexDirection: 'row' },
  rule: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '62%',
    maxWidth: 44,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.35 },
  label: { position: 'absolute', bottom: -space.xl, width: LABEL_WIDTH },
});
