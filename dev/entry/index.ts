// First, because Fast Refresh in a browser depends on it.
import '@expo/metro-runtime';
import { deviceAdapters } from '@/lib/device/device-adapters';
import { startApp } from '@/lib/start-app';
import { paneStorage } from './pane-storage';
import { relayRadio } from './relay-radio';

// A frame's name outlives navigation and reloads. A window of its own has none.
const pane = window.name;
const storage = pane ? paneStorage(pane, deviceAdapters.storage) : deviceAdapters.storage;

startApp({ ...deviceAdapters, storage, radio: relayRadio });
