import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectRefusal, idsOf, MARCH, pagesOf, test } from './fixtures';

test('a new person is invited, with the usual terms and no permissions', async ({
  bakery,
  owner,
}) => {
  const bob = await owner.api.createStaff({ name: ' Bob ', hourlyRate: '18,50' });
  expect(bob).toMatchObject({
    companyId: bakery.company.id,
    userId: null,
    name: 'Bob',
    hourlyRate: 18.5,
    overtimeMultiplier: 1.5,
    dailyNormHours: 8,
    perms: { time: false, schedule: false, leave: false },
    isOwner: false,
    status: 'invited',
    inviteCode: null,
  });
  expect(bob).not.toHaveProperty('pushTokens');
  expect(await owner.api.getStaff({ id: bob.id })).toEqual(bob);
});

test('a person sent twice is stored once', async ({ bakery, owner }) => {
  const id = randomUUID();
  const first = await bakery.add('Bob', { id });
  expect(await bakery.add('Robert', { id })).toEqual(first);
  expect(idsOf(await owner.api.listStaff())).toEqual([id, owner.id]);
});

test.for([
  ['name', ['a', 'a'.repeat(100)], ['', 'a'.repeat(101)]],
  ['hourlyRate', [0, 16.1234, 10_000_000], [-0.01, 16.12345, 10_000_000.01, 'twenty', null]],
  ['overtimeMultiplier', [1, 10], [0.99, 10.01]],
  ['dailyNormHours', [0.25, 24], [0, 24.01]],
])(
  '%s is kept within its limits and refused past them',
  async ([field, good, bad], { bakery, owner }) => {
    for (const value of good)
      expect((await bakery.add('Bob', { [field]: value }))[field]).toBe(value);
    for (const value of bad) {
      await expectRefusal(bakery.add('Bob', { [field]: value }), 400, field);
      await expectRefusal(owner.api.changeStaff({ id: owner.id, [field]: value }), 400, field);
    }
  },
);

test('a change keeps what it does not name, and cannot make an owner', async ({
  bakery,
  owner,
}) => {
  const bob = await bakery.add('Bob', { perms: { leave: true }, isOwner: true });
  const changed = await owner.api.changeStaff({ id: bob.id, perms: { time: true }, isOwner: true });
  expect(changed).toEqual({
    ...bob,
    isOwner: false,
    perms: { time: true, schedule: false, leave: true },
  });
});

test('the list goes by name, and paging misses no namesake', async ({ bakery, owner }) => {
  for (const name of ['Sam', 'Zoe', 'Sam', 'bea', 'Sam']) await bakery.add(name);
  const pages = await pagesOf((cursor) => owner.api.listStaff({ limit: 3, cursor }));
  expect(pages.map((page) => page.map((person) => person.name))).toEqual([
    ['bea', 'Olivia', 'Sam'],
    ['Sam', 'Sam', 'Zoe'],
  ]);
  expect(new Set(pages.flat().map((person) => person.id)).size).toBe(6);
});

test('the list holds archived people only when asked for them', async ({ bakery, owner, ana }) => {
  const [bob, cy] = [await bakery.add('Bob'), await bakery.add('Cy')];
  await owner.api.archiveStaff({ id: cy.id });
  const listed = async (status?) => idsOf(await owner.api.listStaff({ status }));
  expect(await listed()).toEqual([ana.id, bob.id, owner.id]);
  expect(await listed('linked')).toEqual([ana.id, owner.id]);
  expect(await listed('invited')).toEqual([bob.id]);
  expect(await listed('archived')).toEqual([cy.id]);
});

test('a raise holds from today and leaves earlier days alone', async ({ bakery, owner, ana }) => {
  await bakery.typeEntry(ana, '2026-03-01 09:00', '17:00');
  await bakery.typeEntry(ana, '2026-03-02 09:00', '17:00');
  expect((await owner.api.changeStaff({ id: ana.id, hourlyRate: 25 })).hourlyRate).toBe(25);
  expect((await owner.api.getReport(MARCH)).totals.pay).toBe(160 + 200);
  await owner.api.changeStaff({ id: ana.id, hourlyRate: 30, termsFrom: '2026-02-01' });
  expect((await owner.api.getReport(MARCH)).totals.pay).toBe(240 + 240);
});

test('a planned raise waits for its date and survives a resent form', async ({
  backend,
  bakery,
  owner,
}) => {
  const { id } = await bakery.add('Bob');
  const planned = await owner.api.changeStaff({ id, hourlyRate: 25, termsFrom: '2026-03-09' });
  expect(planned.hourlyRate).toBe(20);
  await owner.api.changeStaff({ id, name: 'Robert', hourlyRate: 20 });
  backend.clock.set(bakery.at('2026-03-08 23:59'));
  expect((await owner.api.getStaff({ id })).hourlyRate).toBe(20);
  backend.clock.advance(60);
  expect((await owner.api.getStaff({ id })).hourlyRate).toBe(25);
});

test('an archived person loses access, stays in reports and can be restored', async ({
  bakery,
  owner,
  ana,
}) => {
  const entry = await bakery.typeEntry(ana, '2026-03-01 09:00', '17:00');
  await owner.api.archiveStaff({ id: ana.id });
  await expectRefusal(ana.api.listEntries(), 403);
  expect((await owner.api.getReport(MARCH)).people).toMatchObject([{ name: 'Ana', pay: 160 }]);
  expect((await owner.api.restoreStaff({ id: ana.id })).status).toBe('linked');
  expect(idsOf(await ana.api.listEntries())).toEqual([entry.id]);
});

test('an archived person can start a company of their own', async ({ owner, ana }) => {
  await owner.api.archiveStaff({ id: ana.id });
  await ana.api.createCompany({ name: 'Ana’s' });
  expect(await owner.api.restoreStaff({ id: ana.id })).toMatchObject({
    status: 'invited',
    userId: null,
  });
  expect((await ana.api.getMe()).company.name).toBe('Ana’s');
});

test('the owner can be neither archived nor unlinked', async ({ owner }) => {
  await expectRefusal(owner.api.archiveStaff({ id: owner.id }), 409);
  await expectRefusal(owner.api.unlinkStaff({ id: owner.id }), 409);
});
