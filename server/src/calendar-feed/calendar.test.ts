import ICAL from 'ical.js';
import { expect } from 'vitest';
import { test } from '../../../test/contract/planning';

test('a feed holds the person’s own shifts and leave, and its text stays text', async ({
  bakery,
  visitor,
  owner,
  ana,
  rota,
}) => {
  await owner.api.changeCompany({ id: bakery.company.id, name: 'Bakery\r\nBEGIN:VEVENT' });
  await owner.api.changeShiftType({ id: rota.night.id, name: 'Ovens; 夜, a\\b\nEND:VEVENT' });
  await rota.plan(ana, rota.night, 7);
  await rota.plan(ana, rota.vacation, 9);
  await rota.plan(ana, rota.dayOff, 10);
  await rota.plan(owner, rota.day, 3);

  const { body, headers } = await visitor.send('GET', (await ana.api.renewFeed()).path);
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  const events = new ICAL.Component(ICAL.parse(String(body)))
    .getAllSubcomponents('vevent')
    .map((part) => new ICAL.Event(part));
  expect(
    events.map((event) => [event.summary, String(event.startDate), String(event.endDate)]),
  ).toEqual([
    ['Ovens; 夜, a\\b END:VEVENT', '2026-03-08T03:00:00Z', '2026-03-08T10:00:00Z'],
    ['Vacation', '2026-03-09', '2026-03-10'],
  ]);
});

test.for([
  ['renewed', ({ ana }) => ana.api.renewFeed()],
  ['ended', ({ ana }) => ana.api.endFeed()],
  ['that of someone archived', ({ owner, ana }) => owner.api.archiveStaff({ id: ana.id })],
  ['that of someone unlinked', ({ owner, ana }) => owner.api.unlinkStaff({ id: ana.id })],
])('an address stops working once it is %s', async ([, end], { visitor, owner, ana }) => {
  const { path } = await ana.api.renewFeed();
  expect(await ana.api.getFeed()).toEqual({ path });
  await end({ owner, ana });
  expect((await visitor.send('GET', path)).status).toBe(404);
});
