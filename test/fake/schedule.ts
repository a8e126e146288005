import {
  cellId,
  cellScope,
  firstCellAffecting,
  found,
  groupBy,
  guardPay,
  planSave,
  saveNotices,
  showCell,
  summariser,
  typeIdOf,
  type Cell,
  type CellChange,
  type cellEndpoints,
  type Person,
  type Seconds,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { byName, matches, scoped, type Filter } from './lists';
import { all, todayIn, type Books } from './memory';
import { notify } from './notifications';

export const cellsOf = (books: Books, filter: Filter) =>
  all(books.cells)
    .filter(({ staffId, date }) => matches(filter, staffId, date))
    .sort((a, b) => a.date.localeCompare(b.date));

export function storeCells(books: Books, cells: Cell[], by: Person, now: Seconds) {
  for (const cell of cells) {
    if (typeIdOf(cell))
      books.cells.set(cellId(cell), { ...cell, updatedAt: now, updatedBy: by.id });
    else books.cells.delete(cellId(cell));
  }
}

export function flagOwnPaidDays(books: Books, person: Person, dates: string[], at: Seconds) {
  if (person.isOwner || dates.length === 0) return;
  books.ownPaidDays.push({ id: randomUUID(), staffId: person.id, dates: dates.sort(), at });
}

function save(books: Books, changes: CellChange[], saver: Person, now: Seconds) {
  const { cells, ownPaidDates } = planSave(
    { ...books, cells: all(books.cells), today: todayIn(books, now) },
    changes,
    saver,
  );
  const notices = saveNotices(cells, books.people, books.types);
  storeCells(books, cells, saver, now);
  flagOwnPaidDays(books, saver, ownPaidDates, now);
  notify(books, notices, now);
  return { changed: cells.length, notified: notices.length };
}

export const cellHandlers: Handlers<typeof cellEndpoints> = {
  listCells: ({ books, caller, query }) => ({
    items: cellsOf(books, scoped(books, caller, query, cellScope)).map(showCell),
  }),

  listCellGroups({ books, caller, query }) {
    const cells = cellsOf(books, scoped(books, caller, query, cellScope)).map(showCell);
    const groups = groupBy(cells, (cell) =>
      [cell.staffId, cell.typeId, cell.leaveRequestId].join(),
    );
    return {
      items: [...groups.values()].map((alike) => {
        const { staffId, typeId, leaveRequestId } = found(alike[0]);
        return { staffId, typeId, leaveRequestId, dates: alike.map(({ date }) => date) };
      }),
    };
  },

  getCell({ books, caller, params }) {
    scoped(books, caller, params.id, cellScope);
    return showCell(found(books.cells.get(cellId(params.id))));
  },

  saveCells: ({ books, caller, body, now }) => save(books, body.cells, caller.person, now),

  clearCell: ({ books, caller, params, now }) =>
    void save(books, [{ ...params.id, typeId: null }], caller.person, now),

  listUnseen({ books }) {
    const unseen = books.notifications.filter(({ kind, read }) => kind === 'schedule' && !read);
    return { staffIds: [...new Set(unseen.map((row) => row.staffId))] };
  },

  getScheduleSummary({ books, caller, query }) {
    const planned = new Set(
      cellsOf(books, scoped(books, caller, query, cellScope)).map((cell) => cell.staffId),
    );
    const summarise = summariser(books.types, books.company, query.from);
    const period = { from: firstCellAffecting(books.company, query.from), to: query.to };
    const people = all(books.people)
      .filter((person) => planned.has(person.id))
      .sort(byName);
    return {
      people: people.map((person) =>
        guardPay(caller, summarise(person, cellsOf(books, { ...period, staffId: person.id }))),
      ),
    };
  },
};
