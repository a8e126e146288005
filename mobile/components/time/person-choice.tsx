import type { Staff } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  FailureNotice,
  GlyphButton,
  PickerField,
  PickerSheet,
  type Choice,
} from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';
import type { TimeFilter } from '@/hooks/use-time-filter';

const asChoice = ({ id, name, status }: Staff): Choice<string> => ({
  value: id,
  label: name,
  detail: status === 'archived' ? 'Archived' : undefined,
});

export function PersonChip({ filter: { selection, setStaffId } }: { filter: TimeFilter }) {
  const [open, setOpen] = useState(false);
  const { data: staff = [] } = useEveryone();
  const choices = [{ value: undefined, label: 'Everyone' }, ...staff.map(asChoice)];
  const label = choices.find((choice) => choice.value === selection.staffId)?.label ?? 'One person';
  const chosen = selection.staffId !== undefined;
  return (
    <View style={styles.line}>
      <View style={styles.yielding}>
        <Chip opens label={label} chosen={chosen} onPress={() => setOpen(true)} />
      </View>
      {chosen && (
        <GlyphButton icon="close" label="Show everyone" onPress={() => setStaffId(undefined)} />
      )}
      <PickerSheet
        label="Person"
        choices={choices}
        value={selection.staffId}
        onChange={setStaffId}
        open={open}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

export function PersonField(field: {
  value: string;
  error?: string;
  onChange: (staffId: string) => void;
}) {
  const { data: staff, error, refetch } = useEveryone();
  return (
    <>
      <PickerField label="Person" choices={staff?.map(asChoice) ?? []} {...field} />
      {!staff && <FailureNotice error={error} onRetry={refetch} />}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, yielding: { flexShrink: 1 } });
