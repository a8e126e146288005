import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text, Touchable } from '@/components/ui';
import { fonts, space } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { usePalette } from '@/hooks/use-palette';
import { useTabExit } from '@/hooks/use-tab-exit';
import { useWideWindow } from '@/hooks/use-wide-window';
import { showHours } from '@/lib/display';
import { ROW_HEIGHT } from '@/lib/schedule/grid-layout';
import type { GridPerson } from '@/lib/schedule/grid-month';
import { hoursWithin, shiftsInRow } from '@/lib/schedule/grid-row';

interface Props {
  person: GridPerson;
  top: number;
  /** They have not seen the latest change to their schedule. */
  unseen: boolean;
}

/** A row's name and planned hours. It opens the person's summary. */
export const PersonName = memo(function PersonName({ person: { id, name }, top, unseen }: Props) {
  const { grid, store } = useOpenGrid();
  const { line } = usePalette();
  const wide = useWideWindow();
  const exit = useTabExit();
  const changes = useStore(store, (state) => state.changes[id]);
  const hours = showHours(hoursWithin(grid.month, shiftsInRow(grid, id, changes)));
  const params = { id, date: grid.dates.includes(grid.today) ? grid.today : grid.month.from };
  return (
    <Touchable
      aria-label={`${name}: ${hours}${unseen ? ', has not seen the latest change' : ''}`}
      onPress={() => exit(() => router.push({ pathname: '/planner/[id]', params }))}
      style={[styles.name, { top, borderColor: line }]}
    >
      <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.words}>
        {wide ? name : (grid.shortNames.get(name) ?? name)}
      </Text>
      <View style={styles.facts}>
        <Text variant="tiny" color="muted" tabular maxFontSizeMultiplier={1.2} style={styles.words}>
          {hours}
        </Text>
        {unseen && <Icon name="visibility-off" size={13} color="info" />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    width: '100%',
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingRight: 2,
    borderRightWidth: 1,
    outlineOffset: -2,
  },
  words: { fontFamily: fonts.medium },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
