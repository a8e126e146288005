import { endpoints } from '@tallyshift/core';
import { expect } from 'vitest';
import { clientOf, openCompany, signUp } from '../../dev/scenario';
import { test } from './fixtures';
import { BOBS_SECRETS, furnishCompany, ROLES, ROUTE_TABLE, sendTo } from './route-table';

const SEE_PAY = ['owner', 'time delegate', 'schedule delegate'];
const HASHES = 'argon2|(Hash|_hash|pushTokens)"';

const CAST = {
  owner: (world) => world.owner,
  'time delegate': (world) => world.hire('Tim', { perms: { time: true } }),
  'schedule delegate': (world) => world.hire('Sam', { perms: { schedule: true } }),
  'leave delegate': (world) => world.hire('Lea', { perms: { leave: true } }),
  employee: (world) => world.hire('Emma'),
  recorder: (world) => world.recorder,
  'signed out': (_, backend) => clientOf(backend.wire),
  'no company': (_, backend) => signUp(backend),
  'another company’s owner': async (_, backend) => (await openCompany(backend)).owner,
  async archived(world) {
    const leaver = await world.hire('Arne', { perms: { time: true, schedule: true, leave: true } });
    await world.owner.api.archiveStaff({ id: leaver.id });
    return leaver;
  },
};

/** A furnished company, whose people are cast when they are first needed. */
async function stage(backend) {
  const world = await furnishCompany(backend);
  const clients = {};
  return { world, as: async (role) => (clients[role] ??= await CAST[role](world, backend)) };
}

function expectedRefusal(role, name) {
  if (role === 'signed out') return 401;
  if (['recorder', 'no company', 'archived'].includes(role)) return 403;
  if (endpoints[name].access === 'user') return 409;
  // A notification exists only for the person that it is for.
  return role === 'another company’s owner' || name.endsWith('Notification') ? 404 : 403;
}

// Reads and refusals change nothing, so they all share the first of these companies.
let pristine, written;

test('the table has every route', () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(Object.keys(endpoints).sort());
});

test.for(Object.keys(ROUTE_TABLE))(
  '%s answers each role as the table says',
  async (name, { backend }) => {
    const [allowed, inputIn] = ROUTE_TABLE[name];
    const { method, status } = endpoints[name];
    const leaks = [];
    const tryOn = async ({ world, as }, role) => {
      const client = await as(role);
      const reply = await sendTo(client, name, await inputIn(world, client, backend));
      const secrets = [
        HASHES,
        role !== 'owner' && world.inviteCode,
        !SEE_PAY.includes(role) && BOBS_SECRETS.pay,
      ];
      leaks.push(
        ...secrets.filter(
          (secret) => secret && new RegExp(secret).test(JSON.stringify(reply.body)),
        ),
      );
      return reply.status;
    };
    // A write may spoil its company for the next, which is then tried in a fresh one.
    async function write(role) {
      const answer = written && (await tryOn(written, role).catch(() => undefined));
      return answer === status ? answer : tryOn((written = await stage(backend)), role);
    }

    pristine ??= await stage(backend);
    const expected = {};
    const answered = {};
    for (const role of ROLES) {
      expected[role] = allowed.includes(role) ? status : expectedRefusal(role, name);
      answered[role] = await (method !== 'GET' && allowed.includes(role)
        ? write(role)
        : tryOn(pristine, role));
    }
    expect(answered).toEqual(expected);
    expect(leaks).toEqual([]);
  },
);

test.for([
  { hidePayFromDelegates: false, seePay: SEE_PAY },
  { hidePayFromDelegates: true, seePay: ['owner'] },
])(
  'Bob’s pay reaches only $seePay, and no reply holds a secret',
  async ({ hidePayFromDelegates, seePay }, { backend }) => {
    const { world, as } = await stage(backend);
    await world.owner.api.changeCompany({ id: world.company.id, hidePayFromDelegates });
    const reads = Object.keys(ROUTE_TABLE).filter((name) => endpoints[name].method === 'GET');
    const heard = {};
    for (const role of ROLES) {
      heard[role] = '';
      for (const name of reads) {
        const input = await ROUTE_TABLE[name][1](world, await as(role), backend);
        for (const staffId of [input.staffId, undefined]) {
          heard[role] += JSON.stringify(
            (await sendTo(await as(role), name, { ...input, staffId })).body,
          );
        }
      }
    }
    const hearing = (secret) => ROLES.filter((role) => new RegExp(secret).test(heard[role]));
    expect(hearing(BOBS_SECRETS.pay)).toEqual(seePay);
    expect(hearing(BOBS_SECRETS.note)).toEqual(['owner', 'leave delegate']);
    expect(hearing(world.inviteCode)).toEqual(['owner']);
    expect(hearing(world.bob.email)).toEqual(['owner']);
    expect(hearing(`${HASHES}|${world.feedKey}|${world.bob.token}`)).toEqual([]);
  },
);
