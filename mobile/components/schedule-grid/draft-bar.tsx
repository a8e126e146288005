import { covers, monthAround, type Period } from '@tallyshift/core';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, FailureNotice, GlyphButton, Notice, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useDraftSaving } from '@/hooks/use-draft-saving';
import { useShortcut } from '@/hooks/use-shortcut';
import { useRail } from '@/hooks/use-sideways';
import { showCount, showDate } from '@/lib/display';
import { listChanges, withoutLastStep } from '@/lib/schedule/draft';
import { canAssign, type GridMonth } from '@/lib/schedule/grid-month';
import type { GridStore } from '@/stores/grid-store';
import { DraftQuestions } from './draft-questions';
import { GridHint } from './grid-hint';

interface Props {
  store: GridStore;
  month: Period;
  /** Missing while a month is being read. The draft can be saved all the same. */
  grid: GridMonth | undefined;
}

export function DraftBar({ store, month, grid }: Props) {
  const roomy = useRail();
  const saving = useDraftSaving(store);
  const changes = listChanges(useStore(store, (state) => state.changes));
  const canUndo = useStore(store, ({ earlier }) => earlier.length > 0);
  const undo = () => saving.busy || store.setState(withoutLastStep);
  const save = () => saving.save();
  useShortcut('z', undo);
  useShortcut('s', save);

  const unsaved = changes.length > 0;
  const possible = changes.filter((change) => !grid || canAssign(grid, change));
  const elsewhere = changes.filter(({ date }) => !covers(month, date));
  const otherMonths = [...new Set(elsewhere.map(({ date }) => monthAround(date).from))].sort();

  return (
    <>
      {possible.length < changes.length ? (
        <Notice
          tone="warning"
          title={`${showCount(changes.length - possible.length, 'change')} can no longer be saved`}
          detail="Leave was approved, days were locked, or a type or a person was archived."
          action={
            <Button
              label="Remove"
              variant="secondary"
              compact
              disabled={saving.busy}
              onPress={() => saving.keepOnly(possible)}
            />
          }
        />
      ) : (
        unsaved && <FailureNotice error={saving.failure} busy={saving.busy} onRetry={save} />
      )}
      {otherMonths.length > 0 && (
        <Text variant="detail" color="muted">
          Also unsaved: {otherMonths.map((first) => showDate(first, 'month')).join(', ')}
        </Text>
      )}
      <View style={styles.bar}>
        {(roomy || !unsaved) && <GridHint store={store} grid={grid} />}
        {unsaved && (
          <GlyphButton
            icon="delete-outline"
            label="Discard changes"
            color="muted"
            disabled={saving.busy}
            onPress={() => saving.keepOnly([])}
          />
        )}
        {canUndo && <Button label="Undo" variant="secondary" compact onPress={undo} />}
        {unsaved && (
          <Button
            label={`Save ${showCount(changes.length, 'change')}`}
            compact
            busy={saving.busy}
            onPress={save}
            style={roomy ? styles.roomy : styles.fill}
          />
        )}
      </View>
      <DraftQuestions saving={saving} count={changes.length} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1, paddingHorizontal: space.sm },
  roomy: { minWidth: 200 },
});
