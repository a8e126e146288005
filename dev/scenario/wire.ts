import type { Endpoint } from '@tallyshift/core';
import type { FastifyInstance } from 'fastify';

export interface WireRequest {
  method: Endpoint['method'];
  path: string;
  query?: object;
  body?: unknown;
  token?: string | null;
}

export interface WireReply {
  status: number;
  /** Parsed JSON, a file's bytes, or undefined. */
  body: unknown;
  headers: Record<string, string>;
}

/** Carries one request to a backend, real or fake. */
export type Wire = (request: WireRequest) => Promise<WireReply>;

/** Every given value as text, the way that a query or a header travels. */
export const asText = (values: object = {}): Record<string, string> =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  );

/** Reaches the real server without a socket. */
export const wireTo =
  (server: FastifyInstance): Wire =>
  async ({ method, path, query, body, token }) => {
    const reply = await server.inject({
      method,
      path,
      query: asText(query),
      body: body instanceof Uint8Array ? Buffer.from(body) : JSON.stringify(body),
      headers: asText({
        authorization: token ? `Bearer ${token}` : null,
        'content-type': body === undefined ? null : 'application/json',
      }),
    });
    const headers = asText(reply.headers);
    const bytes = reply.rawPayload.length > 0 ? reply.rawPayload : undefined;
    const isJson = bytes && headers['content-type']?.startsWith('application/json');
    return { status: reply.statusCode, body: isJson ? reply.json() : bytes, headers };
  };
