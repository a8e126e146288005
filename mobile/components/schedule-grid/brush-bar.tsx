import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Chip, ChipScroller, Icon } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { useSideways } from '@/hooks/use-sideways';
import { useWideWindow } from '@/hooks/use-wide-window';
import { TypeChip } from './type-chip';

/** The types to paint with. Pressing the chosen one puts the brush down. */
export function BrushBar() {
  const { grid, store } = useOpenGrid();
  const sideways = useSideways();
  const wraps = useWideWindow() && !sideways;
  const brush = useStore(store, (state) => state.brush);
  const gone = Boolean(brush) && !grid.offered.some(({ id }) => id === brush);
  useEffect(() => {
    if (gone) store.setState({ brush: undefined });
  }, [gone, store]);

  const choice = (value: string | null) => ({
    chosen: brush === value,
    onPress: () => store.setState({ brush: brush === value ? undefined : value }),
  });
  const chips = (
    <View role="radiogroup" aria-label="Paint with" style={[styles.row, wraps && styles.wrap]}>
      <Chip label="Erase" leading={<Icon name="backspace" size={18} />} {...choice(null)} />
      {grid.offered.map((type) => (
        <TypeChip key={type.id} type={type} {...choice(type.id)} />
      ))}
      <Button
        label="Edit types"
        variant="quiet"
        compact
        onPress={() => router.push('/schedule-types')}
      />
    </View>
  );
  return wraps ? chips : <ChipScroller>{chips}</ChipScroller>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
