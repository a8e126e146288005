import { restWarnings, type CellPlace } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TypeMark } from '@/components/schedule/type-mark';
import { Button, ChoiceRow, Notice, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useChunkAtHand } from '@/hooks/use-chunk';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { useWideWindow } from '@/hooks/use-wide-window';
import { defineChunk } from '@/lib/chunk';
import { showDate } from '@/lib/display';
import { typeAt } from '@/lib/schedule/draft';
import { typeOf, whyFixed } from '@/lib/schedule/grid-month';
import { shiftsInRow, warningsOn } from '@/lib/schedule/grid-row';
import type { ShownType } from '@/lib/schedule/type-looks';
import { showTypeDetail } from '@/lib/schedule/type-words';
import { PatternForm } from './pattern-form';
import { TypeChip } from './type-chip';

// Its animation and gesture libraries are a fifth of the whole app.
const sliding = defineChunk(() => import('./sliding-sheet'));

function OpenedCell({ place }: { place: CellPlace }) {
  const { grid, store, actions } = useOpenGrid();
  const changes = useStore(store, (state) => state.changes);
  const [repeating, setRepeating] = useState(false);
  const wide = useWideWindow();
  // The kit's sheet serves a wide window, and a narrow one until the sliding sheet has arrived.
  const [Frame] = useState(() => (!wide && sliding.store.getState().data?.SlidingSheet) || Sheet);
  const { staffId, date } = place;
  const current = typeOf(grid, typeAt(grid.saved, changes, place));
  const fixed = whyFixed(grid, place);
  const warnings = restWarnings(shiftsInRow(grid, staffId, changes[staffId]));
  const close = () => store.setState({ opened: undefined });

  function choose(typeId: string | null) {
    actions.assign([{ ...place, typeId }]);
    close();
  }
  const choice = ({ id }: ShownType) => ({ chosen: id === current?.id, onPress: () => choose(id) });
  const words = (type: ShownType) => ({
    label: type.name,
    detail: showTypeDetail(type, date),
    leading: <TypeMark type={type} />,
  });
  const offered = (kind: ShownType['kind']) => grid.offered.filter((type) => type.kind === kind);

  function content() {
    if (repeating) return <PatternForm place={place} onDone={close} />;
    if (fixed) {
      return (
        <>
          {current && (
            <RowGroup>
              <Row {...words(current)} />
            </RowGroup>
          )}
          <Notice tone="info" icon="lock" title={fixed} />
        </>
      );
    }
    return (
      <>
        {warningsOn(warnings, grid.month, date).map((title) => (
          <Notice key={title} tone="warning" title={title} />
        ))}
        <View role="radiogroup" aria-label="Type" style={styles.choices}>
          <RowGroup>
            {offered('shift').map((type) => (
              <ChoiceRow key={type.id} {...words(type)} {...choice(type)} />
            ))}
          </RowGroup>
          <View style={styles.chips}>
            {offered('off').map((type) => (
              <TypeChip key={type.id} type={type} {...choice(type)} />
            ))}
          </View>
        </View>
        <View style={styles.buttons}>
          {current && (
            <Button label="Clear" variant="secondary" compact onPress={() => choose(null)} />
          )}
          <Button
            label="Repeat a pattern"
            icon="repeat"
            disabled={offered('shift').length === 0}
            variant="tinted"
            compact
            onPress={() => setRepeating(true)}
            style={styles.fill}
          />
        </View>
      </>
    );
  }

  return (
    <Frame open title={grid.personById.get(staffId)?.name ?? ''} onClose={close}>
      <Text variant="note" color="muted" style={styles.date}>
        {repeating
          ? `From ${showDate(date, 'day')} to the end of the month`
          : showDate(date, 'longDay')}
      </Text>
      {content()}
    </Frame>
  );
}

export function AssignSheet() {
  const opened = useStore(useOpenGrid().store, (state) => state.opened);
  useChunkAtHand(sliding, !useWideWindow());
  return opened && <OpenedCell place={opened} />;
}

const styles = StyleSheet.create({
  date: { marginTop: -space.sm },
  choices: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
