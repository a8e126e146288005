import { expect } from 'vitest';
import { test } from './fixtures';

const upload = (owner, text, query = '') =>
  owner.send('POST', `/staff/import${query}`, Buffer.from(text));
const names = async (owner) => (await owner.api.listStaff()).items.map((person) => person.name);

test('a preview stores nothing, and the same file twice adds nobody twice', async ({ owner }) => {
  const file = 'Name,Rate,Daily norm\nAna,18.5,6\nBob,20,\n olivia ,9,';
  expect((await upload(owner, file, '?dryRun=true')).body.items).toMatchObject([
    { name: 'Ana', hourlyRate: 18.5, overtimeMultiplier: 1.5, dailyNormHours: 6, onTeam: false },
    { name: 'Bob', dailyNormHours: 8 },
    { row: 4, onTeam: true },
  ]);
  expect(await names(owner)).toEqual(['Olivia']);
  await Promise.all([upload(owner, file), upload(owner, file)]);
  expect(await names(owner)).toEqual(['Ana', 'Bob', 'Olivia']);
});

test('one bad row stops them all, and each is named', async ({ owner }) => {
  const { status, body } = await upload(
    owner,
    'Name,Rate\nAna,18\nBob,lots\n,12\nana,19\nCy,18,50',
  );
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    'row.3': 'Rate “lots”: Enter a number.',
    'row.4': 'Name: Enter a name.',
    'row.5': expect.stringContaining('Row 2 has the same name'),
    'row.6': expect.stringContaining('more cells than there are headings'),
  });
  expect(await names(owner)).toEqual(['Olivia']);
});

test('a company stops at 10,000 staff', async ({ bakery, owner }) => {
  const fileOf = (count) =>
    `Name,Rate\n${Array.from({ length: count }, (_, n) => `Baker ${n},18`).join('\n')}`;
  expect(await upload(owner, fileOf(10_000))).toMatchObject({
    status: 400,
    body: { code: 'team_full' },
  });
  expect((await upload(owner, fileOf(9999))).status).toBe(200);
  await expect(bakery.add('One more')).rejects.toMatchObject({ code: 'team_full' });
});
