// First, because Fast Refresh in a browser depends on it.
import '@expo/metro-runtime';
import { deviceAdapters } from './lib/device/device-adapters';
import { keepOfflineCopy } from './lib/device/offline-copy';
import { startApp } from './lib/start-app';

startApp(deviceAdapters);
keepOfflineCopy();
