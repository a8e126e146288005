// First, because Fast Refresh in a browser depends on it.
import '@expo/metro-runtime';
import { deviceAdapters } from '@/lib/device/device-adapters';
import { startApp } from '@/lib/start-app';
import { isPane } from '../stage/panes';
import { signInOnFirstVisit } from './first-visit';
import { paneStorage } from './pane-storage';
import { relayRadio } from './relay-radio';

const adapters = { ...deviceAdapters, radio: relayRadio };

// A frame's name outlives navigation and reloads.
const pane = window.name;

if (isPane(pane)) {
  adapters.storage = paneStorage(pane, adapters.storage);
  void signInOnFirstVisit(pane, adapters)
    .catch((error: Error) => console.warn(`The demo's sign-in failed. ${error.message}`))
    .then(() => startApp(adapters));
} else {
  startApp(adapters);
}
