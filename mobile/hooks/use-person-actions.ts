import type { Perms, Staff } from '@tallyshift/core';
import { rememberStaff } from '@/lib/team-api';
import { useServices } from './use-services';
import { useWrite } from './use-write';

/** What the owner can do to a person in one press. */
export function usePersonActions(person: Staff) {
  const { api, queryClient } = useServices();
  const params = { id: person.id };
  const remember = { onSuccess: (saved: Staff) => rememberStaff(queryClient, saved) };
  return {
    invite: useWrite(
      async (): Promise<Staff> => ({ ...person, ...(await api.inviteStaff({ params })) }),
      remember,
    ),
    unlink: useWrite(() => api.unlinkStaff({ params }), remember),
    archive: useWrite(
      () => api.archiveStaff({ params }).then((): Staff => ({ ...person, status: 'archived' })),
      remember,
    ),
    restore: useWrite(() => api.restoreStaff({ params }), remember),
    permit: useWrite(
      (perms: Partial<Perms>) => api.changeStaff({ params, body: { perms } }),
      remember,
    ),
  };
}
