import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { idField, idParams, instantField, noteField, reasonField, shown } from '../api/fields';
import { pageOf, timeListQuery } from '../api/paging';
import { breaksField, timesReply } from '../time/api';

const correctionStatus = z.enum(['pending', 'accepted', 'declined', 'withdrawn']);

const newCorrectionInput = z.object({
  id: idField.optional(),
  entryId: idField.nullable().default(null).describe('Null for a whole missing shift.'),
  start: instantField,
  end: instantField,
  breaks: breaksField.optional().describe('Left out, an entry keeps its own.'),
  note: reasonField,
});
export type NewCorrection = z.output<typeof newCorrectionInput>;

const correctionDecisionInput = z.object({
  status: correctionStatus.exclude(['pending']),
  decisionNote: noteField.nullish(),
});
export type CorrectionDecision = z.output<typeof correctionDecisionInput>;

export const correctionReply = z.object({
  id: shown.id,
  staffId: shown.id,
  entryId: shown.id.nullable(),
  workDate: shown.date,
  before: timesReply.nullable().describe('The entry as it was when the person asked.'),
  wanted: timesReply,
  note: z.string(),
  status: correctionStatus,
  decidedBy: shown.id.nullable(),
  decisionNote: z.string().nullable(),
  createdAt: shown.instant,
});
export type CorrectionRequest = z.output<typeof correctionReply>;

const oneCorrection = {
  path: '/correction-requests/:id',
  params: idParams,
  access: 'member',
  status: 200,
  reply: correctionReply,
} as const;

export const correctionEndpoints = inModules(['time'], {
  listCorrections: {
    method: 'GET',
    path: '/correction-requests',
    summary: 'Correction requests by workday date, newest first',
    access: 'member',
    query: timeListQuery,
    status: 200,
    reply: pageOf(correctionReply),
  },
  getCorrection: { ...oneCorrection, method: 'GET', summary: 'One correction request' },
  askCorrection: {
    method: 'POST',
    path: '/correction-requests',
    summary: 'Ask for one’s own entry to be changed or added',
    access: 'member',
    body: newCorrectionInput,
    status: 201,
    reply: correctionReply,
  },
  decideCorrection: {
    ...oneCorrection,
    method: 'PATCH',
    summary: 'Accept or decline it, or withdraw one’s own',
    body: correctionDecisionInput,
  },
} as const satisfies Record<string, Endpoint>);
