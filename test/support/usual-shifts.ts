import type { Workplace } from '../../dev/scenario';

/** Gives a company the shifts Morning and Night, and ways to set and read its March by type name. */
export async function withShifts({ owner }: Workplace) {
  const { api } = owner;
  const types = [
    await api.createShiftType({ name: 'Morning', start: '06:00', end: '14:00', colour: '#F5B83D' }),
    await api.createShiftType({ name: 'Night', start: '22:00', end: '06:00', colour: '#5856D6' }),
    ...(await api.listOffTypes({})).items,
  ];
  const idOf = (name: string) => types.find((type) => type.name === name)?.id ?? '';
  return {
    idOf,
    set: ({ id: staffId }: { id: string }, date: string, name: string) =>
      api.saveCells({ cells: [{ staffId, date, kind: 'shift', typeId: idOf(name) }] }),
    /** Type names by day of the month. */
    async savedFor({ id: staffId }: { id: string }) {
      const { items } = await api.listCells({ from: '2026-03-01', to: '2026-03-31', staffId });
      return Object.fromEntries(
        items.map(({ date, typeId }) => [
          Number(date.slice(8)),
          types.find(({ id }) => id === typeId)?.name,
        ]),
      );
    },
  };
}
