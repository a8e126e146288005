import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { expect, onTestFinished } from 'vitest';
import { withConnection } from '../../../dev/database';
import { test } from '../../../test/contract/fixtures';
import { furnishCompany } from '../../../test/contract/route-table';
import { connect } from '../database/connect';
import { startCompanyData } from './company-data';

const query = ({ databaseUrl }, text) =>
  withConnection(databaseUrl, (client) => client.query(text));

const tablesIn = (zip) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [
      name.replace('.json', ''),
      JSON.parse(strFromU8(bytes)),
    ]),
  );

const download = async ({ company, owner }) =>
  tablesIn(await owner.api.downloadCompanyData({ id: company.id, password: owner.password }));

/** Starts downloads that share a single connection. */
function starterFor(backend, { company }) {
  const { db } = connect(backend.databaseUrl, 1);
  onTestFinished(() => db.destroy());
  return () => startCompanyData(db, company.id);
}

/** More than any buffer holds, in a table that is written before the staff. */
const addBulk = (backend, { company, owner }) =>
  query(
    backend,
    `insert into notifications (company_id, staff_id, kind, ref_id, title, text, parts, sent_at)
    select '${company.id}', '${owner.id}', 'schedule', n, md5(n::text), sha512(n::text::bytea), '[]', now()
    from generate_series(1, 20500) n`,
  );

test('the download has this company’s rows, and no secret or other company', async ({
  backend,
}) => {
  const [world, rival] = [await furnishCompany(backend), await furnishCompany(backend)];
  const name = '=1+1 "<b>x</b>"\nZoë';
  await world.add(name);
  await world.tap(world.bob, '09:00');
  const tables = await download(world);

  expect(tables.companies).toMatchObject([{ id: world.company.id, name: 'Bakery' }]);
  expect(tables.staff.map((row) => row.name).sort()).toEqual([name, 'Bob', 'Nia', 'Olivia']);
  expect(tables.taps).toMatchObject([
    { staff_id: world.bob.id, seen_at: '2026-03-02T14:00:00+00:00' },
  ]);
  expect(tables.time_entries).toHaveLength(3);
  expect(tables.leave_requests).toMatchObject([{ note: 'Dentist' }]);
  expect(tables).not.toHaveProperty('users');
  const text = JSON.stringify(tables);
  for (const secret of [world.inviteCode, world.feedKey, 'argon2', '\\\\x', rival.company.id])
    expect(text).not.toContain(secret);
});

test('a table that a later version adds is in it, less its secrets', async ({
  backend,
  bakery,
}) => {
  await query(
    backend,
    `create table bonuses (company_id uuid, amount int, api_token text, seed bytea);
    insert into bonuses values ('${bakery.company.id}', 50, 'a', 'b')`,
  );
  expect((await download(bakery)).bonuses).toEqual([{ company_id: bakery.company.id, amount: 50 }]);
});

test('what is written during a download is not in it', async ({ backend, bakery }) => {
  await addBulk(backend, bakery);
  const chunks = [];
  for await (const chunk of await starterFor(backend, bakery)())
    if (chunks.push(chunk) === 1) await bakery.add('Latecomer');
  const tables = tablesIn(Buffer.concat(chunks));
  expect(tables.notifications).toHaveLength(20_500);
  expect(tables.staff).toMatchObject([{ name: 'Olivia' }]);
});

test('an abandoned download gives its connection back', async ({ backend, bakery }) => {
  await addBulk(backend, bakery);
  const start = starterFor(backend, bakery);
  (await start()).destroy();
  let bytes = 0;
  for await (const chunk of await start()) if ((bytes += chunk.length) > 100_000) break;
  expect(tablesIn(await buffer(await start())).staff).toHaveLength(1);
});

test('deleting a company leaves no row of it, and every row of another', async ({ backend }) => {
  const [world, rival] = [await furnishCompany(backend), await furnishCompany(backend)];
  const { api, password } = world.owner;
  await world.recorder.api.sendTap({ token: world.tokenOf(world.bob) });
  await api.decideLeave({ id: world.leave.id, status: 'approved' });
  await api.decideCorrection({ id: world.correction.id, status: 'accepted' });
  const before = await download(rival);
  await api.eraseCompany({ id: world.company.id, password });
  const left = tablesIn(await buffer(await starterFor(backend, world)()));
  expect(Object.values(left).flat()).toEqual([]);
  expect(await download(rival)).toEqual(before);
});
