import { leaveDecisionInput, newLeaveInput, type OffType } from '@tallyshift/core';
import * as z from '@tallyshift/core/zod';
import { showBanner } from '@/components/ui';
import { sendLeaveRequest } from '@/lib/leave-api';
import { leaveScreen } from '@/lib/leave-screen';
import { LEAVE_STEPS, type LeaveIntent } from '@/lib/leave/leave-steps';
import { useLeaveTab } from './use-leave';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';

const requestSchema = newLeaveInput.safeExtend({
  staffId: z.guid('Choose a person.'),
  offTypeId: z.guid('Choose a type.'),
});

/** Without `staffId`, an approver is asked whose leave it is. */
export function useLeaveRequestForm(types: OffType[], staffId = '') {
  const { api } = useServices();
  const today = useToday();
  const tab = useLeaveTab();
  const form = useSavingForm({
    schema: requestSchema,
    defaults: { staffId, offTypeId: types[0]?.id ?? '', from: today, to: today, note: '' },
    save: (values, id) => sendLeaveRequest(api, values, id),
    onSaved() {
      showBanner('Request sent');
      leaveScreen(tab);
    },
  });
  const [from, to] = [form.field('from'), form.field('to')];
  const { data: plan, error } = requestSchema.safeParse({ ...form.values, note: '' });

  // A refusal beside either date is about both, so setting one checks the other again.
  const setSpan = (first: string, last: string) => {
    from.onChange(first);
    to.onChange(last);
  };
  return {
    ...form,
    /** Undefined until the fields describe leave that could be asked for. */
    plan,
    from: { ...from, onChange: (date: string) => setSpan(date, date > to.value ? date : to.value) },
    to: {
      value: to.value,
      error: error?.issues.find(({ path }) => path[0] === 'to')?.message ?? to.error,
      onChange: (date: string) => setSpan(from.value, date),
    },
  };
}

export function useLeaveStepForm({ step, request }: LeaveIntent, onDone: () => void) {
  const { api } = useServices();
  const { status, done } = LEAVE_STEPS[step];
  return useSavingForm({
    schema: leaveDecisionInput,
    defaults: { status, decisionNote: '' },
    save: (body) => api.decideLeave({ params: { id: request.id }, body }),
    onSaved() {
      onDone();
      showBanner(done);
    },
  });
}
