import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, onePerson, ZONE } from '../../../test/support/one-person';
import { PAY_CASES } from '../../../test/support/pay-cases';
import {
  changeCompany,
  changeTerms,
  countEntries,
  firstDateToLoad,
  HOUR,
  recount,
  rowPayer,
  sheetAround,
  toCents,
  toHours,
} from '..';

const sum = (entries, field) =>
  entries.reduce((total, entry) => total + entry[field], field === 'pay' ? 0n : 0);

test.each(PAY_CASES)(
  '$name',
  ({ entries, rate = 20, change, settings, dates, hours, overtime, pay, rows }) => {
    const { sheet, type, store } = onePerson({ hourlyRate: rate });
    for (const entry of entries) type(...entry);
    sheet.terms = changeTerms(sheet.terms, change ?? {}, '2026-12-31');
    sheet.company = changeCompany(sheet.company, settings ?? {}, at('12-31 12:00'));
    store(recount(sheet));

    expect(toHours(sum(sheet.entries, 'workedSeconds'))).toBe(hours);
    expect(toHours(sum(sheet.entries, 'overtimeSeconds'))).toBe(overtime);
    expect(Number(toCents(sum(sheet.entries, 'pay'))) / 100).toBe(pay);
    expect(sheet.entries.map((entry) => entry.pay).map(rowPayer())).toEqual(rows);
    if (dates) expect(sheet.entries.map((entry) => entry.workDate)).toEqual(dates);
  },
);

describe('the edges of a workday', () => {
  test.each([
    [
      'a gap just under 2 h joins the night',
      [
        ['03-02 20:00', '03-03 01:00'],
        ['03-03 02:59:59', '03-03 07:59:59'],
      ],
      ['02', '02'],
      2,
    ],
    [
      'a gap of 2 h begins the next date',
      [
        ['03-02 20:00', '03-03 01:00'],
        ['03-03 03:00', '03-03 08:00'],
      ],
      ['02', '03'],
      0,
    ],
    [
      'work that starts within 24 h stays in the stretch',
      [
        ['03-02 08:00', '03-03 07:00'],
        ['03-03 07:59', '03-03 08:59'],
      ],
      ['02', '02'],
      16,
    ],
    [
      'work that starts after 24 h begins another',
      [
        ['03-02 08:00', '03-03 07:00'],
        ['03-03 08:00', '03-03 09:00'],
      ],
      ['02', '03'],
      15,
    ],
    [
      'a night after less than 11 h of rest joins the day',
      [
        ['03-02 06:00', '03-02 11:01'],
        ['03-02 22:00', '03-03 02:59'],
      ],
      ['02', '02'],
      2,
    ],
    [
      'a night after 11 h of rest stands alone',
      [
        ['03-02 06:00', '03-02 11:00'],
        ['03-02 22:00', '03-03 03:00'],
      ],
      ['02', '02'],
      0,
    ],
    [
      'an evening that ends at midnight joins the day',
      [
        ['03-02 01:00', '03-02 06:00'],
        ['03-02 19:00', '03-03 00:00'],
      ],
      ['02', '02'],
      2,
    ],
  ])('%s', (_, entries, days, overtime) => {
    const { sheet, type } = onePerson();
    for (const entry of entries) type(...entry);
    expect(sheet.entries.map((entry) => entry.workDate.slice(8))).toEqual(days);
    expect(sum(sheet.entries, 'overtimeSeconds') / HOUR).toBe(overtime);
  });
});

test('only a tapped workday that passes the norm by more than 4 h is marked for review', () => {
  const ana = onePerson();
  [
    '03-02 06:00',
    '03-02 18:00',
    '03-03 06:00',
    '03-03 10:00',
    '03-03 11:00',
    '03-03 19:01',
  ].forEach(ana.tap);
  ana.type('03-05 06:00', '03-05 21:00');
  const marks = () => ana.sheet.entries.map((entry) => entry.overlong);
  expect(marks()).toEqual([false, false, true, false]);
  ana.edit(2, { end: '03-03 17:00' });
  expect(marks()).not.toContain(true);
});

test('counting from the first affected date gives what counting everything gives', () => {
  const minutes = (max) => fc.integer({ min: 1, max: max * 60 }).map((count) => count * 60);
  const gap = fc.oneof(fc.constant(0), minutes(2), minutes(14), minutes(120));
  const length = fc.oneof(minutes(10), fc.constantFrom(23.9 * HOUR, 48 * HOUR));
  const zones = fc.constantFrom(ZONE, 'Pacific/Kiritimati', 'Etc/GMT+12');
  const { terms, company: usual } = onePerson().sheet;
  const setting = fc.record({
    termsFrom: fc.integer({ min: 10, max: 30 }).map((day) => `2026-03-${day}`),
    weekStart: fc.nat(6),
    weeklyOvertimeHours: fc.constantFrom(null, 10, 25),
    autoBreak: fc.constantFrom(null, { afterHours: 4, minutes: 90 }),
  });
  const companies = fc
    .tuple(zones, fc.array(setting, { maxLength: 3 }))
    .map(([timeZone, settings]) =>
      settings.reduce((company, next) => changeCompany(company, next, 0), { ...usual, timeZone }),
    );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(gap, length), { minLength: 5, maxLength: 30 }),
      fc.nat(),
      companies,
      (shape, pick, company) => {
        let time = at('03-01 00:00');
        const all = shape.map(([rest, work], id) => ({
          id,
          start: (time += rest),
          end: (time += Math.round(work)),
          breaks: [],
          source: 'nfc',
          editedBy: null,
        }));
        const added = all[pick % all.length];
        const stored = countEntries(
          all.filter((entry) => entry !== added),
          terms,
          company,
        );
        const loaded = stored.filter((entry) => entry.workDate >= firstDateToLoad(added.start));
        const { entries } = sheetAround(added.start, { company, entries: loaded });
        const recounted = countEntries([...entries, added], terms, company);
        expect([...stored.filter((entry) => !entries.includes(entry)), ...recounted]).toEqual(
          countEntries(all, terms, company),
        );
      },
    ),
    { seed: 7, numRuns: 400 },
  );
});
