// The Java and Swift halves of the two NFC libraries, with the answers their sources give.
import { type4Tag } from './type4-tag';

/** `field` is the test's hand: it brings tags near and makes the system end a session. */
export function nfcManagerHalf(os, { supported = true, enabled = true }) {
  const ios = os === 'ios';
  let request = null;
  let requestMade = () => {};

  function answerRequest(...answer) {
    const done = request?.done;
    if (request) request.done = null;
    done?.(...answer);
  }

  function endSession(error) {
    answerRequest(error);
    request = null;
  }

  function closeSheet(mark, done) {
    if (!request) return done('No active session');
    field.sheetClosedWith = mark;
    endSession('NFCError:200');
    done();
  }

  function exchange(bytes, done, shape) {
    try {
      done(null, ...shape(request.tag.answer(bytes)));
    } catch (error) {
      done(error.message);
    }
  }

  const field = {
    readerMode: null,
    sheetClosedWith: null,
    nfcSettingsOpened: false,
    isIdle: () => !request && !field.readerMode,
    searching: () =>
      new Promise((resolve) => (request?.done ? resolve() : (requestMade = resolve))),
    async touch(tag) {
      await field.searching();
      request.tag = tag;
      answerRequest(null, tag && request.technologies.includes('IsoDep') ? 'IsoDep' : null);
    },
    async interrupt(error) {
      await field.searching();
      endSession(error);
    },
  };

  const module = {
    start: (done) => done(supported ? undefined : 'no nfc support'),
    isSupported: (_technology, done) => done(null, supported),
    isEnabled: (done) => done(null, supported && enabled),
    goToNfcSetting: (done) => done(null, (field.nfcSettingsOpened = true)),
    hasTagEventRegistration: (done) => done(null, field.readerMode !== null),
    registerTagEvent: (options, done) => done(null, (field.readerMode = options)),
    unregisterTagEvent: (done) => done((field.readerMode = null)),
    requestTechnology(technologies, _options, done) {
      if (!ios && !field.readerMode) return done('you should requestTagEvent first');
      if (request) return done('You can only issue one request at a time');
      request = { technologies, done };
      requestMade();
    },
    cancelTechnologyRequest(done) {
      if (ios) return closeSheet('tick', done);
      endSession('cancelled');
      done();
    },
    invalidateSessionWithError: (_message, done) => closeSheet('error', done),
    transceive: (bytes, done) => exchange(bytes, done, (answer) => [answer]),
    sendCommandAPDUBytes: (bytes, done) =>
      exchange(bytes, done, (answer) => [answer.slice(0, -2), ...answer.slice(-2)]),
  };
  return { module, field };
}

/** react-native-hce as patched. `stored` is its SharedPreferences, which outlive the app. */
export function hceHalf(events, stored) {
  const module = {
    getConstants: () => ({ HCE_STATE_WRITE_FULL: 'writeFull' }),
    getContent: async () => (stored.type ? { ...stored } : null),
    getEnabled: async () => stored.enabled ?? false,
    async setContent(content) {
      Object.assign(stored, content);
      events.emit('hceState', 'updateApplication');
    },
    async setEnabled(enabled) {
      if (enabled && !stored.type) throw new Error('Wrong NFC tag content type');
      stored.enabled = enabled;
      events.emit('hceState', enabled ? 'enabled' : 'disabled');
    },
  };
  const tag = type4Tag({
    writable: () =>
      stored.writable && stored.enabled && events.listenerCount('hceState') > 0 && !stored.content,
    onText(text) {
      stored.content = text;
      events.emit('hceState', 'writeFull');
      events.emit('hceState', 'updateApplication');
    },
  });
  return { module, tag };
}
