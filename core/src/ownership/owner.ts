import { Refusal } from '../refusal';
import type { Person } from '../team/person';

export function handOver(owner: Person, heir: Person) {
  if (heir.isOwner || !heir.account || heir.archivedAt !== null)
    throw new Refusal('unfit_owner', { field: 'staffId' });
  return {
    ownerId: heir.account.id,
    people: [
      { ...owner, isOwner: false },
      { ...heir, isOwner: true, perms: owner.perms },
    ],
  };
}

/** A company is never left without an owner. */
export function checkFreeToGo(person: Person) {
  if (person.isOwner) throw new Refusal('still_owner');
}
