import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';
import { hceHalf, nfcManagerHalf } from './native-halves';

export const TOKEN = [
  '1',
  '0B0E6F0A-1C2D-4E3F-8A9B-0C1D2E3F4A5B',
  '7D8E9FA0-B1C2-4D3E-9F50-61728394A5B6',
  '0123456789ABCDEF',
  '1772460000',
  'AB'.repeat(64),
].join('.');

/** Resolves once every promise that can settle has. */
export const settled = setImmediate;

// The adapters with both libraries' own JavaScript, evaluated afresh for each device.
const [bundle] = buildSync({
  entryPoints: [fileURLToPath(new URL('../../mobile/lib/nfc/device-radio.ts', import.meta.url))],
  bundle: true,
  write: false,
  format: 'cjs',
  external: ['react-native'],
  logLevel: 'error',
}).outputFiles;
const evaluate = compileFunction(bundle.text, ['module', 'require']);

export function nfcDevice(os, { linked = true, stored = {}, ...hardware } = {}) {
  const events = new EventEmitter();
  const { module: NfcManager, field } = nfcManagerHalf(os, hardware);
  const { module: Hce, tag } = hceHalf(events, stored);
  const NativeModules = linked ? { NfcManager, ...(os === 'android' && { Hce }) } : {};
  const app = { exports: {} };
  const device = { field, tag, stored, Hce, events, appSettingsOpened: false };

  evaluate(app, () => ({
    Platform: { OS: os },
    NativeModules,
    TurboModuleRegistry: { get: (name) => NativeModules[name] ?? null },
    Linking: { openSettings: async () => void (device.appSettingsOpened = true) },
    NativeEventEmitter: class {
      addListener = events.addListener.bind(events);
    },
  }));
  return Object.assign(device, app.exports.deviceRadio);
}
