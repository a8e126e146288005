import {
  endpoints,
  type CallInput,
  type CallReply,
  type Endpoint,
  type EndpointName,
  type Endpoints,
} from '@tallyshift/core';
import type { Connection, Patience } from './connection';

/** `token` makes the call as someone other than who is signed in. */
type Input<Name extends EndpointName> = CallInput<Endpoints[Name]> & Patience & { token?: string };

type Call<Name extends EndpointName> = (
  ...input: object extends Input<Name> ? [Input<Name>?] : [Input<Name>]
) => Promise<CallReply<Endpoints[Name]>>;

/** A function for each endpoint, such as `api.changeStaff({ params, body })`. */
export type Api = { [Name in EndpointName]: Call<Name> } & {
  /** The bytes of an endpoint's reply. */
  download: <Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
  ) => Promise<Uint8Array<ArrayBuffer>>;
};

interface AnyInput {
  params?: Record<string, string>;
  file?: boolean;
}

export function buildClient(connection: Connection): Api {
  const call = ({ method, path }: Endpoint, { params = {}, ...rest }: AnyInput = {}) =>
    connection({
      ...rest,
      method,
      path: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    });
  const calls = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input?: AnyInput) => call(endpoint, input),
  ]);
  return {
    ...Object.fromEntries(calls),
    download: (name: EndpointName, input: AnyInput) =>
      call(endpoints[name], { ...input, file: true }),
  };
}
