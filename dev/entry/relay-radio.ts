import { newId } from '@/lib/new-id';
import type { SendOutcome, TapRadio } from '@/lib/tap-radio';
import { RELAY_CHANNEL } from './relay-channel';

const SEARCH_EVERY_MS = 250;
const GIVE_UP_AFTER_MS = 5000;

/** A phone searches, recorders answer, and the token goes to the first, so that only one gets it. */
interface Signal {
  step: 'searching' | 'listening' | 'token' | 'received';
  phone: string;
  recorder?: string;
  token?: string;
}

function tuneIn(onSignal: (signal: Signal) => void) {
  const channel = new BroadcastChannel(RELAY_CHANNEL);
  channel.onmessage = ({ data }) => onSignal(data);
  return { emit: (signal: Signal) => channel.postMessage(signal), close: () => channel.close() };
}

let finishSending: ((outcome: SendOutcome) => void) | undefined;

const send = (token: string) =>
  new Promise<SendOutcome>((resolve) => {
    const phone = newId();
    let chosen: string | undefined;
    const air = tuneIn((signal) => {
      if (signal.phone !== phone) return;
      if (signal.step === 'received') finish('sent');
      if (signal.step === 'listening' && !chosen) {
        chosen = signal.recorder;
        air.emit({ ...signal, step: 'token', token });
      }
    });
    const search = setInterval(() => air.emit({ step: 'searching', phone }), SEARCH_EVERY_MS);
    const deadline = setTimeout(() => finish('timed-out'), GIVE_UP_AFTER_MS);
    function finish(outcome: SendOutcome) {
      clearInterval(search);
      clearTimeout(deadline);
      air.close();
      resolve(outcome);
    }
    finishSending = finish;
  });

function listen(onToken: (token: string) => void) {
  const recorder = newId();
  const air = tuneIn(({ step, phone, recorder: addressee, token }) => {
    if (step === 'searching') air.emit({ step: 'listening', phone, recorder });
    if (token && addressee === recorder) {
      onToken(token);
      air.emit({ step: 'received', phone, recorder });
    }
  });
  return air.close;
}

const availability = async () => 'ready' as const;

/** Carries taps between the windows and frames of one browser, in place of NFC. */
export const relayRadio: TapRadio = {
  phone: { availability, send, cancel: () => finishSending?.('cancelled') },
  recorder: { availability, listen },
};
