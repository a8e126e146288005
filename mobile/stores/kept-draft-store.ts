import type { DeviceStorage } from '@/lib/adapters';
import type { PackedChanges } from '@/lib/schedule/packed-changes';
import { keptStore } from './kept-store';

interface KeptDraft {
  /** The staff id of whoever planned it. */
  plannerId: string | null;
  changes: PackedChanges;
}

export const NO_KEPT_DRAFT: KeptDraft = { plannerId: null, changes: [] };

/** The grid's unsaved changes. A phone may close the app at any time, such as during a call. */
export const openKeptDraftStore = ({ plain }: DeviceStorage) =>
  keptStore(plain, 'schedule-draft', NO_KEPT_DRAFT);
