import { newOffTypeInput, newShiftTypeInput } from '@tallyshift/core';
import { useState } from 'react';
import * as z from '@tallyshift/core/zod';
import { showBanner } from '@/components/ui';
import { shiftColours } from '@/constants/theme';
import { leaveScreen } from '@/lib/leave-screen';
import { newId } from '@/lib/new-id';
import type { ShownOff, ShownShift, ShownType } from '@/lib/schedule/type-looks';
import { asTyped } from '@/lib/typed-number';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useWrite } from './use-write';

/** An empty field takes the schema's default. */
const orDefault = <Field extends z.ZodType>(field: Field) =>
  z.preprocess((text: string) => text.trim() || undefined, field);

const shiftForm = newShiftTypeInput.extend({
  unpaidBreakMin: orDefault(newShiftTypeInput.shape.unpaidBreakMin),
});
const offForm = newOffTypeInput.extend({ yearlyDays: orDefault(newOffTypeInput.shape.yearlyDays) });

function backToList(kind: ShownType['kind'], message: string) {
  showBanner(message);
  leaveScreen({ pathname: '/schedule-types', params: { kind } });
}

export function useShiftTypeForm(type: ShownShift | undefined, all: ShownShift[]) {
  const { api } = useServices();
  const unused = Object.values(shiftColours).find((free) =>
    all.every(({ colour }) => colour !== free),
  );
  return useSavingForm({
    schema: shiftForm,
    defaults: {
      name: type?.name ?? '',
      start: type?.start ?? '09:00',
      end: type?.end ?? '17:00',
      unpaidBreakMin: String(type?.unpaidBreakMin || ''),
      colour: type?.colour ?? unused ?? shiftColours.Amber,
    },
    async save(body, id, { superseded }) {
      if (!type) await api.createShiftType({ body: { ...body, id } });
      if (type || superseded.length > 0)
        await api.changeShiftType({ params: { id: type?.id ?? id }, body });
    },
    onSaved: () => backToList('shift', 'Shift type saved'),
  });
}

export function useOffTypeForm(type: ShownOff | undefined) {
  const { api } = useServices();
  return useSavingForm({
    schema: offForm,
    defaults: {
      name: type?.name ?? '',
      paid: type?.paid ?? false,
      yearlyDays: asTyped(type?.yearlyDays),
    },
    async save(body, id, { superseded }) {
      if (!type) await api.createOffType({ body: { ...body, id } });
      if (type || superseded.length > 0)
        await api.changeOffType({ params: { id: type?.id ?? id }, body });
    },
    onSaved: () => backToList('off', 'Day-off type saved'),
  });
}

export function useTypeRetirement({ id, kind, name }: ShownType) {
  const { api } = useServices();
  const params = { id };
  const calls =
    kind === 'shift'
      ? { remove: api.deleteShiftType, change: api.changeShiftType }
      : { remove: api.deleteOffType, change: api.changeOffType };
  return {
    remove: useWrite(() => calls.remove({ params }), {
      onSuccess: () => backToList(kind, `${name} can no longer be assigned`),
    }),
    restore: useWrite<unknown>(() => calls.change({ params, body: { archived: false } }), {
      onSuccess: () => showBanner(`${name} restored`),
    }),
  };
}

const USUAL_SHIFTS = [
  { name: 'Morning', start: '06:00', end: '14:00', colour: shiftColours.Amber },
  { name: 'Day', start: '09:00', end: '17:00', colour: shiftColours.Sky },
  { name: 'Night', start: '22:00', end: '06:00', colour: shiftColours.Indigo },
];

/** Adds Morning, Day and Night, in that order. A second try adds none of them twice. */
export function useUsualShifts() {
  const { api } = useServices();
  const [bodies] = useState(() => USUAL_SHIFTS.map((shift) => ({ ...shift, id: newId() })));
  return useWrite(async () => {
    for (const body of bodies) await api.createShiftType({ body });
  });
}
