import { cellId, isLocked, type CellPlace } from '@tallyshift/core';
import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui';
import { fonts, radius } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { usePalette } from '@/hooks/use-palette';
import { ROW_HEIGHT } from '@/lib/schedule/grid-layout';
import { showPlace } from '@/lib/schedule/grid-month';
import type { ShownType } from '@/lib/schedule/type-looks';
import { CellMark } from './cell-mark';
import { columnFill } from './day-bands';

interface Props extends CellPlace {
  width: number;
  type: ShownType | undefined;
  unsaved: boolean;
  warning: string;
  atCursor: boolean;
}

export const DaySlot = memo(function DaySlot(props: Props) {
  const { width, type, unsaved, warning, atCursor, ...place } = props;
  const { grid, actions } = useOpenGrid();
  const palette = usePalette();
  const leave = grid.saved[place.staffId]?.[place.date]?.leaveRequestId !== undefined;
  const words = [
    type?.name ?? 'Empty',
    leave && 'Approved leave',
    isLocked(grid.company, place.date) && 'Locked',
    warning,
    unsaved && 'Unsaved',
  ];

  function hold({ nativeEvent }: GestureResponderEvent) {
    // A mouse button that is held down is the start of a drag.
    if ('type' in nativeEvent && nativeEvent.type === 'mousedown') return;
    void selectionAsync();
    actions.pressThrough(place);
  }

  return (
    <Pressable
      id={cellId(place)}
      role="button"
      tabIndex={-1}
      aria-label={`${showPlace(grid, place)}: ${words.filter(Boolean).join('. ')}`}
      onPress={() => actions.press(place)}
      onLongPress={hold}
      style={({ pressed }) => [
        styles.slot,
        { width, backgroundColor: palette[columnFill(place.date, grid.today)] },
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.tile,
          type ? { backgroundColor: type.colour } : [styles.empty, { borderColor: palette.line }],
        ]}
      >
        {type && (
          <Text
            variant={type.label.length > 1 ? 'small' : 'action'}
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { color: type.ink }]}
          >
            {type.label}
          </Text>
        )}
      </View>
      {atCursor && <View style={[styles.cursor, { borderColor: palette.text }]} />}
      {leave && <CellMark mark="leave" style={styles.low} />}
      {warning !== '' && <CellMark mark="warning" style={styles.low} />}
      {unsaved && <CellMark mark="unsaved" style={styles.high} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  slot: { height: ROW_HEIGHT, paddingVertical: 3, paddingHorizontal: 2.5 },
  pressed: { opacity: 0.6 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  empty: { borderWidth: 1 },
  label: { fontFamily: fonts.semibold },
  cursor: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radius.track },
  high: { position: 'absolute', top: 0, right: 0 },
  low: { position: 'absolute', bottom: 0, right: 0 },
});
