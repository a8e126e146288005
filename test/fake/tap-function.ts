import type { TapAnswer } from '@tallyshift/core';
import type { Client } from '../../dev/scenario';

/** A door with no radio and no screen: a token goes in, and what the tap did comes out. */
export const tapFunctionOf =
  (recorder: Client) =>
  async (token: string): Promise<TapAnswer['result']> =>
    (await recorder.api.sendTap({ token })).result;
