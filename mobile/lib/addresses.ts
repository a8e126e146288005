import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured: { apiUrl?: string; appUrl?: string } = Constants.expoConfig?.extra ?? {};

/** The server serves the browser app, so a page finds it at its own origin. */
export const serverAddress =
  configured.apiUrl ?? (Platform.OS === 'web' ? window.location.origin : undefined);

/** Where people get the app. */
export const appAddress = configured.appUrl ?? serverAddress;
