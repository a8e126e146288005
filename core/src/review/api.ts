import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { idParams, shown } from '../api/fields';
import { pageOf, timeListQuery } from '../api/paging';
import { correctionReply } from '../correction-requests/api';
import { tapReason } from '../taps/api';
import { entryChangeReply, entryReply } from '../time/api';

const reviewItem = z.object({
  id: shown.id.describe('The id of the entry, tap or change.'),
  kind: z.enum([
    'missing_clock_out',
    'long_workday',
    'held_tap',
    'refused_tap',
    'own_change',
    'own_paid_days',
    'correction_request',
  ]),
  staffId: shown.id.nullable().describe('Null for a refused token that names nobody here.'),
  staffName: z.string().nullable(),
  at: shown.instant.describe('An entry’s end or else start, a tap’s time seen, a change’s time.'),
  date: shown.date.describe('The workday that it bears on, which `from` and `to` select by.'),
  entry: entryReply.optional(),
  tap: z.object({ reason: tapReason, recorderName: z.string().nullable() }).optional(),
  plannedEnd: shown.instant.optional().describe('Of the shift that a missing clock-out was for.'),
  correction: correctionReply.optional().describe('It is accepted or declined, never dismissed.'),
  change: entryChangeReply.optional(),
  dates: z
    .array(shown.date)
    .optional()
    .describe('The paid days off that a delegate gave or took from themselves.'),
});
export type ReviewItem = z.output<typeof reviewItem>;

export const reviewEndpoints = inModules(['time'], {
  listReviewItems: {
    method: 'GET',
    path: '/review-items',
    summary: 'What needs review, latest first; delegates’ own changes only for the owner',
    access: 'time',
    query: timeListQuery,
    status: 200,
    reply: pageOf(reviewItem).extend({ total: z.number() }),
  },
  dismissReviewItem: {
    method: 'DELETE',
    path: '/review-items/:id',
    summary: 'Take an item off the list and change nothing else; safe to repeat',
    access: 'time',
    params: idParams,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>);
