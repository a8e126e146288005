import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  copyWeek,
  cycleIn,
  guessCycleLength,
  repeatCycle,
  weeksToCopy,
} from '@/lib/schedule/repeat';
import { march, smallGrid } from './small-grid';

const lettersOf = (letters, minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
const asCycle = (letters) => [...letters].map((letter) => (letter === '.' ? null : letter));
const days = (from, to) => ({ from: march(from), to: march(to) });

test('a copied week lands on the same weekdays, around absences, in one step', () => {
  fc.assert(
    fc.property(
      lettersOf('MMNOVLX..', 31),
      fc.constantFrom(2, 9, 16, 23),
      fc.integer({ min: 9, max: 40 }),
      (before, monday, last) => {
        fc.pre(/[MNOX]/.test(before.slice(monday - 1, monday + 6)));
        const { grid, store, actions, row, undo } = smallGrid({ Ana: before });
        const copy = () =>
          copyWeek(grid, store.getState().changes, days(monday, monday + 6), march(last));
        const expected = [...before].map((letter, index) => {
          const day = index + 1;
          const source = before[monday - 1 + ((day - monday) % 7)];
          const stays =
            day < monday + 7 || day > last || 'VL'.includes(letter) || 'VLX'.includes(source);
          return stays ? letter : source;
        });

        actions.assign(copy());
        expect(row('Ana')).toBe(expected.join(''));
        expect(copy()).toEqual([]);
        undo();
        expect(row('Ana')).toBe(before);
      },
    ),
    { seed: 3 },
  );
});

test('a week of last month fills this month only, and not its locked days', () => {
  const { grid } = smallGrid({ Ana: 'MMMMMMN' }, { firstDay: -12, lockedThrough: march(1) });
  expect(copyWeek(grid, {}, days(-12, -6), march(2))).toEqual([
    { staffId: 'Ana', date: march(2), typeId: 'M' },
  ]);
});

test('a copy replaces nothing that was saved for a day before today', () => {
  const { grid, actions, row } = smallGrid({ Ana: '.MMMM.M.N.NNNNN' }, { today: march(14) });
  actions.assign(copyWeek(grid, {}, days(2, 8), march(15)));
  expect(row('Ana').slice(8, 15)).toBe('NMNNNM.');
});

test('someone with nothing in the copied week keeps their row', () => {
  const { grid } = smallGrid({ Ana: '.LLLLL..NNNNNNN', Bob: '........MMM' });
  expect(copyWeek(grid, {}, days(2, 8), march(31))).toEqual([]);
});

test.each([
  [1, [-12, -5, 2, 9, 16, 23]],
  [0, [-6, 1, 8, 15, 22]],
  [3, [-10, -3, 4, 11, 18]],
])('the weeks on offer start on weekday %i, and have days after them', (weekStart, firsts) => {
  const { grid } = smallGrid({ Ana: '' }, { weekStart });
  expect(weeksToCopy(grid, {}).map(({ from }) => from)).toEqual(firsts.map(march));
});

test('a pattern keeps its rhythm through absences, and leaves earlier days alone', () => {
  fc.assert(
    fc.property(
      lettersOf('MNOVL...', 31),
      lettersOf('MNO.', 1, 14),
      fc.integer({ min: 1, max: 31 }),
      (before, pattern, first) => {
        const { grid, actions, row } = smallGrid({ Ana: before, Bob: before });
        actions.assign(repeatCycle(grid, {}, 'Ana', asCycle(pattern), days(first, 31)));
        const laid = before.slice(0, first - 1) + pattern.repeat(31);
        expect(row('Ana')).toBe(before.replace(/[^VL]/g, (_, index) => laid[index]));
        expect(row('Bob')).toBe(before);
      },
    ),
    { seed: 4 },
  );
});

test.each([
  ['....MMMM....', 8],
  ['MMMMM..MMMMM..', 7],
  ['MM..MMMMM..MMM', 7],
  ['NN....MMNN....MM', 8],
  ['MMVMM..MMMMM..', 7],
  ['MMMMM..NNNNN..', 14],
  ['..............', 7],
])('the days %s repeat every %i', (letters, length) => {
  const { grid } = smallGrid({ Ana: letters });
  expect(guessCycleLength(cycleIn(grid, {}, 'Ana', days(1, letters.length)))).toBe(length);
});
