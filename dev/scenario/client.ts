import {
  endpoints,
  errorReply,
  type CallInput,
  type CallReply,
  type Endpoint,
  type EndpointName,
  type Endpoints,
} from '@tallyshift/core';
import type { Wire, WireReply } from './wire';

type PartOf<Input, Part> = Part extends keyof Input ? Input[Part] : unknown;
type Flat<Input> = PartOf<Input, 'params'> & PartOf<Input, 'query'> & PartOf<Input, 'body'>;
type Call<Input, Reply> = object extends Input
  ? (input?: Input) => Promise<Reply>
  : (input: Input) => Promise<Reply>;

/** Every endpoint by name. One object holds the fields of its path and of its body or query. */
type Calls = {
  [Name in EndpointName]: Call<Flat<CallInput<Endpoints[Name]>>, CallReply<Endpoints[Name]>>;
};

export interface Client {
  /** Rejects with `{status, code, message, fields}` on any status but the endpoint's own. */
  api: Calls;
  /** A request by its literal address, query included. It never rejects. */
  send(method: Endpoint['method'], address: string, body?: unknown): Promise<WireReply>;
}

export function clientOf(wire: Wire, token?: string): Client {
  const callOf =
    (endpoint: Endpoint) =>
    async (input: Record<string, unknown> = {}) => {
      const inPath = (name: string) => endpoint.path.split('/').includes(`:${name}`);
      const rest = Object.fromEntries(Object.entries(input).filter(([name]) => !inPath(name)));
      const { status, body } = await wire({
        method: endpoint.method,
        path: endpoint.path.replace(/:(\w+)/g, (_, name: string) => String(input[name])),
        [endpoint.body ? 'body' : 'query']: rest,
        token,
      });
      if (status === endpoint.status) return body;
      const error = new Error(`${endpoint.method} ${endpoint.path} answered ${status}.`);
      throw Object.assign(error, { status }, errorReply.safeParse(body).data);
    };

  return {
    api: Object.fromEntries(
      Object.entries(endpoints).map(([name, endpoint]) => [name, callOf(endpoint)]),
    ) as unknown as Calls,
    send(method, address, body) {
      const [path = '', search] = address.split('?');
      const query = Object.fromEntries(new URLSearchParams(search));
      return wire({ method, path, query, body, token });
    },
  };
}
