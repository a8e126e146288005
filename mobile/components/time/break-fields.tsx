import { LIMITS, localTime, MINUTE, type EntryTimes } from '@tallyshift/core';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FieldPair, FilterChips, GlyphButton, TimeField } from '@/components/ui';
import { space } from '@/constants/theme';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useMember } from '@/hooks/use-standing';

const PAID_OR_NOT = [
  { value: false, label: 'Unpaid' },
  { value: true, label: 'Paid' },
];

const HALF_HOUR = 30 * MINUTE;

/** A first break starts as half an hour near the middle of the shift. */
function likelyBreak(times: EntryTimes | undefined, zone: string) {
  if (!times?.end || times.breaks.length > 0 || times.end - times.start < 2 * HALF_HOUR)
    return { start: '', end: '' };
  const start = Math.floor((times.start + times.end) / 2 / HALF_HOUR) * HALF_HOUR;
  return { start: localTime(start, zone), end: localTime(start + HALF_HOUR, zone) };
}

export function BreakFields({ form }: { form: EntryForm }) {
  const zone = useMember().company.timeZone;
  const { append, remove } = useFieldArray({ control: form.control, name: 'breaks' });
  const { breaks } = form.values;
  return (
    <>
      {breaks.map((_, index) => {
        const name = `Break ${index + 1}`;
        return (
          <Card key={name} aria-label={name} style={styles.card}>
            <FieldPair>
              <TimeField label={`${name} from`} {...form.field(`breaks.${index}.start`)} />
              <TimeField label={`${name} until`} {...form.field(`breaks.${index}.end`)} />
            </FieldPair>
            <View style={styles.foot}>
              <FilterChips
                label={`${name} pay`}
                choices={PAID_OR_NOT}
                {...form.field(`breaks.${index}.paid`)}
              />
              <GlyphButton
                icon="delete"
                label={`Remove break ${index + 1}`}
                color="danger"
                onPress={() => remove(index)}
              />
            </View>
          </Card>
        );
      })}
      {breaks.length < LIMITS.breaksPerEntry && (
        <Button
          label="Add a break"
          icon="free-breakfast"
          variant="secondary"
          compact
          onPress={() =>
            append({ ...likelyBreak(form.times, zone), paid: false, storedIndex: null })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
