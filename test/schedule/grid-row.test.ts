import { restWarnings } from '@tallyshift/core';
import { expect, test } from 'vitest';
import { countOnShift, hoursWithin, shiftsInRow, warningsOn } from '@/lib/schedule/grid-row';
import { march, smallGrid } from './small-grid';

const RUN = 'More than 6 days in a row';

test.each([
  ['NM', 4, { 5: 'No rest after the shift of Mar 4' }],
  ['NM', 0, { 1: 'No rest after the shift of Feb 28' }],
  ['NM', 31, { 31: 'No rest before the shift of Apr 1' }],
  ['NM', 32, {}],
  ['MMMMMMOMMMMMM', 1, {}],
  ['MMMMMMMM', -5, { 1: RUN, 2: RUN }],
  ['MMMMMMM', 31, { 31: RUN }],
])('%s from day %i marks %j', (letters, firstDay, expected) => {
  const { grid } = smallGrid({ Ana: letters }, { firstDay });
  const warnings = restWarnings(shiftsInRow(grid, 'Ana'));
  const marks = grid.dates.flatMap((date, index) =>
    warningsOn(warnings, grid.month, date).map((words) => [index + 1, words]),
  );
  expect(Object.fromEntries(marks)).toEqual(expected);
});

test('totals follow the draft, and leave out breaks, days off and other months', () => {
  const { grid, actions, store } = smallGrid({ Ana: 'MMVN', Bob: '.LN' }, { firstDay: 0 });
  actions.assign([{ staffId: 'Ana', date: march(2), typeId: 'M' }]);
  const { changes } = store.getState();
  expect(hoursWithin(grid.month, shiftsInRow(grid, 'Ana', changes.Ana))).toBe(22.5);
  expect([1, 2, 3, 4].map((day) => countOnShift(grid, changes, march(day)))).toEqual([1, 2, 1, 0]);
});
