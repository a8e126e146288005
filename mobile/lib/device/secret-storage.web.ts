import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../adapters';

/** A browser has no keychain. What it stores, only pages of the same origin can read. */
export const secretStorage: KeyValueStorage = {
  ...AsyncStorage,
  watch(key, onChange) {
    window.addEventListener('storage', (event) => event.key === key && onChange());
    // A page that Back brings out of the browser's memory has missed those events.
    window.addEventListener('pageshow', (event) => event.persisted && onChange());
  },
};
