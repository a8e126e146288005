import type { Roster } from '@tallyshift/core';
import { createStore } from 'zustand';
import type { DeviceStorage } from '@/lib/adapters';
import type { DeskState } from '@/lib/recorder/tap-desk';
import { keptStore } from './kept-store';

export interface RecorderSetup {
  name: string;
  camera: boolean;
  company: Roster['company'];
}

/** How this device was last set up as a recorder. It outlives leaving, as unsent taps do. */
export const openRecorderStore = ({ plain }: DeviceStorage) =>
  keptStore<{ setup: RecorderSetup | null }>(plain, 'door.setup.v1', { setup: null });

export const createDeskStore = (company: Roster['company']) =>
  createStore<DeskState>(() => ({ company, notice: null, waiting: 0, link: 'online' }));
