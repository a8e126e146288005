import { expect, test } from 'vitest';
import { CallFailure, explainFailure } from '@/lib/api/failure';

const titleOf = (message: string) =>
  explainFailure(new CallFailure(409, { code: 'overlap', message })).title.replace(/\s/g, ' ');

test.each([
  ['It starts at 17:05 on 2026-03-02.', 'It starts at 5:05 PM on Mar 2, 2026.'],
  ['Leave from 2026-12-30 to 2027-01-02.', 'Leave from Dec 30, 2026 to Jan 2, 2027.'],
  ['Early 06:00 and Temp 2026-99-99 are names.', 'Early 06:00 and Temp 2026-99-99 are names.'],
])('the refusal %j is shown as %j', (message, shown) => expect(titleOf(message)).toBe(shown));

test.each([
  [0, 'offline', true],
  [409, 'overlap', false],
  [503, 'unavailable', true],
  [503, 'no_mail', false],
])('after %d %s, Retry is offered: %s', (status, code, retry) =>
  expect(explainFailure(new CallFailure(status, { code, message: '' }))).toMatchObject({ retry }),
);
