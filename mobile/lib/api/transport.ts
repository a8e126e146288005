import type { Endpoint } from '@tallyshift/core';

interface TransportRequest {
  method: Endpoint['method'];
  path: string;
  query?: object;
  body?: unknown;
  token?: string;
  /** Asks for the reply's bytes instead of its JSON. */
  file?: boolean;
  signal: AbortSignal;
  /** To be called whenever more of a file has left, or more of the reply has arrived. */
  onProgress: () => void;
}

export interface TransportReply {
  status: number;
  body: unknown;
  /** By lower-case name. */
  headers: Record<string, unknown>;
}

/** Carries one request. It resolves with any status, and rejects only when no reply came. */
export type Transport = (request: TransportRequest) => Promise<TransportReply>;
