import {
  changeOffType,
  changeShiftType,
  found,
  hasOtherTimes,
  newOffType,
  newShiftType,
  newTimesNotices,
  pageAfter,
  storedType,
  typeIdOf,
  type offTypeEndpoints,
  type shiftTypeEndpoints,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { all, keep, todayIn, type Books } from './memory';
import { notify } from './notifications';
import { flagOwnPaidDays } from './schedule';

function retire(books: Books, kind: 'shift' | 'off', id: string) {
  found(books.types[kind].get(id)).archived = true;
  const inUse = [...all(books.cells), ...all(books.leave)].some((row) =>
    Object.values(row).includes(id),
  );
  if (!inUse) books.types[kind].delete(id);
}

export const typeHandlers: Handlers<typeof shiftTypeEndpoints & typeof offTypeEndpoints> = {
  listShiftTypes: ({ books, query }) => pageAfter(all(books.types.shift), query),
  getShiftType: ({ books, params }) => found(books.types.shift.get(params.id)),
  createShiftType: ({ books: { types }, body: { id = randomUUID(), ...input } }) =>
    storedType(types, 'shift', id) ?? keep(types.shift, newShiftType(id, input)),
  deleteShiftType: ({ books, params }) => retire(books, 'shift', params.id),

  changeShiftType({ books, params, body, now }) {
    const before = found(books.types.shift.get(params.id));
    const today = todayIn(books, now);
    const type = keep(books.types.shift, changeShiftType(before, body, today));
    const upcoming = all(books.cells).filter(
      (cell) => typeIdOf(cell) === type.id && cell.date >= today,
    );
    if (hasOtherTimes(before, type))
      notify(books, newTimesNotices(upcoming, books.people, type), now);
    return type;
  },

  listOffTypes: ({ books, query }) => pageAfter(all(books.types.off), query),
  getOffType: ({ books, params }) => found(books.types.off.get(params.id)),
  createOffType: ({ books: { types }, body: { id = randomUUID(), ...input } }) =>
    storedType(types, 'off', id) ?? keep(types.off, newOffType(id, input)),
  deleteOffType: ({ books, params }) => retire(books, 'off', params.id),

  changeOffType({ books, caller, params, body, now }) {
    const before = found(books.types.off.get(params.id));
    const used = all(books.cells).filter((cell) => cell.offTypeId === before.id);
    const datesOf = (cells: typeof used) => cells.map((cell) => cell.date);
    const type = keep(
      books.types.off,
      changeOffType(before, body, datesOf(used), todayIn(books, now)),
    );
    const own = used.filter((cell) => cell.staffId === caller.person.id);
    if (type.paid !== before.paid) flagOwnPaidDays(books, caller.person, datesOf(own), now);
    return type;
  },
};
