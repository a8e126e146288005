import type { Period } from '@tallyshift/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FailureNotice, SwitchRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePersonPdf } from '@/hooks/use-schedule-pdf';
import type { PersonPlan } from '@/lib/schedule/person-month';

/** Pay starts switched off on every visit, since these pages end up on walls. */
export function PdfCard({ plan, month }: { plan: PersonPlan; month: Period }) {
  const [withPay, setWithPay] = useState(false);
  const pdf = usePersonPdf(plan, month);
  const print = () => pdf.mutate(withPay);
  return (
    <>
      <Card style={styles.card}>
        {plan.person.terms && (
          <View style={styles.pay}>
            <SwitchRow label="Include pay" value={withPay} onChange={setWithPay} />
          </View>
        )}
        <Button
          label="PDF"
          icon="ios-share"
          variant="tinted"
          compact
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
  pay: { flexBasis: 184 },
  button: { flexGrow: 1, margin: space.sm },
});
