import { Platform } from 'react-native';
import type { PhoneRadio, SendOutcome } from '../tap-radio';
import { loadNfcLibrary, nfcAvailability, openNfcSettings, type NfcLibrary } from './nfc-hardware';
import { tagAccepted, tagWriteCommands } from './tag-commands';

const SEARCH_MS = 30_000;

async function findTag({ default: manager, NfcAdapter, NfcTech }: NfcLibrary) {
  const technology = await manager.requestTechnology(NfcTech.IsoDep, {
    alertMessage: 'Hold the top of your phone near the recorder.',
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_A |
      NfcAdapter.FLAG_READER_NFC_B |
      NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  });
  // Android answers with nothing when it met a tag that it could not connect to.
  return technology ? 'found' : 'failed';
}

/** Only the search can be given up: once a write has begun, its answer is the truth. */
async function writeToken(
  library: NfcLibrary,
  token: string,
  givenUp: Promise<SendOutcome>,
): Promise<SendOutcome> {
  const { default: manager, Ndef, NfcError } = library;
  try {
    const search = await Promise.race([findTag(library), givenUp]);
    if (search !== 'found') return search;
    for (const command of tagWriteCommands(Ndef.encodeMessage([Ndef.textRecord(token)]))) {
      if (!tagAccepted(await manager.isoDepHandler.transceive(command))) return 'failed';
    }
    return 'sent';
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return 'cancelled';
    return error instanceof NfcError.Timeout ? 'timed-out' : 'failed';
  }
}

async function closeSession({ default: manager }: NfcLibrary, outcome: SendOutcome) {
  if (Platform.OS === 'ios' && outcome !== 'sent') {
    // A plain close draws a tick on the system's sheet. This rejects if the sheet has gone.
    await manager.invalidateSessionWithErrorIOS('Not sent. Try again.').catch(() => {});
  } else {
    await manager.cancelTechnologyRequest();
  }
}

/** Android takes a second to close a session, and allows one at a time. */
let lastSessionClosed = Promise.resolve();
let attempt: AbortController | undefined;

export const tagWriter: PhoneRadio = {
  availability: nfcAvailability,
  openSettings: openNfcSettings,
  cancel: () => attempt?.abort(),

  async send(token) {
    attempt = new AbortController();
    const { signal } = attempt;
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const library = await loadNfcLibrary();
      await lastSessionClosed;
      await library.default.start();
      if (signal.aborted) return 'cancelled';

      const givenUp = new Promise<SendOutcome>((resolve) => {
        signal.addEventListener('abort', () => resolve('cancelled'));
        timer = setTimeout(() => resolve('timed-out'), SEARCH_MS);
      });
      const writing = writeToken(library, token, givenUp);
      lastSessionClosed = writing.then((outcome) => closeSession(library, outcome));
      return await writing;
    } catch {
      return 'failed';
    } finally {
      clearTimeout(timer);
    }
  },
};
