import { LIMITS, type NewStaff, type Staff } from '@tallyshift/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { allPages } from './api/all-pages';
import type { Api } from './api/client';
import { changedFields } from './changed-fields';

const STAFF_KEY = ['staff'];

export const everyoneQuery = (api: Api) =>
  queryOptions({
    queryKey: STAFF_KEY,
    async queryFn() {
      const read = (status?: 'archived') =>
        allPages((page) => api.listStaff({ query: { ...page, status } }));
      return (await Promise.all([read(), read('archived')])).flat();
    },
  });

/** Shows a record that the server has just confirmed, ahead of the whole list being read again. */
export function rememberStaff(queryClient: QueryClient, saved: Staff) {
  queryClient.setQueryData<Staff[]>(STAFF_KEY, (everyone) =>
    everyone?.every(({ id }) => id !== saved.id)
      ? [...everyone, saved]
      : everyone?.map((person) => (person.id === saved.id ? saved : person)),
  );
}

/** A second try is answered with what the first one stored, so anything retyped since is sent after it. */
export async function addPerson(api: Api, values: NewStaff, id: string) {
  const stored = await api.createStaff({ body: { ...values, id } });
  const { perms = {}, ...details } = values;
  const retyped = { ...changedFields(stored, details), ...changedFields(stored.perms, perms) };
  return Object.keys(retyped).length > 0
    ? api.changeStaff({ params: { id }, body: { ...values, termsFrom: LIMITS.firstDate } })
    : stored;
}
