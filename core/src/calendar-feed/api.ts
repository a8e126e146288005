import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';

export const CALENDAR_TYPE = 'text/calendar';

export const feedPath = (key: string) => `/calendar.ics?key=${key}`;

const ownFeed = { path: '/me/calendar-feed', access: 'member' } as const;

const feedReply = z.object({
  path: z.string().nullable().describe('On this server. Null while there is no feed.'),
});

export const calendarFeedEndpoints = {
  ...inModules(['schedule', 'leave'], {
    getFeed: {
      ...ownFeed,
      method: 'GET',
      summary: 'The secret address of the caller’s calendar',
      status: 200,
      reply: feedReply,
    },
    renewFeed: {
      ...ownFeed,
      method: 'POST',
      summary: 'Make a new address, which ends the old one',
      status: 201,
      reply: feedReply,
    },
    endFeed: { ...ownFeed, method: 'DELETE', summary: 'End the address', status: 204 },
  } as const),
  readFeed: {
    method: 'GET',
    path: '/calendar.ics',
    summary: 'One person’s shifts and leave, as iCalendar',
    access: 'public',
    query: z.object({ key: z.string().regex(/^[\w-]{1,100}$/, 'Use the whole address.') }),
    status: 200,
    reply: z.string(),
    sendsFile: CALENDAR_TYPE,
  },
} as const satisfies Record<string, Endpoint>;
