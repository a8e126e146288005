import { describe, expect, test } from 'vitest';
import { at, onePerson } from '../../../test/support/one-person';

const refusal = (code, field) =>
  expect.objectContaining({ code, fields: { [field]: expect.any(String) } });

describe('times that are wrong in themselves', () => {
  test.each([
    ['an end at the start', '03-02 09:00', [], 'end'],
    ['more than 48 h', '03-04 09:00:01', [], 'end'],
    ['a break before the start', '03-02 17:00', [['08:59', '09:30']], 'breaks.0.start'],
    ['a break before an open entry', null, [['08:00', '08:30']], 'breaks.0.start'],
    ['a break past the end', '03-02 17:00', [['16:30', '17:01']], 'breaks.0.end'],
    ['a break of no length', '03-02 17:00', [['12:00', '12:00']], 'breaks.0.end'],
    [
      'overlapping breaks',
      '03-02 17:00',
      [
        ['12:00', '12:30'],
        ['12:29', '13:00'],
      ],
      'breaks.1.start',
    ],
    [
      '21 breaks',
      '03-02 17:00',
      Array.from({ length: 21 }, (_, n) => [`12:${10 + n}`, `12:${11 + n}`]),
      'breaks',
    ],
  ])('%s', (_, end, breaks, field) => {
    expect(() => onePerson().type('03-02 09:00', end, breaks)).toThrow(refusal('invalid', field));
  });
});

test('entries may touch but not overlap, when typed or edited', () => {
  const ana = onePerson();
  ana.type('03-02 08:00', '03-02 12:00');
  ana.type('03-02 12:00', '03-04 12:00');
  expect(() => ana.type('03-02 07:00', '03-02 08:01')).toThrow(refusal('entry_overlap', 'end'));
  expect(() => ana.edit(1, { start: '03-02 11:59', end: '03-02 13:00' })).toThrow(
    refusal('entry_overlap', 'start'),
  );
});

test('a running entry keeps the time up to now, and not the future', () => {
  const ana = onePerson();
  ana.tap('03-02 09:00');
  ana.setClock('03-02 13:00');
  expect(() => ana.type('03-02 10:00', '03-02 11:00')).toThrow(refusal('entry_running', 'start'));
  expect(() => ana.type('03-02 14:00', null)).toThrow(refusal('entry_running', 'start'));
  expect(() => ana.type('03-02 07:00', null)).toThrow(refusal('entry_running', 'end'));
  ana.type('03-02 18:00', '03-02 20:00');
  expect(ana.entries()).toHaveLength(2);
});

test('a missing clock-out takes up only its first second', () => {
  const ana = onePerson();
  ana.tap('03-02 09:00');
  ana.setClock('03-03 01:00');
  expect(() => ana.type('03-02 10:00', '03-02 11:00')).toThrow(refusal('entry_running', 'start'));
  ana.setClock('03-03 01:00:01');
  expect(() => ana.type('03-02 08:00', '03-02 11:00')).toThrow(refusal('entry_overlap', 'end'));
  ana.type('03-02 09:00:01', '03-02 11:00');
  expect(ana.sheet.entries[0]).toMatchObject({ workedSeconds: 0, pay: 0n });
});

test('history keeps who, why, before and after, and nothing of a repeat or a mere recount', () => {
  const ana = onePerson();
  const id = ana.type('03-02 13:00', '03-02 18:00');
  ana.type('03-02 06:00', '03-02 12:00');
  ana.edit(1, { end: '03-02 19:00' });
  ana.edit(1, { end: '03-02 19:00' });
  ana.remove(1);
  const until = (end) => ({ start: at('03-02 13:00'), end: at(end), breaks: [] });
  expect(ana.history.filter((line) => line.entryId === id)).toMatchObject([
    { action: 'created', byId: 'manager', before: null, after: until('03-02 18:00') },
    {
      action: 'edited',
      reason: 'Agreed',
      before: until('03-02 18:00'),
      after: until('03-02 19:00'),
    },
    { action: 'deleted', reason: 'Mistake', before: until('03-02 19:00'), after: null },
  ]);
});
