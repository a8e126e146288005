import type { CellPlace } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { GlyphButton, RowGroup, Segments, SwitchRow, Text } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { usePalette } from '@/hooks/use-palette';
import { usePattern, type DayCount } from '@/hooks/use-pattern';
import { typeOf } from '@/lib/schedule/grid-month';
import type { Cycle } from '@/lib/schedule/repeat';
import { FillButton } from './fill-button';
import { TypeChip } from './type-chip';

const SOURCES = [
  { value: 'new', label: 'On and off' },
  { value: 'before', label: 'As before' },
] as const;
const PREVIEW_SIZE = 26;

function CountRow({ label, value, most, onChange }: DayCount & { label: string }) {
  return (
    <View style={styles.count}>
      <Text style={styles.fill}>{label}</Text>
      <GlyphButton
        icon="remove"
        label={`Fewer ${label.toLowerCase()}`}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="heading" tabular centered style={styles.figure}>
        {value}
      </Text>
      <GlyphButton
        icon="add"
        label={`More ${label.toLowerCase()}`}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

function CyclePreview({ cycle }: { cycle: Cycle }) {
  const { grid } = useOpenGrid();
  const { outline } = usePalette();
  const types = cycle.map((id) => typeOf(grid, id));
  return (
    <View
      accessible
      role="img"
      aria-label={`One round: ${types.map((type) => type?.name ?? 'empty').join(', ')}`}
      style={styles.round}
    >
      {types.map((type, index) =>
        type ? (
          <TypeMark key={index} type={type} size={PREVIEW_SIZE} />
        ) : (
          <View key={index} style={[styles.free, { borderColor: outline }]} />
        ),
      )}
    </View>
  );
}

/** Fills a person's row from a day on, with a new rhythm or with the days before it. */
export function PatternForm({ place, onDone }: { place: CellPlace; onDone: () => void }) {
  const { source, shift, on, off, marking, length, cycle, cells } = usePattern(place);

  return (
    <>
      <Segments label="Pattern" choices={SOURCES} {...source} />
      {source.value === 'new' ? (
        <>
          <View role="radiogroup" aria-label="Shift" style={styles.chips}>
            {shift.choices.map((type) => (
              <TypeChip
                key={type.id}
                type={type}
                chosen={type.id === shift.value}
                onPress={() => shift.onChange(type.id)}
              />
            ))}
          </View>
          <RowGroup>
            <CountRow label="Days on" {...on} />
            <CountRow label="Days off" {...off} />
            {marking && <SwitchRow {...marking} />}
          </RowGroup>
        </>
      ) : (
        <RowGroup footnote="Carries on with the days just before this one, last month’s too.">
          <CountRow label="Days to repeat" {...length} />
        </RowGroup>
      )}
      <CyclePreview cycle={cycle} />
      <FillButton verb="Fill" cells={cells} onDone={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  figure: { minWidth: 28 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  round: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  free: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.field,
  },
});
