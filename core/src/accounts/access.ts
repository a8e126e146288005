import { Refusal } from '../refusal';
import type { Perms } from '../team/api';
import type { Person } from '../team/person';
import type { User } from './api';
import type { Company } from './company-api';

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

interface RecorderCaller {
  kind: 'recorder';
  recorderId: string;
  /** The staff id of whoever set it up. */
  createdBy: string;
  company: Company;
}

/** A sign-in that was traded for a recorder's token. It can only ask for that token again. */
interface TradedSignIn {
  kind: 'traded';
  recorderId: string;
  company: Company;
}

export type Caller = UserCaller | RecorderCaller | TradedSignIn;

export type MemberCaller = UserCaller & Member;

/** For each level of access, what is known about a caller who has it. */
export interface Admitted {
  public: null;
  /** Any valid token, a recorder's too. */
  token: UserCaller | RecorderCaller;
  /** A user, in a company or not. */
  user: UserCaller;
  member: MemberCaller;
  time: MemberCaller;
  schedule: MemberCaller;
  /** Someone who manages the schedule or leave. */
  planner: MemberCaller;
  owner: MemberCaller;
  /** A recorder, or someone who manages time. */
  door: RecorderCaller | MemberCaller;
  /** Someone who manages time, also after trading their sign-in for a recorder's token. */
  trade: MemberCaller | TradedSignIn;
}

export type Access = keyof Admitted;

export type Module = keyof Perms;

type Role = { isOwner: boolean; perms: Perms };

/** Whether someone manages any of these modules. */
export const manages = (role: Role, ...modules: Module[]): boolean =>
  role.isOwner || modules.some((module) => role.perms[module]);

export const managesAnything = (role: Role): boolean => manages(role, 'time', 'schedule', 'leave');

/** A permission for a module that is switched off grants nothing. */
export const withPermsInForce = <Who extends Role>(who: Who, { modules }: Company): Who => {
  const inForce = (module: Module) => who.perms[module] && modules[module];
  return {
    ...who,
    perms: { time: inForce('time'), schedule: inForce('schedule'), leave: inForce('leave') },
  };
};

/** The one place that decides who sees whose pay, in lists, reports and files alike. */
export const seesPayOf = (
  { person, company }: { person: Role & { id: string }; company: Company },
  staffId: string,
): boolean =>
  person.id === staffId ||
  (company.hidePayFromDelegates ? person.isOwner : manages(person, 'time', 'schedule'));

/** Takes the pay out of a person's row, unless the viewer may see it. */
export const guardPay = <Row extends { staffId: string; pay?: number }>(
  viewer: Member,
  row: Row,
): Row => (seesPayOf(viewer, row.staffId) ? row : { ...row, pay: undefined });

function checkRole(access: Access, caller: Caller | null): Admitted[Access] {
  if (access === 'public') return null;
  if (caller?.kind === 'traded' && access === 'trade') return caller;
  if (!caller || caller.kind === 'traded') throw new Refusal('signed_out');
  if (access === 'token') return caller;
  if (caller.kind === 'recorder') {
    if (access === 'door') return caller;
    throw new Refusal('no_access');
  }
  if (access === 'user') return caller;
  if (!caller.member) throw new Refusal('no_company');
  const { company } = caller.member;
  const person = withPermsInForce(caller.member.person, company);
  if (person.archivedAt !== null) throw new Refusal('archived');
  const granted = {
    member: true,
    time: manages(person, 'time'),
    door: manages(person, 'time'),
    trade: manages(person, 'time'),
    schedule: manages(person, 'schedule'),
    planner: manages(person, 'schedule', 'leave'),
    owner: person.isOwner,
  };
  if (!granted[access]) throw new Refusal('no_access');
  return { ...caller, company, person };
}

/** Lets a caller through to an endpoint, or refuses with 401 or 403. */
export function admit<Level extends Access>(
  { access, modules }: { access: Level; modules?: Module[] },
  caller: Caller | null,
) {
  const admitted = checkRole(access, caller);
  const isOn = (module: Module) =>
    admitted && 'company' in admitted && admitted.company.modules[module];
  if (modules && !modules.some(isOn)) throw new Refusal('module_off');
  return admitted as Admitted[Level];
}

/** Whose records a read covers: one person's id, or undefined for everyone's. */
export type Scope = (viewer: Person, staffId: string | undefined) => string | undefined;

const openTo =
  (...modules: Module[]): Scope =>
  (viewer, staffId) => {
    if (manages(viewer, ...modules)) return staffId;
    if (staffId && staffId !== viewer.id) throw new Refusal('no_access');
    return viewer.id;
  };

export const timeScope = openTo('time');
export const cellScope = openTo('schedule', 'leave');
export const leaveScope = openTo('leave');

/** Someone who was archived may move on to another company. */
export function checkFreeToJoin({ member }: UserCaller) {
  if (member?.person.archivedAt === null) throw new Refusal('already_in_company');
}
