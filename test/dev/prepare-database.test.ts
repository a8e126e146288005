import { expect, onTestFinished, test, vi } from 'vitest';
import { withConnection } from '../../dev/database';
import { loginOf } from '../../dev/demo/logins';
import { createIfMissing, seedOnce } from '../../dev/run/prepare-database';
import { openCompany } from '../../dev/scenario';
import { createScratchDatabase } from '../support/scratch-database';

async function scratch() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database;
}

const companiesIn = async (url) =>
  (
    await withConnection(url, (db) => db.query('select name from companies order by name'))
  ).rows.map((row) => row.name);

const demoNamed = (name) => (backend) => openCompany(backend, { name, owner: loginOf('Olivia') });

const cutShort = (seed) => (backend) => seed(backend).then(() => Promise.reject(new Error('Cut')));

test('the first run creates and seeds the database, and the second keeps it', async () => {
  const { url, drop } = await scratch();
  await drop();
  for (const name of ['First', 'Second']) {
    await createIfMissing(url);
    expect(await seedOnce(url, demoNamed(name))).toBe(true);
  }
  expect(await companiesIn(url)).toEqual(['First']);
});

test('a seed that was cut short is done again from nothing', async () => {
  const { url } = await scratch();
  await expect(seedOnce(url, cutShort(demoNamed('Half')))).rejects.toThrow('Cut');
  await seedOnce(url, demoNamed('Whole'));
  expect(await companiesIn(url)).toEqual(['Whole']);
});

test('a database with anyone else’s account is neither seeded nor wiped', async () => {
  const { url } = await scratch();
  const someoneElse = (backend) => openCompany(backend, { name: 'Real' });
  await expect(seedOnce(url, cutShort(someoneElse))).rejects.toThrow('Cut');
  const seed = vi.fn();
  expect(await seedOnce(url, seed)).toBe(false);
  expect(seed).not.toHaveBeenCalled();
  expect(await companiesIn(url)).toEqual(['Real']);
});
