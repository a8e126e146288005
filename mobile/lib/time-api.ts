import { readTimes, showTimes, type EntryTimes } from '@tallyshift/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { BY_CURSOR } from './api/cursor-paging';
import { CallFailure } from './api/failure';
import { changedTimes, type TypedEntry } from './time/entry-form';
import type { TimeSelection } from './time/period-choice';

export const entriesQuery = (api: Api, selection: TimeSelection) =>
  infiniteQueryOptions({
    queryKey: ['entries', selection],
    queryFn: ({ pageParam }) =>
      api.listEntries({ query: { ...selection, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
    // Everyone's entries would crowd the user's own out of the device's storage.
    meta: { transient: !selection.staffId },
  });

export const anyEntryQuery = (api: Api) =>
  queryOptions({
    queryKey: ['any-entry'],
    queryFn: async () => (await api.listEntries({ query: { limit: 1 } })).items.length > 0,
  });

export const deletionsQuery = (api: Api, selection: Partial<TimeSelection>) =>
  infiniteQueryOptions({
    queryKey: ['deletions', selection],
    queryFn: ({ pageParam }) =>
      api.listDeletions({ query: { ...selection, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
  });

/** An entry with its history. A deleted one has only the history. */
export const entryRecordQuery = (api: Api, id: string) =>
  queryOptions({
    queryKey: ['entry', id],
    async queryFn() {
      const { items: history } = await api.getEntryHistory({ params: { id } });
      const deleted = history.at(-1)?.action === 'deleted';
      return { history, entry: deleted ? null : await api.getEntry({ params: { id } }) };
    },
  });

/** `stored` lists all that the entry may hold by now. */
export async function saveEntryEdit(api: Api, id: string, stored: EntryTimes[], typed: TypedEntry) {
  const { times, editReason = 'Changed while it was being saved' } = typed;
  const changes = stored.reduce((all, before) => ({ ...all, ...changedTimes(before, times) }), {});
  await api.editEntry({ params: { id }, body: { ...changes, editReason } });
}

/** Whether an entry's last change was kept with another reason than this one. */
export async function lacksReason(api: Api, id: string, reason?: string) {
  if (!reason) return false;
  return (await api.getEntryHistory({ params: { id } })).items.at(-1)?.reason !== reason;
}

/** A try whose answer was lost may have been stored, and the form changed since. The form wins. */
export async function saveNewEntry(
  api: Api,
  id: string,
  typed: TypedEntry,
  superseded: TypedEntry[],
) {
  const { times, ...rest } = typed;
  const saved = await api.createEntry({ body: { id, ...rest, ...showTimes(times) } });
  if (saved.staffId !== typed.staffId) {
    const message = `An earlier try already saved this entry for ${saved.staffName}. Delete it if that is wrong.`;
    throw new CallFailure(409, { code: 'id_in_use', message, fields: { staffId: message } });
  }
  const stored = readTimes(saved);
  const moved = Object.keys(changedTimes(stored, times)).length > 0;
  if (moved || (superseded.length > 0 && (await lacksReason(api, id, typed.editReason))))
    await saveEntryEdit(api, id, [stored], typed);
}

/** Safe to repeat: an entry that is gone counts as deleted. */
export const removeEntry = (api: Api, id: string, editReason: string) =>
  api.deleteEntry({ params: { id }, query: { editReason } }).catch((error: unknown) => {
    if (!(error instanceof CallFailure && error.code === 'not_found')) throw error;
  });
