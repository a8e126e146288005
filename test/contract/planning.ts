import { test as base } from './fixtures';

/** The bakery with three shift types, its off types, and a short way to save cells. */
export const test = base.extend({
  rota: async ({ owner }, provide) => {
    const add = (name, start, end, unpaidBreakMin = 0) =>
      owner.api.createShiftType({ name, start, end, unpaidBreakMin, colour: '#45BDF0' });
    const [vacation, , , dayOff] = (await owner.api.listOffTypes()).items;
    const cell = (person, day, type, more = {}) => ({
      staffId: person.id,
      date: `2026-03-${String(day).padStart(2, '0')}`,
      ...(type ? { kind: 'paid' in type ? 'off' : 'shift', typeId: type.id } : { typeId: null }),
      ...more,
    });
    await provide({
      day: await add('Day', '9:00', '17:00'),
      long: await add('Long', '08:00', '18:00', 30),
      night: await add('Night', '22:00', '06:00'),
      vacation,
      dayOff,
      cell,
      /** Gives a person one type on some days of March. */
      plan: (person, type, ...days) =>
        owner.api.saveCells({ cells: days.map((day) => cell(person, day, type)) }),
    });
  },
});
