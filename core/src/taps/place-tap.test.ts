import { describe, expect, test } from 'vitest';
import { onePerson } from '../../../test/support/one-person';

describe('taps as they happen', () => {
  test('a repeat within 60 s is ignored, and does not extend the window', () => {
    const ana = onePerson();
    const taps = ['03-02 09:00:00', '03-02 09:00:30', '03-02 09:01:00', '03-02 09:01:10'];
    expect(taps.map(ana.tap)).toEqual(['started', 'too_soon', 'too_soon', 'ended']);
    expect(ana.entries()).toEqual(['03-02 09:00 – 03-02 09:01']);
  });

  test('the morning after a forgotten tap starts a new entry', () => {
    const ana = onePerson();
    expect(['03-02 09:00', '03-03 09:00', '03-03 17:00'].map(ana.tap)).toEqual([
      'started',
      'started',
      'ended',
    ]);
    expect(ana.entries()).toEqual(['03-02 09:00 – open', '03-03 09:00 – 03-03 17:00']);
  });

  test.each([
    ['03-03 01:00:00', 'ended'],
    ['03-03 01:00:01', 'started'],
  ])('16 h on, at %s, the result is %s', (when, result) => {
    const ana = onePerson();
    ana.tap('03-02 09:00:40');
    expect(ana.tap(when)).toBe(result);
  });

  test('a tap ends a typed entry, unless that would leave it no length', () => {
    const ana = onePerson();
    ana.setClock('03-02 09:00:10');
    ana.type('03-02 09:00', null);
    expect(['03-02 09:00:50', '03-02 09:01:05'].map(ana.tap)).toEqual(['no_length', 'ended']);
  });

  test('a break typed ahead counts only as far as the tap', () => {
    const ana = onePerson();
    ana.tap('03-02 09:00');
    ana.edit(0, {
      breaks: [
        ['12:00', '12:30'],
        ['15:00', '15:15'],
      ],
    });
    ana.tap('03-02 12:10');
    expect(ana.sheet.entries[0]).toMatchObject({
      workedSeconds: 3 * 3600,
      unpaidBreakSeconds: 600,
    });
  });
});

describe('late taps', () => {
  test('a clock-in that arrives after its clock-out completes the same entry', () => {
    const ana = onePerson();
    ana.tap('03-02 17:00');
    const { id } = ana.sheet.entries[0];
    expect(ana.arrive('03-02 09:00')).toBe('started');
    expect(ana.entries()).toEqual(['03-02 09:00 – 03-02 17:00']);
    expect(ana.sheet.entries[0].id).toBe(id);
  });

  test('taps that waited while a manager typed the day are held', () => {
    const ana = onePerson();
    ana.setClock('03-02 18:00');
    ana.type('03-02 09:00', '03-02 17:00');
    expect(['03-02 09:02', '03-02 17:03'].map(ana.arrive)).toEqual([
      'needs_review',
      'needs_review',
    ]);
    expect(ana.entries()).toEqual(['03-02 09:00 – 03-02 17:00']);
  });

  test('a correction more than 16 h away holds nothing', () => {
    const ana = onePerson();
    ana.setClock('03-03 18:00');
    ana.type('03-02 09:00', '03-02 17:00');
    expect(['03-03 09:01', '03-03 17:00'].map(ana.arrive)).toEqual(['started', 'ended']);
  });

  test('the clock-out of a held clock-in starts no night, though a live tap does', () => {
    const ana = onePerson();
    ana.setClock('03-01 12:00');
    ana.type('03-02 09:00', '03-02 17:00');
    ana.setClock('03-02 18:00');
    expect(['03-02 09:02', '03-02 17:03'].map(ana.arrive)).toEqual([
      'needs_review',
      'needs_review',
    ]);
    expect(ana.tap('03-02 22:00')).toBe('started');
  });
});

describe('corrections win', () => {
  test('a tap inside, across or beside a typed entry is held', () => {
    const ana = onePerson();
    ana.setClock('03-01 12:00');
    ana.type('03-02 10:00', '03-02 12:00');
    ana.type('03-04 09:00', null);
    const taps = ['03-02 08:00', '03-02 11:00', '03-02 17:00', '03-04 08:55'];
    expect(taps.map(ana.tap)).toEqual(['started', 'needs_review', 'needs_review', 'needs_review']);
  });

  test.each([
    [
      'edited',
      (ana) => ana.edit(0, { start: '03-10 09:00', end: '03-10 17:00' }),
      ['03-10 09:00 – 03-10 17:00'],
    ],
    ['deleted', (ana) => ana.remove(0), []],
  ])('the taps of an entry that was %s never pair again', (_, correct, left) => {
    const ana = onePerson();
    ['03-04 09:00', '03-04 09:00:20', '03-04 17:00'].forEach(ana.tap);
    correct(ana);
    ['03-02 09:00', '03-02 17:00'].forEach(ana.arrive);
    expect(ana.entries()).toEqual(['03-02 09:00 – 03-02 17:00', ...left]);
  });

  test('a double tap that ends an edited entry counts once, whichever half arrives first', () => {
    const ana = onePerson();
    ana.tap('03-02 09:00');
    ana.edit(0, { breaks: [['12:00', '12:30']] });
    expect([ana.tap('03-02 17:00:30'), ana.arrive('03-02 17:00:05')]).toEqual([
      'ended',
      'too_soon',
    ]);
    expect(ana.entries()).toEqual(['03-02 09:00 – 03-02 17:00']);
  });
});

describe('a missed tap', () => {
  test.each([
    [
      ['03-02 17:00', '03-03 08:58', '03-03 17:00'],
      '03-02 09:00',
      ['03-02 09:00 – 03-02 17:00', '03-03 08:58 – 03-03 17:00'],
    ],
    [
      ['03-02 14:00', '03-03 05:00', '03-03 13:00'],
      '03-02 18:00',
      ['03-02 14:00 – 03-02 18:00', '03-03 05:00 – 03-03 13:00'],
    ],
  ])('pairs %j afresh', (taps, missed, entries) => {
    const ana = onePerson();
    taps.forEach(ana.tap);
    ana.addMissed(missed);
    expect(ana.entries()).toEqual(entries);
    expect(ana.history.at(-1)).toMatchObject({
      cause: 'missed_tap',
      byId: 'manager',
      reason: 'Forgot',
    });
  });

  test.each([
    ['03-02 09:00:30', 'tap_not_counted'],
    ['03-01 10:00', 'tap_not_counted'],
    ['03-02 12:01', 'invalid'],
  ])('at %s, where it cannot count, is refused', (when, code) => {
    const ana = onePerson();
    ana.tap('03-02 09:00');
    ana.setClock('03-02 12:00');
    ana.type('03-01 09:00', '03-01 17:00');
    expect(() => ana.addMissed(when)).toThrow(expect.objectContaining({ code }));
  });
});
