import { randomBytes, randomUUID } from 'node:crypto';
import { writeToken } from '@tallyshift/core';
import { expect, test } from 'vitest';
import { settableClock } from '../../dev/scenario';
import { watchForCodes } from '../../mobile/lib/recorder/code-watch';

const [companyId, ana, ben] = [randomUUID(), randomUUID(), randomUUID()];
const codeOf = (staffId) =>
  writeToken({ companyId, staffId, nonce: randomBytes(8).toString('hex'), ts: 1_772_460_000 }, () =>
    'ab'.repeat(64),
  );

test('a phone left in view counts once, however often its code renews', () => {
  const clock = settableClock();
  const isNew = watchForCodes(clock.now);
  const counted = Array.from({ length: 300 }, () => {
    clock.advance(1);
    return isNew(codeOf(ana));
  });
  expect(counted.filter(Boolean)).toHaveLength(1);

  clock.advance(4);
  expect(isNew(codeOf(ana))).toBe(true);
});

test('the next person counts at once, and a label on a box never does', () => {
  const isNew = watchForCodes(settableClock().now);
  const inView = [codeOf(ana), codeOf(ben), codeOf(ana), 'FLOUR T65 25KG'];
  expect(inView.map(isNew)).toEqual([true, true, false, false]);
});
