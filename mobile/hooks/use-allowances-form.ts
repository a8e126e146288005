import { yearlyDaysField, type LeaveBalance, type OffType } from '@tallyshift/core';
import * as z from '@tallyshift/core/zod';
import { showBanner } from '@/components/ui';
import { asTyped } from '@/lib/typed-number';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';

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
    defaults: Object.fromEntries(types.map(({ id }) => [id, asTyped(ownDays(id))])),
    async save(values, _, { opened, superseded }) {
      for (const [offTypeId, days] of Object.entries(values)) {
        const retyped = superseded.some((sent) => sent[offTypeId] !== days);
        if (!retyped && asTyped(days) === opened[offTypeId]) continue;
        await api.setAllowance({ body: { staffId, offTypeId, year, days } });
      }
    },
    onSaved() {
      onDone();
      showBanner('Allowances saved');
    },
  });
}
