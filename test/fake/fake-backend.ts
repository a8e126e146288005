import {
  admit,
  endpoints,
  found,
  invalidInput,
  LIMITS,
  Refusal,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type Seconds,
} from '@tallyshift/core';
import { asText, settableClock, type WireReply, type WireRequest } from '../../dev/scenario';
import type { MailingBackend } from '../support/mailbox';
import { accountHandlers, callerWith } from './accounts';
import { attendanceHandlers } from './attendance';
import { calendarFeedHandlers } from './calendar-feed';
import { companyHandlers } from './companies';
import { correctionHandlers } from './correction-requests';
import { FileReply, type Handlers } from './handlers';
import { leaveHandlers } from './leave';
import { emptyMemory, type Memory } from './memory';
import { mailHandlers } from './mail';
import { notificationHandlers } from './notifications';
import { ownAccountHandlers } from './own-account';
import { ownershipHandlers } from './ownership';
import { recorderHandlers } from './recorders';
import { reportHandlers } from './reports';
import { reviewHandlers } from './review';
import { cellHandlers } from './schedule';
import { typeHandlers } from './schedule-types';
import { tapHandlers } from './taps';
import { teamHandlers } from './team';
import { timeHandlers } from './time';

const handlers: Handlers<Endpoints> = {
  ...accountHandlers,
  ...companyHandlers,
  ...mailHandlers,
  ...ownAccountHandlers,
  ...ownershipHandlers,
  ...teamHandlers,
  ...timeHandlers,
  ...tapHandlers,
  ...recorderHandlers,
  ...reportHandlers,
  ...reviewHandlers,
  ...typeHandlers,
  ...cellHandlers,
  ...leaveHandlers,
  ...notificationHandlers,
  ...attendanceHandlers,
  ...correctionHandlers,
  ...calendarFeedHandlers,
};

function route({ method, path }: WireRequest) {
  const matches = Object.entries<Endpoint>(endpoints).flatMap(([name, endpoint]) => {
    const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = endpoint.method === method && pattern.exec(path);
    const handle = handlers[name as EndpointName] as (request: unknown) => unknown;
    return match ? [{ endpoint, handle, params: match.groups }] : [];
  });
  return found(matches.find(({ endpoint }) => endpoint.path === path) ?? matches[0]);
}

function read(schema: Endpoint['body'], input: unknown) {
  const result = schema?.safeParse(input ?? {});
  if (result?.error) throw invalidInput(result.error.issues);
  return result?.data;
}

const throughJson = (value: unknown): unknown => value && JSON.parse(JSON.stringify(value));

async function answer(memory: Memory, request: WireRequest, now: Seconds): Promise<WireReply> {
  const { endpoint, handle, params } = route(request);
  const caller = admit(endpoint, request.token ? callerWith(memory, request.token) : null);
  const books = caller && 'company' in caller ? memory.companies.get(caller.company.id) : undefined;
  if (caller?.kind === 'recorder') found(books?.recorders.get(caller.recorderId)).lastHeardAt = now;
  const file = ArrayBuffer.isView(request.body) ? request.body : undefined;
  const bodyBytes = file?.byteLength ?? Buffer.byteLength(JSON.stringify(request.body ?? ''));
  if (bodyBytes > (endpoint.bodyBytes ?? LIMITS.bodyBytes)) throw new Refusal('too_large');

  const reply = await handle({
    memory,
    books,
    caller,
    now,
    params: read(endpoint.params, { ...params }),
    body: read(endpoint.body, file ?? throughJson(request.body)),
    query: read(endpoint.query, asText(request.query)),
  });
  const { status } = endpoint;
  if (reply instanceof FileReply) {
    const disposition = `attachment; filename="${reply.name}"`;
    const headers = { 'content-type': reply.type, 'content-disposition': disposition };
    return { status, body: reply.bytes, headers };
  }
  return { status, body: throughJson(endpoint.reply?.parse(reply)), headers: {} };
}

/** The whole API in memory, with no rate limits. The contract suite holds it to the real server. */
export function createFakeBackend(clock = settableClock()): MailingBackend {
  const memory = emptyMemory();
  return {
    clock,
    mailsTo: async (address) => memory.mails.filter(({ to }) => to === address),
    async wire(request) {
      const time = { 'server-time': new Date(clock.now()).toISOString() };
      try {
        const reply = await answer(memory, request, clock.seconds());
        return { ...reply, headers: { ...reply.headers, ...time } };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { status: error.status, body: throughJson(error.body), headers: time };
      }
    },
  };
}
