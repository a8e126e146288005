import * as z from '@tallyshift/core/zod';
import type { Endpoint } from '../api/endpoint';
import { idParams, shown } from '../api/fields';
import { limitField, pageOf, positionField } from '../api/paging';
import { LIMITS } from '../limits';

const kind = z.enum(['schedule', 'leaveNew', 'leaveDecision', 'correctionDecision']);

const notificationReply = z.object({
  id: shown.id,
  staffId: shown.id,
  kind,
  refId: z.string().describe('The first cell that changed, or the request.'),
  title: z.string(),
  text: z.string(),
  parts: z
    .array(z.object({ type: z.enum(['words', 'date', 'time']), value: z.string() }))
    .describe('The text in pieces, with its dates as YYYY-MM-DD and its times as HH:mm.'),
  sentAt: shown.instant,
  read: z.boolean(),
});
export type Notification = z.output<typeof notificationReply>;

const BAD_WAIT = `Wait 0 to ${LIMITS.waitSeconds} seconds.`;
const inboxQuery = z.object({
  after: positionField.optional(),
  wait: z.coerce
    .number<number | string>(BAD_WAIT)
    .min(0, BAD_WAIT)
    .max(LIMITS.waitSeconds, BAD_WAIT)
    .default(0),
  limit: limitField,
  cursor: positionField.optional(),
});
export type InboxQuery = z.output<typeof inboxQuery>;

const oneNotification = {
  path: '/notifications/:id',
  params: idParams,
  access: 'member',
  status: 200,
  reply: notificationReply,
} as const;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'The caller’s own, newest first; can wait for one after `latest`',
    access: 'member',
    query: inboxQuery,
    status: 200,
    reply: pageOf(notificationReply).extend({ unread: z.number(), latest: z.string() }),
  },
  getNotification: { ...oneNotification, method: 'GET', summary: 'One of the caller’s own' },
  markNotification: {
    ...oneNotification,
    method: 'PATCH',
    summary: 'Mark one read or unread',
    body: z.object({ read: z.boolean() }),
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all read, or all of a kind, up to a `latest` that the caller has seen',
    access: 'member',
    body: z.object({ through: positionField, kind: kind.optional() }),
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
