import { restWarnings, type CellPlace, type IsoDate } from '@tallyshift/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { Button, ChoiceRow, Notice, Row, RowGroup } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOpenGrid } from '@/hooks/use-open-grid';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';
import { typeAt } from '@/lib/schedule/draft';
import { typeOf, whyFixed } from '@/lib/schedule/grid-month';
import { shiftsInRow, warningsOn } from '@/lib/schedule/grid-row';
import type { ShownType } from '@/lib/schedule/type-looks';
import { showTypeDetail } from '@/lib/schedule/type-words';
import { TypeChip } from './type-chip';

interface Props {
  place: CellPlace;
  onRepeat: () => void;
  onDone: () => void;
}

const rowWords = (type: ShownType, date: IsoDate) => ({
  label: type.name,
  detail: showTypeDetail(type, date),
  leading: <TypeMark type={type} />,
});

/** What a cell can be set to, or why it cannot be changed. */
export function CellOptions({ place, onRepeat, onDone }: Props) {
  const { staffId, date } = place;
  const { grid, store, actions } = useOpenGrid();
  const approver = mayOpen(useMember(), 'leave');
  const changes = useStore(store, (state) => state.changes);
  const current = typeOf(grid, typeAt(grid.saved, changes, place));
  const fixed = whyFixed(grid, place);

  if (fixed) {
    const requestId = grid.saved[staffId]?.[date]?.leaveRequestId;
    const openRequest = () => {
      onDone();
      router.push(`/leave-request/${requestId}`);
    };
    return (
      <>
        {current && (
          <RowGroup>
            <Row {...rowWords(current, date)} />
          </RowGroup>
        )}
        <Notice tone="info" icon="lock" title={fixed} />
        {approver && requestId !== undefined && (
          <Button label="Open the request" variant="tinted" compact onPress={openRequest} />
        )}
      </>
    );
  }

  function choose(typeId: string | null) {
    actions.assign([{ ...place, typeId }]);
    onDone();
  }
  const choice = ({ id }: ShownType) => ({ chosen: id === current?.id, onPress: () => choose(id) });
  const offered = (kind: ShownType['kind']) => grid.offered.filter((type) => type.kind === kind);
  const warnings = restWarnings(shiftsInRow(grid, staffId, changes[staffId]));
  return (
    <>
      {warningsOn(warnings, grid.month, date).map((title) => (
        <Notice key={title} tone="warning" title={title} />
      ))}
      <View role="radiogroup" aria-label="Type" style={styles.choices}>
        <RowGroup>
          {offered('shift').map((type) => (
            <ChoiceRow key={type.id} {...rowWords(type, date)} {...choice(type)} />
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
          onPress={onRepeat}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
