import { endpoints } from '@tallyshift/core';
import { expect } from 'vitest';
import { MARCH } from './fixtures';
import { dateOf, test } from './leave-fixtures';

const NOTES = ['Knee surgery', 'Get well soon'];

// Everyone reads the list of types, which says nothing of who has them.
const CALLS = Object.entries(endpoints).filter(
  ([name]) => !['logout', 'listOffTypes'].includes(name),
);

/** Bob is on sick leave today, and has asked for more. */
async function sickColleague({ leave, bakery }) {
  const bob = await bakery.hire('Bob');
  const sick = { offTypeId: leave.idOf('Sick leave'), note: NOTES[0] };
  const { id } = await leave.ask(bob, 2, 4, sick);
  await bakery.owner.api.decideLeave({ id, status: 'approved', decisionNote: NOTES[1] });
  const pending = await leave.ask(bob, 9, 11, sick);
  return {
    staffId: bob.id,
    ids: [id, pending.id, bob.id, `${bob.id}_${dateOf(2)}`],
    type: [sick.offTypeId, 'Sick leave'],
    otherTypeId: leave.idOf('Vacation'),
  };
}

/** Asks every endpoint about Bob and about everyone, and names those that reply with a secret. */
async function callsRevealing(secrets, client, bob, calls = CALLS) {
  const revealing = new Set();
  for (const [name, { method, path, body }] of calls) {
    for (const id of body || path.includes(':id') ? bob.ids : [undefined]) {
      for (const whose of [{ staffId: bob.staffId }, {}]) {
        const input = { ...MARCH, year: '2026', ...whose };
        const reply = await client.send(
          method,
          `${path.replace(':id', id)}?${new URLSearchParams(input)}`,
          body && { ...input, id, offTypeId: bob.otherTypeId, status: 'cancelled', dryRun: true },
        );
        const text = JSON.stringify(reply.body ?? '');
        if (secrets.some((secret) => text.includes(secret))) revealing.add(name);
      }
    }
  }
  return [...revealing];
}

test('no reply gives an employee a colleague’s leave type or notes', async ({
  leave,
  bakery,
  ana,
}) => {
  const bob = await sickColleague({ leave, bakery });
  expect(await callsRevealing([...bob.type, ...NOTES], ana, bob)).toEqual([]);
});

test('someone who no longer approves leave learns no more than an employee', async ({
  leave,
  bakery,
  owner,
  dee,
}) => {
  const bob = await sickColleague({ leave, bakery });
  bob.ids.push(...(await dee.api.listNotifications()).items.map(({ id }) => id));
  await owner.api.changeStaff({ id: dee.id, perms: { leave: false } });
  expect(await callsRevealing([...bob.type, ...NOTES], dee, bob)).toEqual([]);
});

test('no reply gives the notes to a delegate for time and schedule', async ({ leave, bakery }) => {
  const sam = await bakery.hire('Sam', { perms: { time: true, schedule: true } });
  expect(await callsRevealing(NOTES, sam, await sickColleague({ leave, bakery }))).toEqual([]);
});

test('the same questions do tell an approver', async ({ leave, bakery, dee }) => {
  const bob = await sickColleague({ leave, bakery });
  const reads = CALLS.filter(([, { method }]) => method === 'GET');
  expect(await callsRevealing(NOTES, dee, bob, reads)).toEqual(['listLeave', 'getLeave']);
  expect(await callsRevealing(bob.type, dee, bob, reads)).toEqual(
    expect.arrayContaining(['listCells', 'getCell', 'getLeaveCalendar', 'listBalances']),
  );
});
