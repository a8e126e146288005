import { errorReply, invalidInput, type Endpoint } from '@tallyshift/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const withFile = (type: string, reply: Endpoint['reply']) => ({
  content: {
    ...(reply instanceof z.ZodObject && { 'application/json': { schema: reply } }),
    [type]: { schema: z.file() },
  },
});

/** An endpoint as Fastify checks it and `/openapi.json` describes it. */
export const schemaOf = (
  name: string,
  { summary, access, params, query, body, takesFile, status, reply, sendsFile }: Endpoint,
) => ({
  operationId: name,
  summary,
  security: access === 'public' ? [] : [{ bearer: [] }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  consumes: takesFile,
  response: {
    [status]: sendsFile ? withFile(sendsFile, reply) : (reply ?? z.undefined()),
    default: errorReply,
  },
});

/** Makes Fastify read input, and write replies, by their zod schemas. */
export function checkWithZod(app: FastifyInstance) {
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (answer) => JSON.stringify(compiled.parse(answer));
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input ?? {});
      return error ? { error: invalidInput(error.issues) } : { value: data };
    };
  });
}
