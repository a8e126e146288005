import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../adapters';

/** A browser has no keychain. What it stores, only pages of the same origin can read. */
export const secretStorage: KeyValueStorage = AsyncStorage;
