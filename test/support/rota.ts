import type { Workplace } from '../../dev/scenario';

const SHIFTS = [
  { name: 'Morning', start: '06:00', end: '14:00', unpaidBreakMin: 30, colour: '#F5B83D' },
  { name: 'Night', start: '21:00', end: '06:00', unpaidBreakMin: 0, colour: '#5856D6' },
];

/** Gives a company the shifts Morning (7.5 h) and Night (9 h), and a short way to plan. */
export async function openRota({ owner: { api } }: Workplace) {
  for (const shift of SHIFTS) await api.createShiftType(shift);
  const readTypes = async () => ({
    shifts: (await api.listShiftTypes()).items,
    offs: (await api.listOffTypes()).items,
  });
  return {
    readTypes,

    /** One save. Each type's name has its days: a number for one of March 2026, or a date. */
    async plan(person: { id: string }, days: Record<string, (number | string)[]>) {
      const { shifts, offs } = await readTypes();
      const cells = [...shifts, ...offs].flatMap((type) =>
        (days[type.name] ?? []).map((day) => ({
          staffId: person.id,
          date: typeof day === 'string' ? day : `2026-03-${String(day).padStart(2, '0')}`,
          kind: 'paid' in type ? ('off' as const) : ('shift' as const),
          typeId: type.id,
        })),
      );
      return api.saveCells({ cells });
    },
  };
}
