import fc from 'fast-check';
import { expect, test } from 'vitest';
import { personPrintout } from '@/lib/pdf/person-printout';
import { printoutName } from '@/lib/pdf/printout';
import { teamPrintout } from '@/lib/pdf/team-printout';
import { withLooks } from '@/lib/schedule/type-looks';
import { openCompany } from '../../dev/scenario';
import { createFakeBackend } from '../fake/fake-backend';
import { openRota } from '../support/rota';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function bobsMarch() {
  const backend = createFakeBackend();
  const bakery = await openCompany(backend);
  const bob = await bakery.add('Bob');
  const rota = await openRota(bakery);
  await rota.plan(bob, { Morning: [2, 20], Night: [4], 'Sick leave': [9] });
  backend.clock.set(bakery.at('2026-03-10 08:00'));
  const [morning] = (await rota.readTypes()).shifts;
  await bakery.owner.api.changeShiftType({ id: morning.id, start: '07:00' });
  return {
    company: bakery.company,
    person: bob,
    staff: [bob],
    types: withLooks(await rota.readTypes()),
    cells: (await bakery.owner.api.listCells(MARCH)).items,
  };
}

const wordsOf = ({ html }) =>
  html.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');

const tagsOf = ({ html }) => html.match(/<\/?\w+/g);

test('a person’s page has each day’s own times, and the counts', async () => {
  const words = wordsOf(personPrintout(await bobsMarch(), MARCH, false));
  expect(words).toContain('2 Morning 6:00 AM – 2:00 PM 3 4 Night 9:00 PM – 6:00 AM next day');
  expect(words).toContain('20 Morning 7:00 AM – 2:00 PM');
  expect(words).toContain(
    'Shifts 3 Days off 1 Planned 23 h Overtime 1 h Morning 2 Night 1 Sick leave 1',
  );
});

test('pay is printed only when it is switched on and may be seen', async () => {
  const plan = await bobsMarch();
  const hidden = { ...plan, person: { ...plan.person, terms: undefined } };
  expect(wordsOf(personPrintout(plan, MARCH, true))).toContain('Estimated pay $630.00');
  expect(personPrintout(plan, MARCH, false).html).not.toMatch(/\$|pay/);
  expect(personPrintout(hidden, MARCH, true).html).not.toMatch(/\$|pay/);
});

test('the team’s page says "Off" for sick leave, and its key has a change of times', async () => {
  const printout = teamPrintout(await bobsMarch(), MARCH);
  expect(wordsOf(printout)).toContain('Bob M N Off M');
  expect(wordsOf(printout)).toContain('6:00 AM – 2:00 PM; from Mar 10, 7:00 AM – 2:00 PM');
  expect(printout.html).not.toMatch(/Sick|SL/);
});

test('the team’s page lists an archived person only in a month with their cells', async () => {
  const plan = await bobsMarch();
  const bob = { ...plan.person, status: 'archived' };
  const staff = [bob, { ...bob, id: 'other', name: 'Gone' }];
  const words = wordsOf(teamPrintout({ ...plan, staff }, MARCH));
  expect(words).toContain('Bob');
  expect(words).not.toContain('Gone');
});

test('no name adds a tag to a page', async () => {
  const plan = await bobsMarch();
  function printAllNamed(name) {
    const named = (thing) => ({ ...thing, name });
    const renamed = {
      ...plan,
      company: named(plan.company),
      person: named(plan.person),
      staff: plan.staff.map(named),
      types: withLooks({ shifts: plan.types.shifts.map(named), offs: plan.types.offs.map(named) }),
    };
    return [personPrintout(renamed, MARCH, true), teamPrintout(renamed, MARCH)].map(tagsOf);
  }
  const unit = fc.constantFrom('<b>', '</td>', '<script>', '<!--', '"', '&', '=1+1', '\n', 'x');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (name) => {
      expect(printAllNamed(name)).toEqual(printAllNamed('Plain'));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['Ana Lima', 'Schedule-Ana-Lima-2026-03'],
  ['=1+1', 'Schedule-1-1-2026-03'],
  ['<b>x</b>', 'Schedule-b-x-b-2026-03'],
  ['Line\nbreak', 'Schedule-Line-break-2026-03'],
  ['../../Zoë', 'Schedule-Zoë-2026-03'],
  ['प्रिया 王 Юля', 'Schedule-प्रिया-王-Юля-2026-03'],
  ['❤️', 'Schedule-2026-03'],
])('the file of %j is named %s', (name, expected) => {
  expect(printoutName(name, MARCH)).toBe(expected);
});

test('the longest name fits a file name', () => {
  expect(Buffer.byteLength(`${printoutName('𠮷'.repeat(100), MARCH)}.pdf`)).toBeLessThan(256);
});
