import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, onePerson } from '../../../test/support/one-person';
import { HOUR, isCorrected, overlap, Refusal, tapIdsOf } from '..';

// Gaps crowd around the two edges that matter: 60 s and 16 h.
const gap = fc.oneof(
  fc.integer({ min: 0, max: 130 }),
  fc.integer({ min: 0, max: 20 * HOUR }),
  fc.integer({ min: 16 * HOUR - 90, max: 16 * HOUR + 90 }),
);

const tapTimes = fc.array(gap, { minLength: 2, maxLength: 14 }).map((gaps) => {
  let time = at('03-06 06:00');
  return gaps.map((seconds) => (time += seconds));
});

const inAnyOrder = tapTimes.chain((times) =>
  fc.shuffledSubarray(times, { minLength: times.length }),
);

/** The plain toggle, for taps in time order. */
function toggled(times) {
  const entries = [];
  let lastCounted = -Infinity;
  for (const time of times.toSorted((a, b) => a - b)) {
    if (time - lastCounted <= 60) continue;
    lastCounted = time;
    const last = entries.at(-1);
    if (last?.end === null && time - last.start <= 16 * HOUR) last.end = time - (time % 60);
    else entries.push({ start: time - (time % 60), end: null });
  }
  return entries;
}

const spansOf = ({ sheet }) => sheet.entries.map(({ start, end }) => ({ start, end }));

test('any order and any repetition of the same taps gives the entries of time order', () => {
  fc.assert(
    fc.property(inAnyOrder, fc.array(fc.nat()), (times, repeats) => {
      const ana = onePerson();
      [...times, ...repeats.map((pick) => times[pick % times.length])].forEach(ana.arrive);
      expect(spansOf(ana)).toEqual(toggled(times));
      expect(new Set(ana.sheet.entries.map((entry) => entry.id)).size).toBe(
        ana.sheet.entries.length,
      );
    }),
    { seed: 11, numRuns: 1500 },
  );
});

test('all 720 orders of six taps give the same three entries', () => {
  const orders = (items) =>
    items.length
      ? items.flatMap((item, index) =>
          orders(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
        )
      : [[]];
  const times = [
    '03-02 09:00',
    '03-02 12:00',
    '03-02 12:30',
    '03-02 17:00',
    '03-03 08:00',
    '03-03 16:00',
  ].map(at);
  const results = orders(times).map((order) => {
    const ana = onePerson();
    order.forEach(ana.arrive);
    return spansOf(ana);
  });
  expect(results).toEqual(Array(720).fill(toggled(times)));
});

test('among corrections, taps never overlap an entry, count twice or change a closed correction', () => {
  const correction = fc.option(
    fc.tuple(fc.constantFrom('edit', 'reopen', 'remove'), fc.nat(), gap),
    { freq: 2 },
  );
  fc.assert(
    fc.property(
      inAnyOrder,
      fc.infiniteStream(correction),
      fc.boolean(),
      (times, corrections, live) => {
        const ana = onePerson();
        const fixed = () =>
          ana.sheet.entries
            .filter((entry) => isCorrected(entry) && entry.end !== null)
            .map(({ id, start, end }) => ({ id, start, end }));
        for (const time of times) {
          const before = fixed();
          (live ? ana.tap : ana.arrive)(time);
          expect(fixed()).toEqual(expect.arrayContaining(before));

          const { entries } = ana.sheet;
          expect(entries.slice(1).some((entry, index) => overlap(entry, entries[index]))).toBe(
            false,
          );
          expect(entries.every(({ start, end }) => end === null || end > start)).toBe(true);
          const tapIds = entries.flatMap(tapIdsOf);
          expect(new Set(tapIds).size).toBe(tapIds.length);

          const [kind, pick, length] = corrections.next().value ?? [];
          if (!kind || entries.length === 0) continue;
          const index = pick % entries.length;
          try {
            if (kind === 'remove') ana.remove(index);
            else ana.edit(index, { end: kind === 'edit' ? entries[index].start + length : null });
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
          }
        }
      },
    ),
    { seed: 12, numRuns: 600 },
  );
});
