import { countDays, manages, type LeaveRequest } from '@tallyshift/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FailureNotice, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useLeaveOutlook } from '@/hooks/use-leave';
import { useMember } from '@/hooks/use-standing';
import { useWideWindow } from '@/hooks/use-wide-window';
import { showDateAt, showPeriod } from '@/lib/display';
import { LEAVE_STEPS, stepsOpenTo, type LeaveIntent } from '@/lib/leave/leave-steps';
import { describeDecision, showDays } from '@/lib/leave/leave-words';
import type { TypeLook } from '@/lib/schedule/type-looks';
import { CountedDays } from './counted-days';
import { Fact } from './fact';
import { LeaveHeading } from './leave-heading';
import { OutlookFacts } from './outlook-facts';

interface Props {
  request: LeaveRequest;
  type?: TypeLook;
  /** In a list: long texts are cut short, and the card opens the whole request. */
  brief?: boolean;
  onStep: (intent: LeaveIntent) => void;
}

export function LeaveCard({ request, type, brief, onStep }: Props) {
  const { staff, company } = useMember();
  const wide = useWideWindow();
  const pending = request.status === 'pending';
  const query = useLeaveOutlook(request, pending);
  const outlook = pending ? query.data : undefined;
  // The schedule may have changed since the request was filed, and approval counts again.
  const { dates } = outlook ?? request;
  const steps = stepsOpenTo(staff, request);
  const lines = brief ? 3 : undefined;

  const summary = (
    <>
      <LeaveHeading request={request} days={dates.length} type={type} />
      {!brief && <CountedDays span={request} dates={dates} />}
      <View style={styles.facts}>
        <Fact icon="event">{showPeriod(request)}</Fact>
        {brief && dates.length < countDays(request) && (
          <Fact icon="event-available" quiet>{`Counts ${showDays(dates) || 'no days'}`}</Fact>
        )}
        {request.note !== '' && (
          <Fact icon="notes" lines={lines}>
            {request.note}
          </Fact>
        )}
        {!brief && (
          <Fact
            icon="send"
            quiet
          >{`Requested ${showDateAt(request.createdAt, company.timeZone)}`}</Fact>
        )}
        {request.decidedBy !== null && (
          <Fact icon="how-to-reg" quiet={!request.decisionNote} lines={lines}>
            {describeDecision(request)}
          </Fact>
        )}
        {pending && manages(staff, 'leave') && !steps.includes('approve') && (
          <Fact icon="how-to-reg" quiet>
            Another approver decides your own leave
          </Fact>
        )}
        {outlook && <OutlookFacts outlook={outlook} brief={brief} />}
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
      {pending && !outlook && !brief && (
        <FailureNotice error={query.error} onRetry={query.refetch} />
      )}
      {steps.length > 0 && (
        <View style={styles.steps}>
          {steps.map((step) => (
            <Button
              key={step}
              label={LEAVE_STEPS[step].label}
              variant={step === 'approve' ? 'primary' : 'secondary'}
              compact
              style={wide ? styles.wideStep : styles.step}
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
  step: { flex: 1 },
  wideStep: { minWidth: 150 },
});
