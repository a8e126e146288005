import { expect, test } from 'vitest';
import { HOUR, MINUTE, presenceOf, toSeconds, typedEntry } from '../index';

const start = toSeconds('2026-03-02T09:00Z');
const shift = { name: 'Day', date: '2026-03-02', start, end: start + 8 * HOUR, breaks: [] };
const ana = { staffId: 'ana', name: 'Ana', shifts: [shift], entries: [], onLeave: false };

test.for([
  [1, 'due', 0],
  [5, 'due', 0],
  [6, 'late', 6],
] as const)('%i min into a shift, someone is %s and %i min late', ([minutes, status, late]) => {
  const now = start + minutes * MINUTE;
  const lateSeconds = late * MINUTE;
  expect(presenceOf(ana, 'UTC', now + 59)).toMatchObject({ status, lateSeconds });
  const entries = [typedEntry('entry', 'ana', { start: now, end: null, breaks: [] })];
  expect(presenceOf({ ...ana, entries }, 'UTC', now)).toMatchObject({ status: 'in', lateSeconds });
});
