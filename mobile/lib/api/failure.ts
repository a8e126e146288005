import type { ErrorReply } from '@tallyshift/core';
import { showRefusal } from '../display';

/** A call that did not succeed. Its code is one of the server's, or `offline` or `timeout`. */
export class CallFailure extends Error {
  /** 0 when no reply came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorReply) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const OFFLINE = { code: 'offline', message: 'Connection needed' };
export const TIMED_OUT = { code: 'timeout', message: 'The server took too long' };

const ADVICE: Record<string, string> = {
  offline: 'Check your network and try again.',
  timeout: 'It is safe to try again.',
};

/** The words for a failure, and whether trying the same again can help. */
export function explainFailure(error: Error) {
  if (!(error instanceof CallFailure)) {
    return { title: 'Something went wrong', detail: error.message, retry: true };
  }
  return {
    title: showRefusal(error.message),
    detail: ADVICE[error.code],
    retry: error.status === 0 || (error.status >= 500 && error.code !== 'no_mail'),
  };
}
