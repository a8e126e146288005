import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSlow } from '@/hooks/use-slow';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The small upper-case heading over a group. */
export function Caption({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" aria-level={2} variant="caption" color="muted">
      {children}
    </Text>
  );
}

interface GroupOptions {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

/** One card with a hairline between its children. */
export function RowGroup({ caption, footnote, children }: GroupOptions) {
  const { line } = usePalette();
  return (
    <View style={styles.group}>
      {caption ? <Caption>{caption}</Caption> : null}
      <Card aria-label={caption} style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.hairline, { backgroundColor: line }]} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footnote ? (
        <Text variant="detail" color="muted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

export interface RowWords {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Takes the icon's place, as an avatar does. */
  leading?: ReactNode;
  /** Marks an action. A row without a tone leads somewhere, and has a chevron. */
  tone?: 'accent' | 'danger';
}

function Words({ label, value, detail, icon, leading, tone }: RowWords & { value?: string }) {
  return (
    <>
      {icon ? <Icon name={icon} color={tone} /> : leading}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text color={tone} style={styles.yielding}>
            {label}
          </Text>
          {value ? (
            <Text variant="note" color="muted" style={styles.yielding}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowOptions extends RowWords {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  busy?: boolean;
}

export function Row({ trailing, onPress, busy = false, ...words }: RowOptions) {
  const { brand } = usePalette();
  const slow = useSlow(busy);
  const content = (
    <>
      <Words {...words} />
      {trailing}
      {slow && <ActivityIndicator aria-label="Loading" color={brand} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-busy={busy} onPress={() => busy || onPress()} style={styles.row}>
      {content}
      {!words.tone && <Icon name="chevron-right" />}
    </Touchable>
  );
}

interface SwitchOptions extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the track alone is smaller than a thumb. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchOptions) {
  const { brand, outline, onFill } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={words.label}
      aria-checked={value}
      accessibilityHint={words.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Words {...words} />
      <View
        style={[styles.track, value && styles.on, { backgroundColor: value ? brand : outline }]}
      >
        <View style={[styles.thumb, { backgroundColor: onFill }]} />
      </View>
    </Touchable>
  );
}

interface ChoiceOptions extends RowWords {
  chosen: boolean;
  onPress: () => void;
}

/** One of several rows, of which one has the tick. */
export function ChoiceRow({ chosen, onPress, ...words }: ChoiceOptions) {
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={styles.row}>
      <Words {...words} tone={chosen ? 'accent' : undefined} />
      {chosen && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

export const rowShape = {
  minHeight: sizes.row,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingVertical: space.md,
  paddingHorizontal: space.lg,
  borderRadius: radius.card,
} as const;

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { padding: 0, gap: 0 },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: space.lg },
  row: { ...rowShape, outlineOffset: -2 },
  words: { flex: 1 },
  // A value that does not fit beside its label goes beneath it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  yielding: { flexShrink: 1 },
  track: { width: 46, padding: 2, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.round },
});
