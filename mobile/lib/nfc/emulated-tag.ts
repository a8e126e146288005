import { NativeModules } from 'react-native';
import type { RecorderRadio } from '../tap-radio';
import { nfcAvailability } from './nfc-hardware';

let receiver: ((token: string) => void) | undefined;

/** As patched, the tag holds one token and refuses the next write until it has been emptied. */
async function openSession() {
  // Throws at import where its native half is missing, which is everywhere but Android.
  const { HCESession, NFCTagType4, NFCTagType4NDEFContentType } = await import('react-native-hce');
  const session = await HCESession.getInstance();

  function emptyTag() {
    const token = session.application?.content.content;
    if (token) receiver?.(token);
    return session.setApplication(
      new NFCTagType4({ type: NFCTagType4NDEFContentType.Text, content: '', writable: true }),
    );
  }

  // Subscribed for good, because the library's unsubscribe removes the wrong listener.
  session.on(HCESession.Events.HCE_STATE_WRITE_FULL, emptyTag);
  // The service crashes if it is enabled before its content has been set. A tag that was empty is
  // left alone: after a restart it is live already, and emptying it could wipe a new token.
  if (session.application?.content.content !== '') await emptyTag();
  return session;
}

let session: ReturnType<typeof openSession> | undefined;

async function setEnabled(enabled: boolean) {
  if (!NativeModules.Hce) return;
  session ??= openSession();
  await (await session).setEnabled(enabled);
}

export const emulatedTag: RecorderRadio = {
  availability: async () => (NativeModules.Hce ? nfcAvailability() : 'missing'),

  listen(onToken) {
    // Kept after the stop: a token accepted in that last instant must still reach the queue.
    receiver = onToken;
    void setEnabled(true);
    return () => void setEnabled(false);
  },
};
