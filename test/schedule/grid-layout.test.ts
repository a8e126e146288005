import { datesIn, monthAround } from '@tallyshift/core';
import { expect, test } from 'vitest';
import { openingColumn } from '@/lib/schedule/grid-layout';

const MARCH = datesIn(monthAround('2026-03-01'));

test.each([
  ['2026-03-15', 7, '2026-03-09'],
  ['2026-03-13', 5.4, '2026-03-09'],
  ['2026-03-15', 5.4, '2026-03-11'],
  ['2026-03-31', 7, '2026-03-25'],
  ['2026-03-15', 31, '2026-03-01'],
  ['2026-01-15', 7, '2026-03-01'],
])('on %s, with %d days in view, March opens at %s', (today, inView, first) => {
  expect(MARCH[openingColumn(MARCH, today, 1, inView)]).toBe(first);
});
