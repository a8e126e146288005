import { Refusal } from '@tallyshift/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid', { message: error.message });
  return undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (!refusal) {
    // Not the whole error: one from PostgreSQL can quote a row, hashes and all.
    request.log.error({ code: error.code, stack: error.stack }, error.message);
    return reply
      .code(500)
      .send({ code: 'server_error', message: 'The server had a problem. Try again.' });
  }
  if (refusal.retryAfterSeconds) reply.header('Retry-After', refusal.retryAfterSeconds);
  return reply.code(refusal.status).send(refusal.body);
}
