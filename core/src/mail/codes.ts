import { MINUTE, type Seconds } from '../calendar/instants';
import { Refusal } from '../refusal';

export const MAILED_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

/** A code works only for what it was asked for. */
export type CodePurpose = 'sign-in' | 'confirmation';

export const drawMailedCode = (randomBelow: (bound: number) => number): string =>
  String(randomBelow(10 ** MAILED_CODE.digits)).padStart(MAILED_CODE.digits, '0');

export const codeExpiry = (askedAt: Seconds): Seconds => askedAt + MAILED_CODE.minutes * MINUTE;

/** One answer for every reason, so that it tells a stranger nothing about an address. */
export const codeRefusal = (purpose: CodePurpose) =>
  new Refusal(purpose === 'sign-in' ? 'wrong_code' : 'wrong_confirmation', {
    field: 'code',
    message: `This code is wrong or no longer works. A code lasts ${MAILED_CODE.minutes} minutes and ${MAILED_CODE.tries} tries.`,
  });
