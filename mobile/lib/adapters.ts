import type { Transport } from './api/transport';
import type { SystemAlerts } from './notifications/system-alerts';
import type { TapRadio } from './tap-radio';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Where several windows share the storage: tells when another may have changed this key. */
  watch?: (key: string, onChange: () => void) => void;
}

export interface DeviceStorage {
  plain: KeyValueStorage;
  /** For tokens and keys. A key may hold only letters, digits, `.`, `-` and `_`. */
  secret: KeyValueStorage;
}

/** All that the app takes from the world around it. Its entry point hands these in. */
export interface Adapters {
  transport: Transport;
  storage: DeviceStorage;
  /** The device's own time, in milliseconds. */
  clock: () => number;
  radio: TapRadio;
  alerts: SystemAlerts;
}
