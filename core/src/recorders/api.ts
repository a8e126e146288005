import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { idField, idParams, nameField, shown } from '../api/fields';
import { idListQuery, pageOf } from '../api/paging';

const BAD_PIN = 'Enter 4 digits.';
export const pinInput = z.object({ pin: z.string(BAD_PIN).regex(/^\d{4}$/, BAD_PIN) });

export const newRecorderInput = pinInput.extend({ id: idField.optional(), name: nameField });

const recorderReply = z.object({
  id: shown.id,
  name: z.string(),
  createdAt: shown.instant,
  createdByName: z.string(),
  lastHeardAt: shown.instant.describe('To the minute.'),
});
export type Recorder = z.output<typeof recorderReply>;

const rosterReply = z.object({
  company: z.object({ id: shown.id, name: z.string(), timeZone: z.string() }),
  people: z.array(
    z.object({
      staffId: shown.id,
      name: z.string(),
      archivedAt: z.number().nullable().describe('Epoch seconds, like a token’s time.'),
      keys: z.array(z.object({ publicKey: z.string(), retiredAt: z.null() })),
    }),
  ),
});
export type Roster = z.output<typeof rosterReply>;

export const recorderEndpoints = inModules(['time'], {
  createRecorder: {
    method: 'POST',
    path: '/recorders',
    summary: 'Trade this sign-in for a recorder’s token; the first recorder sets the PIN',
    access: 'trade',
    body: newRecorderInput,
    status: 201,
    reply: z.object({ id: shown.id, token: z.string() }),
  },
  listRecorders: {
    method: 'GET',
    path: '/recorders',
    summary: 'The recorders in use, oldest first',
    access: 'owner',
    query: idListQuery,
    status: 200,
    reply: pageOf(recorderReply),
  },
  revokeRecorder: {
    method: 'DELETE',
    path: '/recorders/:id',
    summary: 'Revoke a recorder',
    access: 'owner',
    params: idParams,
    status: 204,
  },
  resetRecorderPin: {
    method: 'PUT',
    path: '/recorders/pin',
    summary: 'Set the PIN that new recorders must give',
    access: 'owner',
    body: pinInput,
    status: 204,
  },
  getRoster: {
    method: 'GET',
    path: '/recorders/roster',
    summary: 'The names and current public keys that a recorder needs offline',
    access: 'door',
    status: 200,
    reply: rosterReply,
  },
} as const satisfies Record<string, Endpoint>);
