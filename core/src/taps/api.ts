import * as z from '@tallyshift/core/zod';
import { inModules, type Endpoint } from '../api/endpoint';
import { anyInstantField, idField, instantField, reasonField, shown } from '../api/fields';

export const tapReason = z.enum([
  'malformed',
  'other_company',
  'unknown_key',
  'bad_signature',
  'archived',
  'stale',
  'used_nonce',
  'bad_time',
  'too_soon',
  'no_length',
  'needs_review',
]);
export type TapReason = z.output<typeof tapReason>;

// A wrong token or time is answered with `refused`, not 400, so that it leaves a recorder's queue.
const tapInput = z.object({
  token: z.string('Send the token that the phone gave.'),
  tapId: idField.optional(),
  seenAt: anyInstantField.optional(),
  via: z.enum(['nfc', 'qr']).default('nfc'),
  queued: z.boolean().default(false),
});
export type TapInput = z.output<typeof tapInput>;

const tapAnswer = z.object({
  result: z.enum(['started', 'ended', 'ignored', 'refused']),
  reason: tapReason.optional(),
  message: z.string(),
  name: z.string().optional(),
  entryId: shown.id.optional(),
  entrySeconds: z
    .number()
    .optional()
    .describe('From start to end of the entry that the tap ended.'),
});
export type TapAnswer = z.output<typeof tapAnswer>;

const missedTapInput = z.object({
  id: idField.optional(),
  staffId: idField,
  at: instantField,
  reason: reasonField,
});
export type MissedTap = z.output<typeof missedTapInput>;

const BAD_KEY = 'A key is 64 hex digits.';
const tapKeyInput = z.object({
  publicKey: z
    .string(BAD_KEY)
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/, BAD_KEY),
});

export const tapEndpoints = inModules(['time'], {
  enrolKey: {
    method: 'POST',
    path: '/tap-keys',
    summary: 'Enrol this device’s public key; safe to repeat',
    access: 'member',
    body: tapKeyInput,
    status: 201,
    reply: z.object({ publicKey: z.string() }),
  },
  sendTap: {
    method: 'POST',
    path: '/taps',
    summary: 'Hand in a token that a recorder saw',
    access: 'door',
    body: tapInput,
    status: 200,
    reply: tapAnswer,
  },
  addMissedTap: {
    method: 'POST',
    path: '/taps/missed',
    summary: 'Add a forgotten tap, so that the taps around it pair afresh',
    access: 'time',
    body: missedTapInput,
    status: 201,
    reply: tapAnswer,
  },
} as const satisfies Record<string, Endpoint>);
