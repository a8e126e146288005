import { Refusal } from '@tallyshift/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

// PostgreSQL's classes for a lost connection, no room and a shutdown; then the socket's; then pg's own.
const OUTAGE_CODE = /^(08|53|57P|55000|ECONN|EPIPE|ETIMEDOUT)/;
const OUTAGE_MESSAGE = /Connection terminated|not queryable|trying to connect/;

const isOutage = ({ code, message }: FastifyError) =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);

const companyIsGone = (error: unknown) =>
  error instanceof pg.DatabaseError && error.constraint?.endsWith('_company_id_fkey');

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (companyIsGone(error)) return new Refusal('no_company');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid', { message: error.message });
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  // Not the whole error: one from PostgreSQL can quote a row, hashes and all.
  if (refusal.status >= 500)
    request.log.error({ code: error.code, stack: error.stack }, error.message);
  if (refusal.retryAfterSeconds) reply.header('Retry-After', refusal.retryAfterSeconds);
  return reply
    .code(refusal.status)
    .type('application/json')
    .removeHeader('Content-Disposition')
    .send(refusal.body);
}
