import {
  checkFreeToGo,
  found,
  Refusal,
  type ownAccountEndpoints,
  type Seconds,
  type User,
} from '@tallyshift/core';
import { leaveCompany, dropSignIn } from './accounts';
import type { Handlers } from './handlers';
import type { Memory } from './memory';

/** A user, and the sign-in that they are calling from, if any. */
type Holder = { user: User; signInId?: string };

export const accountOf = (memory: Memory, { user }: Holder) =>
  found(memory.accounts.get(user.email));

export function checkOwnPassword(
  memory: Memory,
  holder: Holder,
  { password }: { password: string },
) {
  const account = accountOf(memory, holder);
  if (account.password !== password) throw new Refusal('wrong_own_password', { field: 'password' });
  return account;
}

const otherSignIns = (memory: Memory, { user, signInId }: Holder) =>
  [...memory.signIns].flatMap(([token, { id }]) =>
    id === user.id && token !== signInId ? token : [],
  );

function endOthers(memory: Memory, holder: Holder, now: Seconds) {
  for (const signInId of otherSignIns(memory, holder)) dropSignIn(memory, { signInId }, now);
}

export function storePassword(memory: Memory, holder: Holder, password: string, now: Seconds) {
  Object.assign(accountOf(memory, holder), { password, codes: [] });
  endOthers(memory, holder, now);
}

export const ownAccountHandlers: Handlers<typeof ownAccountEndpoints> = {
  getOwnAccount: ({ memory, caller }) => ({
    ...accountOf(memory, caller),
    email: caller.user.email,
    serverSendsMail: true,
    otherSignIns: otherSignIns(memory, caller).length,
  }),

  setMailCopies: ({ memory, caller, body }) => Object.assign(accountOf(memory, caller), body),

  replacePassword({ memory, caller, body, now }) {
    checkOwnPassword(memory, caller, body);
    storePassword(memory, caller, body.newPassword, now);
  },

  replaceAddress({ memory, caller, body }) {
    const account = checkOwnPassword(memory, caller, body);
    const { user } = account;
    if (body.email === user.email) return;
    if (memory.accounts.has(body.email)) throw new Refusal('address_taken', { field: 'email' });
    memory.accounts.delete(user.email);
    user.email = body.email;
    memory.accounts.set(user.email, { ...account, emailConfirmed: false, codes: [] });
    if (caller.member) caller.member.person.account = { id: user.id, email: user.email };
  },

  endOtherSignIns: ({ memory, caller, now }) => endOthers(memory, caller, now),

  eraseAccount({ memory, caller, body, now }) {
    const { user } = checkOwnPassword(memory, caller, body);
    if (caller.member) checkFreeToGo(caller.member.person);
    leaveCompany(memory, caller, now);
    endOthers(memory, { user }, now);
    memory.accounts.delete(user.email);
  },
};
