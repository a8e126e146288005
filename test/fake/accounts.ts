import {
  checkFreeToJoin,
  found,
  linkPerson,
  Refusal,
  showMe,
  type accountEndpoints,
  type Caller,
  type Seconds,
  type User,
  type UserCaller,
} from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handlers';
import { all, everybody, type Memory } from './memory';
import { retireKeys } from './taps';
import { unlink } from './team';

export function callerWith(memory: Memory, token: string): Caller | null {
  for (const { company, recorders } of all(memory.companies)) {
    for (const { id: recorderId, createdBy, ...held } of all(recorders)) {
      if (held.token === token) return { kind: 'recorder', recorderId, createdBy, company };
      if (held.token && held.tradedToken === token) return { kind: 'traded', recorderId, company };
    }
  }
  const user = memory.signIns.get(token);
  if (!user) return null;
  const person = everybody(memory).find(({ account }) => account?.id === user.id);
  const member = person ? { person, company: booksOf(memory, person).company } : null;
  return { kind: 'user', signInId: token, user, member };
}

const booksOf = (memory: Memory, person: { companyId: string }) =>
  found(memory.companies.get(person.companyId));

export function signIn(memory: Memory, user: User) {
  const token = randomUUID();
  memory.signIns.set(token, user);
  return { token };
}

export function dropSignIn(memory: Memory, { signInId }: { signInId: string }, now: Seconds) {
  memory.signIns.delete(signInId);
  const keys = all(memory.companies).flatMap((books) => books.keys);
  retireKeys(
    keys.filter((key) => key.signInId === signInId),
    now,
  );
}

export function leaveCompany(memory: Memory, { member }: UserCaller, now: Seconds) {
  if (member) unlink(booksOf(memory, member.person), member.person.id, now);
}

export const accountHandlers: Handlers<typeof accountEndpoints> = {
  register({ memory, body: { email, password, name = null } }) {
    if (memory.accounts.has(email)) throw new Refusal('email_in_use', { field: 'email' });
    const user = { id: randomUUID(), email, name };
    memory.accounts.set(email, {
      user,
      password,
      emailConfirmed: false,
      mailCopies: true,
      codes: [],
    });
    return signIn(memory, user);
  },

  login({ memory, body }) {
    const account = memory.accounts.get(body.email);
    if (account?.password !== body.password) throw new Refusal('wrong_password');
    return signIn(memory, account.user);
  },

  logout({ memory, caller, now }) {
    if (caller.kind === 'user') dropSignIn(memory, caller, now);
    else
      found(memory.companies.get(caller.company.id)?.recorders.get(caller.recorderId)).token = null;
  },

  getMe: ({ caller, now }) => showMe(caller.user, caller.member, now),

  redeemInvite({ memory, caller, body, now }) {
    checkFreeToJoin(caller);
    const invited = everybody(memory).find(({ invite }) => invite?.code === body.code);
    const person = linkPerson(invited, caller.user, now);
    leaveCompany(memory, caller, now);
    const { people, company } = booksOf(memory, person);
    people.set(person.id, person);
    return showMe(caller.user, { person, company }, now);
  },
};
