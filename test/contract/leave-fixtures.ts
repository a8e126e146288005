import type { Client, Colleague } from '../../dev/scenario';
import { test as base, MARCH } from './fixtures';

/** A day of March 2026 by its number, or a whole date. */
type Day = number | string;

export const dateOf = (day: Day) =>
  typeof day === 'string' ? day : `2026-03-${String(day).padStart(2, '0')}`;

async function openLeave({ api }: Colleague) {
  const early = await api.createShiftType({
    name: 'Early',
    start: '06:00',
    end: '12:00',
    colour: '#E25B21',
  });
  const types = [early, ...(await api.listOffTypes()).items];
  const idOf = (name: string) => String(types.find((type) => type.name === name)?.id);
  return {
    idOf,

    ask: (who: Client, from: Day, to: Day, more = {}) =>
      who.api.fileLeave({
        offTypeId: idOf('Vacation'),
        from: dateOf(from),
        to: dateOf(to),
        ...more,
      }),

    approve: ({ id }: { id: string }) => api.decideLeave({ id, status: 'approved' }),

    /** The owner sets these days in the grid. */
    plan: (person: { id: string }, name: string, days: Day[]) =>
      api.saveCells({
        cells: days.map((day) => ({
          staffId: person.id,
          date: dateOf(day),
          kind: name === early.name ? ('shift' as const) : ('off' as const),
          typeId: idOf(name),
        })),
      }),

    /** The person's March, as the name of each day's type. */
    async march(person: { id: string }) {
      const { items } = await api.listCells({ ...MARCH, staffId: person.id });
      return Object.fromEntries(
        items.map(({ date, typeId }) => [
          Number(date.slice(8)),
          types.find((type) => type.id === typeId)?.name,
        ]),
      );
    },
  };
}

/** Dee manages leave, and the bakery has the shift type Early. */
export const test = base.extend<{ dee: Colleague; leave: Awaited<ReturnType<typeof openLeave>> }>({
  dee: async ({ bakery }, provide) => provide(await bakery.hire('Dee', { perms: { leave: true } })),
  leave: async ({ owner }, provide) => provide(await openLeave(owner)),
});

export const inboxOf = async (who: Client) =>
  (await who.api.listNotifications()).items
    .filter(({ kind }) => kind !== 'schedule')
    .map(({ kind, refId }) => [kind, refId]);
