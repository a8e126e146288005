import {
  cutPage,
  found,
  toInstant,
  type Member,
  type Notice,
  type notificationEndpoints,
  type Seconds,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import type { Books } from './memory';

export function notify(books: Books, notices: Notice[], now: Seconds) {
  for (const notice of notices) {
    const position = books.notifications.length + 1;
    books.notifications.unshift({
      ...notice,
      id: randomUUID(),
      position,
      sentAt: toInstant(now),
      read: false,
    });
    books.rings.emit(notice.staffId);
  }
}

export function settleRequestNotices(books: Books, requestId: string) {
  for (const row of books.notifications)
    row.read ||= row.kind === 'leaveNew' && row.refId === requestId;
}

const ownRows = (books: Books, { person }: Member) =>
  books.notifications.filter((row) => row.staffId === person.id);

const ownRow = (books: Books, caller: Member, id: string) =>
  found(ownRows(books, caller).find((row) => row.id === id));

export const notificationHandlers: Handlers<typeof notificationEndpoints> = {
  async listNotifications({ books, caller, query: { after = 0, cursor = Infinity, wait, limit } }) {
    const wanted = () =>
      ownRows(books, caller).filter(({ position }) => position > +after && position < +cursor);
    // No time passes by itself here, so a wait ends only with a row.
    if (wait && wanted().length === 0)
      await new Promise((wake) => books.rings.once(caller.person.id, wake));
    const own = ownRows(books, caller);
    return {
      ...cutPage(wanted(), limit, (last) => String(last.position)),
      unread: own.filter((row) => !row.read).length,
      latest: String(own[0]?.position ?? 0),
    };
  },

  getNotification: ({ books, caller, params }) => ownRow(books, caller, params.id),

  markNotification: ({ books, caller, params, body }) =>
    Object.assign(ownRow(books, caller, params.id), body),

  markAllRead({ books, caller, body: { through, kind } }) {
    for (const row of ownRows(books, caller))
      row.read ||= row.position <= +through && (!kind || row.kind === kind);
  },
};
