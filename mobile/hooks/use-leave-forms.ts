import {
  leaveDecisionInput,
  newLeaveInput,
  yearlyDaysField,
  type LeaveBalance,
  type OffType,
} from '@tallyshift/core';
import * as z from '@tallyshift/core/zod';
import { showBanner } from '@/components/ui';
import { sendLeaveRequest } from '@/lib/leave-api';
import { leaveScreen } from '@/lib/leave-screen';
import { LEAVE_STEPS, type LeaveIntent } from '@/lib/leave/leave-steps';
import { mayOpen } from '@/lib/route-access';
import { useToday } from './use-now';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** The user's own tab of this module. */
export const useLeaveTab = () => (mayOpen(useMember(), 'leave') ? '/leave' : '/my-leave');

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

const allowancesSchema = z.record(
  z.string(),
  z.preprocess((typed: string) => typed.trim() || null, yearlyDaysField),
);

export interface PersonYear {
  staffId: string;
  year: number;
  types: OffType[];
  balances: LeaveBalance[];
}

/** A field for each type, by its id. An empty one stands for the type's own yearly days. */
export function useAllowancesForm(
  { staffId, year, types, balances }: PersonYear,
  onDone: () => void,
) {
  const { api } = useServices();
  const ownDays = (id: string) =>
    balances.find(({ offTypeId, personal }) => personal && offTypeId === id)?.allowance;
  return useSavingForm({
    schema: allowancesSchema,
    defaults: Object.fromEntries(types.map(({ id }) => [id, String(ownDays(id) ?? '')])),
    async save(values, _, { opened, superseded }) {
      for (const [offTypeId, days] of Object.entries(values)) {
        const retyped = superseded.some((sent) => sent[offTypeId] !== days);
        if (!retyped && String(days ?? '') === opened[offTypeId]) continue;
        await api.setAllowance({ body: { staffId, offTypeId, year, days } });
      }
    },
    onSaved() {
      onDone();
      showBanner('Allowances saved');
    },
  });
}
