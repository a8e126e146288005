import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '../adapters';
import { serverAddress } from '../addresses';
import { httpTransport } from '../api/http-transport';
import { deviceRadio } from '../nfc/device-radio';
import { deviceAlerts } from '../notifications/device-alerts';
import { secretStorage } from './secret-storage';

if (!serverAddress)
  throw new Error('Set API_URL to the server’s address, and build the app again.');

export const deviceAdapters: Adapters = {
  transport: httpTransport(serverAddress),
  storage: { plain: AsyncStorage, secret: secretStorage },
  clock: () => Date.now(),
  radio: deviceRadio,
  alerts: deviceAlerts,
};
