import { router } from 'expo-router';

export type EditorParams = {
  /** The entry to edit. Without it, the next three start a new one. */
  id?: string;
  staffId?: string;
  date?: string;
  start?: string;
  /** An item of Needs review that saving takes off the list. */
  settles?: string;
};

export const openEntry = (id: string) => router.push({ pathname: '/entry/[id]', params: { id } });

export const openEntryEditor = (params: EditorParams) =>
  router.push({ pathname: '/entry-editor', params });
