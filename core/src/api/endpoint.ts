import * as z from '@tallyshift/core/zod';
import type { Access, Module } from '../accounts/access';

/** One call of the API. The server, the app's client and `/openapi.json` are all built from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` stands for a field of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** It answers only while one of these is switched on. */
  modules?: Module[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  bodyBytes?: number;
  /** The media types of a body that is a file, which `body` then gets as bytes. */
  takesFile?: readonly string[];
  /** The media type of a file that it can answer with. */
  sendsFile?: string;
  status: 200 | 201 | 202 | 204;
  reply?: z.ZodType;
}

export const inModules = <Table extends Record<string, Endpoint>>(
  modules: Module[],
  table: Table,
) =>
  Object.fromEntries(
    Object.entries(table).map(([name, endpoint]) => [name, { ...endpoint, modules }]),
  ) as unknown as Table;

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type CallInput<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler gets, once the schemas have read it. */
export type CheckedInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type CallReply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : undefined;

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.output<typeof errorReply>;
