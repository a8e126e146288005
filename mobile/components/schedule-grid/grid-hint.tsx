import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Row, RowGroup, Sheet, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useWideWindow } from '@/hooks/use-wide-window';
import { typeOf, type GridMonth } from '@/lib/schedule/grid-month';
import type { GridStore } from '@/stores/grid-store';
import { CellMark } from './cell-mark';

const KEYS = {
  'Paint a block': 'Drag, or Shift + arrows',
  Move: 'Arrows, Home, End',
  'Assign and move on': 'A type’s letter, or 1 to 9',
  'Open, paint, clear': 'Enter, Space, Delete',
  'Undo, save': 'Ctrl + Z, Ctrl + S',
};

/** Says what a press will do, and opens the key to the grid's marks. */
export function GridHint({ store, grid }: { store: GridStore; grid: GridMonth | undefined }) {
  const [open, setOpen] = useState(false);
  const atDesk = useWideWindow() && Platform.OS === 'web';
  const brush = useStore(store, (state) => state.brush);
  const doing = brush === null ? 'Erasing' : `Painting ${grid ? typeOf(grid, brush)?.name : ''}`;
  const hints = atDesk
    ? {
        idle: 'Click a cell, or pick a type above and drag to paint.',
        busy: 'Click or drag over cells.',
      }
    : {
        idle: 'Tap a cell, pick a type to paint, or copy a week.',
        busy: 'Tap a cell, then hold another to fill all between.',
      };
  return (
    <>
      <Touchable
        accessibilityHint="Explains the grid"
        onPress={() => setOpen(true)}
        style={styles.hint}
      >
        <Icon name="help-outline" color="accent" />
        <Text variant="detail" color="muted" numberOfLines={2} style={styles.words}>
          {brush === undefined ? hints.idle : `${doing}. ${hints.busy}`}
        </Text>
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title="Using the grid">
        <RowGroup caption="Marks">
          <Row
            leading={
              <View style={styles.mark}>
                <CellMark mark="unsaved" />
              </View>
            }
            label="Not saved yet"
          />
          <Row
            leading={<Icon name="warning" color="warning" />}
            label="Little rest"
            detail="Under 11 hours between shifts, or more than six days in a row. You can still save."
          />
          <Row icon="lock" label="Approved leave, or a locked day" />
          <Row
            leading={<Icon name="visibility-off" color="info" />}
            label="Has not seen the latest change"
          />
        </RowGroup>
        {atDesk && (
          <RowGroup caption="Mouse and keyboard">
            {Object.entries(KEYS).map(([label, value]) => (
              <Row key={label} label={label} value={value} />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
  mark: { width: 20, alignItems: 'center' },
});
