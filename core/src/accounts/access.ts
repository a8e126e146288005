import { Refusal } from '../refusal';
import type { Perms } from '../team/api';
import type { Person } from '../team/person';
import type { Company, User } from './api';

export interface Member {
  company: Company;
  person: Person;
}

export interface UserCaller {
  kind: 'user';
  signInId: string;
  user: User;
  member: Member | null;
}

export interface RecorderCaller {
  kind: 'recorder';
  recorderId: string;
  company: Company;
}

export type Caller = UserCaller | RecorderCaller;

export type MemberCaller = UserCaller & Member;

/** For each level of access, what is known about a caller who has it. */
export interface Admitted {
  public: null;
  /** Any valid token, a recorder's too. */
  token: Caller;
  /** A user, in a company or not. */
  user: UserCaller;
  member: MemberCaller;
  time: MemberCaller;
  owner: MemberCaller;
  /** A recorder, or someone who manages time. */
  door: RecorderCaller | MemberCaller;
}

export type Access = keyof Admitted;

type Role = { isOwner: boolean; perms: Perms };

export const manages = (role: Role, module: keyof Perms): boolean =>
  role.isOwner || role.perms[module];

export const seesAllPay = (role: Role): boolean =>
  manages(role, 'time') || manages(role, 'schedule');

export const managesAnything = (role: Role): boolean => seesAllPay(role) || manages(role, 'leave');

function check(access: Access, caller: Caller | null): Admitted[Access] {
  if (access === 'public') return null;
  if (!caller) throw new Refusal('signed_out');
  if (access === 'token') return caller;
  if (caller.kind === 'recorder') {
    if (access === 'door') return caller;
    throw new Refusal('no_access');
  }
  if (access === 'user') return caller;
  if (!caller.member) throw new Refusal('no_company');
  const { person } = caller.member;
  if (person.archivedAt !== null) throw new Refusal('archived');
  const time = manages(person, 'time');
  const granted = { member: true, time, door: time, owner: person.isOwner };
  if (!granted[access]) throw new Refusal('no_access');
  return { ...caller, ...caller.member };
}

/** Lets a caller through to an endpoint, or refuses with 401 or 403. */
export const admit = <Level extends Access>(access: Level, caller: Caller | null) =>
  check(access, caller) as Admitted[Level];

/** Whose time a read covers: one person's id, or undefined for everyone's. */
export function timeScope(viewer: Person, staffId: string | undefined): string | undefined {
  if (manages(viewer, 'time')) return staffId;
  if (staffId && staffId !== viewer.id) throw new Refusal('no_access');
  return viewer.id;
}

/** Someone who was archived may move on to another company. */
export function checkFreeToJoin({ member }: UserCaller) {
  if (member?.person.archivedAt === null) throw new Refusal('already_in_company');
}
