import type { User } from '../accounts/api';
import type { IsoDate } from '../calendar/dates';
import { DAY, type Seconds } from '../calendar/instants';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { checkUnlocked, type Lock } from '../time/lock';
import type { NewStaff, Perms, StaffChange, StaffStatus } from './api';
import { changeTerms, firstTerms, USUAL_TERMS, type DatedTerms } from './terms';

/** A staff record as it is stored. `Staff` is what a given viewer sees of it. */
export interface Person {
  id: string;
  companyId: string;
  name: string;
  isOwner: boolean;
  perms: Perms;
  terms: DatedTerms[];
  workDays: number[] | null;
  account: { id: string; email: string } | null;
  invite: { code: string; expiresAt: Seconds } | null;
  archivedAt: Seconds | null;
}

type PersonKey = Pick<Person, 'id' | 'companyId'>;

export function statusOf(person: Person): StaffStatus {
  if (person.archivedAt !== null) return 'archived';
  return person.account ? 'linked' : 'invited';
}

export function checkTeamSize(count: number) {
  if (count > LIMITS.staffPerCompany) throw new Refusal('team_full');
}

export const newPerson = (key: PersonKey, input: NewStaff): Person => ({
  id: key.id,
  companyId: key.companyId,
  name: input.name,
  isOwner: false,
  perms: { time: false, schedule: false, leave: false, ...input.perms },
  terms: firstTerms(input),
  workDays: input.workDays ?? null,
  account: null,
  invite: null,
  archivedAt: null,
});

export const newOwner = (key: PersonKey, { id, email, name }: User): Person => ({
  ...newPerson(key, {
    name: name ?? [...email.slice(0, email.indexOf('@'))].slice(0, LIMITS.nameLength).join(''),
    hourlyRate: 0,
    ...USUAL_TERMS,
    perms: { time: true, schedule: true, leave: true },
  }),
  isOwner: true,
  account: { id, email },
});

export const changePerson = (person: Person, change: StaffChange, today: IsoDate): Person => ({
  ...person,
  name: change.name ?? person.name,
  perms: person.isOwner ? person.perms : { ...person.perms, ...change.perms },
  terms: changeTerms(person.terms, change, today),
  workDays: change.workDays === undefined ? person.workDays : change.workDays,
});

export function checkTermsUnlocked(company: Lock, { termsFrom }: StaffChange) {
  if (termsFrom) checkUnlocked(company, termsFrom, 'termsFrom');
}

export function archivePerson(person: Person, now: Seconds): Person {
  if (person.isOwner) throw new Refusal('owner_stays');
  return { ...person, archivedAt: person.archivedAt ?? now, invite: null };
}

export const restorePerson = (person: Person): Person => ({ ...person, archivedAt: null });

export function invitePerson(person: Person, code: string, now: Seconds) {
  if (person.archivedAt !== null) throw new Refusal('staff_archived');
  if (person.account) throw new Refusal('already_linked');
  return { ...person, invite: { code, expiresAt: now + LIMITS.inviteDays * DAY } };
}

export const openInvite = ({ invite }: Person, now: Seconds) =>
  invite && now < invite.expiresAt ? invite : null;

/** `invited` is the person who holds the code that the user entered, if anyone does. */
export function linkPerson(invited: Person | undefined, { id, email }: User, now: Seconds): Person {
  if (!invited || !openInvite(invited, now)) throw new Refusal('unknown_invite', { field: 'code' });
  return { ...invited, account: { id, email }, invite: null };
}

export function unlinkPerson(person: Person): Person {
  if (person.isOwner) throw new Refusal('owner_stays');
  return { ...person, account: null };
}
