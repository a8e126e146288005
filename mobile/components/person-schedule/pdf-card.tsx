import type { Period, Staff } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FailureNotice, SwitchRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePersonPdf } from '@/hooks/use-schedule-pdf';
import { useTextScale } from '@/hooks/use-text-scale';
import type { PersonPlan } from '@/lib/schedule/person-month';

interface Props {
  person: Staff;
  plan: PersonPlan | undefined;
  month: Period;
}

/** Pay starts switched off on every visit, since these pages end up on walls. */
export function PdfCard({ person, plan, month }: Props) {
  const [withPay, setWithPay] = useState(false);
  const pdf = usePersonPdf(month, withPay);
  const flexBasis = 182 * useTextScale();
  const print = () => plan && pdf.mutate(plan);
  return (
    <>
      <Card style={styles.card}>
        {person.terms && (
          <View style={[styles.pay, { flexBasis }]}>
            <SwitchRow label="Include pay" value={withPay} onChange={setWithPay} />
          </View>
        )}
        <Button
          label="PDF"
          icon="ios-share"
          variant="tinted"
          compact
          disabled={!plan}
          busy={pdf.isPending}
          onPress={print}
          style={styles.button}
        />
      </Card>
      <FailureNotice error={pdf.error} onRetry={print} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 0, gap: 0 },
  pay: { flexShrink: 1, marginRight: -space.sm },
  button: { flexGrow: 1, margin: space.sm },
});
