// The native halves of the app's libraries, where jest-expo's own give no usable answer.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { hceHalf, nfcManagerHalf } from '../../nfc/native-halves';
import { SERVER } from './native-network';

jest.unmock('@react-native-community/datetimepicker');
jest.unmock('expo-audio');
// The app has no push topics, and SWC leaves this file a `const module`, which Jest cannot load.
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));

// Node has these, and Hermes does not.
delete globalThis.crypto;
delete Array.prototype.toSorted;
delete Intl.DateTimeFormat.prototype.formatRange;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  Reflect.deleteProperty(Intl, name);

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

const nfc = nfcManagerHalf(Platform.OS, {});
const emulation = hceHalf(DeviceEventEmitter, {});

export const system = {
  keychain: new Map<string, string>(),
  disk: new Map<string, string>(),
  field: nfc.field,
  emulatedTag: emulation.tag,
  share: jest.fn(),
  alert: jest.fn(),
  play: jest.fn(),
  pickerDialog: jest.fn(),
};

const { keychain, disk } = system;
const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

Object.assign(NativeModules, {
  RNCAsyncStorage: {
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, disk.get(key) ?? null]),
      ),
    multiSet: (pairs, done) => done(pairs.forEach(([key, value]) => disk.set(key, value))),
    multiRemove: (keys, done) => done(keys.forEach((key) => disk.delete(key))),
  },
  NfcManager: { ...nfc.module, addListener() {}, removeListeners() {} },
  ...(Platform.OS === 'android' && {
    Hce: { ...emulation.module, addListener() {}, removeListeners() {} },
    RNCDatePicker: { open: system.pickerDialog },
    RNCTimePicker: { open: system.pickerDialog },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  }),
});

class AudioPlayer {
  play = system.play;
  async seekTo() {}
  release() {}
}

const EXPO_HALVES = {
  ExponentConstants: { manifest: { scheme: 'tallyshift', extra: { apiUrl: SERVER } } },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExpoAudio: { AudioPlayer, AudioRecorder: AudioPlayer },
  ExpoCamera: { requestCameraPermissionsAsync: granted },
  ExpoSharing: { shareAsync: system.share },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: granted },
  ExpoNotificationScheduler: { scheduleNotificationAsync: system.alert },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoPrint: {
    async printToFileAsync({ html }) {
      const { File, Paths } = jest.requireActual('expo-file-system');
      const file = new File(Paths.cache, 'printed.pdf');
      file.write(html);
      return { uri: file.uri };
    },
  },
};

const { NativeModulesProxy } = jest.requireMock('expo-modules-core');
for (const [name, half] of Object.entries(EXPO_HALVES))
  globalThis.expo.modules[name] = { ...NativeModulesProxy[name], ...half };
// The app is a build of its own.
delete NativeModulesProxy.ExpoGo;
