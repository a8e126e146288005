import {
  CALENDAR_TYPE,
  feedEvents,
  feedIsOpen,
  feedPath,
  feedPeriod,
  found,
  Refusal,
  type calendarFeedEndpoints,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { FileReply, type Handlers } from './handlers';
import { all, todayIn } from './memory';
import { cellsOf } from './schedule';

export const calendarFeedHandlers: Handlers<typeof calendarFeedEndpoints> = {
  getFeed({ books, caller }) {
    const feed = books.feeds.get(caller.person.id);
    return { path: feed?.userId === caller.user.id ? feedPath(feed.key) : null };
  },

  renewFeed({ books, caller: { person, user } }) {
    const key = randomUUID();
    books.feeds.set(person.id, { key, staffId: person.id, userId: user.id });
    return { path: feedPath(key) };
  },

  endFeed: ({ books, caller }) => void books.feeds.delete(caller.person.id),

  readFeed({ memory, query, now }) {
    const feeds = all(memory.companies).flatMap((books) =>
      all(books.feeds).map((feed) => ({ ...feed, books })),
    );
    const { books, staffId, userId } = found(feeds.find((feed) => feed.key === query.key));
    const member = { company: books.company, person: found(books.people.get(staffId)) };
    if (!feedIsOpen(member, userId)) throw new Refusal('not_found');
    // The app never reads a feed, so its events as JSON stand in for iCalendar.
    const events = feedEvents(
      member,
      cellsOf(books, { staffId, ...feedPeriod(todayIn(books, now)) }),
      books.types,
    );
    return new FileReply('tallyshift.ics', CALENDAR_TYPE, Buffer.from(JSON.stringify(events)));
  },
};
