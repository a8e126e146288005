import { useFlashListContext } from '@shopify/flash-list';
import type { LeaveRequest } from '@tallyshift/core';
import { router } from 'expo-router';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FailureNotice, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useLeaveOutlook } from '@/hooks/use-leave';
import { useMember } from '@/hooks/use-standing';
import { useWideWindow } from '@/hooks/use-wide-window';
import { showPeriod } from '@/lib/display';
import { LEAVE_STEPS, stepsOpenTo, type LeaveIntent } from '@/lib/leave/leave-steps';
import type { TypeLook } from '@/lib/schedule/type-looks';
import { CountedDays } from './counted-days';
import { LeaveHeading } from './leave-heading';
import { OutlookFacts } from './outlook-facts';
import { RequestFacts } from './request-facts';

interface Props {
  request: LeaveRequest;
  type?: TypeLook;
  /** In a list: long texts are cut short, and the card opens the whole request. */
  brief?: boolean;
  onStep: (intent: LeaveIntent) => void;
}

export function LeaveCard({ request, type, brief, onStep }: Props) {
  const { staff } = useMember();
  const wide = useWideWindow();
  const pending = request.status === 'pending';
  const query = useLeaveOutlook(request, pending);
  const outlook = pending ? query.data : undefined;
  // The schedule may have changed since the request was filed, and approval counts again.
  const { dates } = outlook ?? request;
  const steps = stepsOpenTo(staff, request);
  const columns = wide && brief;
  const column = [styles.facts, columns && styles.half];

  // The outlook makes the card taller, and the list would notice that only after drawing it.
  const list = useFlashListContext();
  useLayoutEffect(() => {
    if (outlook) list?.layout();
  }, [list, outlook]);

  const summary = (
    <>
      <LeaveHeading request={request} days={dates.length} type={type} brief={brief} />
      {!brief && <CountedDays span={request} dates={dates} />}
      <View style={[styles.facts, columns && styles.columns]}>
        <View style={column}>
          <RequestFacts request={request} dates={dates} brief={brief} />
        </View>
        {pending && (outlook || !query.error) && (
          <View style={column}>
            <OutlookFacts outlook={outlook} brief={brief} />
          </View>
        )}
      </View>
    </>
  );

  return (
    <Card aria-label={`${request.staffName}, ${request.typeName}, ${showPeriod(request)}`}>
      {brief ? (
        <Touchable
          role="link"
          onPress={() => router.push(`/leave-request/${request.id}`)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {pending && !outlook && <FailureNotice error={query.error} onRetry={query.refetch} />}
      {steps.length > 0 && (
        <View style={styles.steps}>
          {steps.map((step) => (
            <Button
              key={step}
              label={LEAVE_STEPS[step].label}
              variant={step === 'approve' ? 'primary' : 'secondary'}
              compact
              style={wide ? styles.wideStep : styles.half}
              onPress={() => onStep({ step, request })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, borderRadius: radius.field },
  facts: { gap: space.sm },
  steps: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  columns: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1 },
  wideStep: { minWidth: 150 },
});
