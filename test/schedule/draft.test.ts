import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterSaving, inRows, listChanges, NO_DRAFT, withStep } from '@/lib/schedule/draft';
import { settleClashes } from '@/lib/schedule/clashes';
import { pressKey } from '@/lib/schedule/grid-keys';
import { packChanges, unpackChanges } from '@/lib/schedule/packed-changes';
import { march, savedRows, smallGrid } from './small-grid';

const anyRow = fc.string({ unit: fc.constantFrom(...'MNVOXL...'), minLength: 31, maxLength: 31 });
const anyRows = fc.record({ Ana: anyRow, Bob: anyRow });
const anySteps = fc.array(
  fc.uniqueArray(
    fc.record({
      staffId: fc.constantFrom('Ana', 'Bob'),
      date: fc.integer({ min: 1, max: 8 }).map(march),
      typeId: fc.constantFrom(...'MNVOX', null),
    }),
    { selector: ({ staffId, date }) => staffId + date },
  ),
);
const anaOn = (day, typeId?) => ({ staffId: 'Ana', date: march(day), typeId });

test('undo walks back through every step that altered something', () => {
  fc.assert(
    fc.property(anyRows, anySteps, (rows, steps) => {
      const { actions, row, undo, changes } = smallGrid(rows);
      const picture = () => row('Ana') + row('Bob');
      const seen = [picture()];
      for (const step of steps) {
        actions.assign(step);
        if (picture() !== seen.at(-1)) seen.push(picture());
      }
      for (const earlier of seen.reverse()) {
        expect(picture()).toBe(earlier);
        undo();
      }
      expect(changes()).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('the draft holds only real and permitted changes, and saving it stores what was shown', () => {
  fc.assert(
    fc.property(anyRows, anySteps, (rows, steps) => {
      const { grid, actions, row, changes } = smallGrid(rows, { lockedThrough: march(1) });
      steps.forEach((step) => actions.assign(step));
      for (const { staffId, date, typeId, previousTypeId } of changes()) {
        const saved = grid.saved[staffId][date];
        expect(previousTypeId).toBe(saved?.typeId ?? null);
        expect([previousTypeId, 'X']).not.toContain(typeId);
        expect(saved?.leaveRequestId).toBeUndefined();
        expect(date).not.toBe(march(1));
      }
      expect(afterSaving(grid.saved, changes())).toEqual(
        savedRows({ Ana: row('Ana'), Bob: row('Bob') }),
      );
    }),
    { seed: 2 },
  );
});

test('a step leaves the rows of other people as the same objects', () => {
  const { actions, store } = smallGrid({ Ana: '', Bob: '' });
  actions.assign([anaOn(2, 'M')]);
  const { Ana } = store.getState().changes;
  actions.assign([{ staffId: 'Bob', date: march(2), typeId: 'N' }]);
  expect(store.getState().changes.Ana).toBe(Ana);
});

test.each([
  ['someone else’s change that the draft hid is still unseen', 'V', 'M'],
  ['the draft’s own save, whose reply was lost, counts as seen', 'N', 'N'],
])('painting a cell again: %s', (_, storedMeanwhile, previousTypeId) => {
  const first = withStep(NO_DRAFT, savedRows({ Ana: 'M' }), [anaOn(1, 'N')]);
  const second = withStep(first, savedRows({ Ana: storedMeanwhile }), [anaOn(1, 'O')]);
  expect(listChanges(second.changes)).toEqual([{ ...anaOn(1, 'O'), previousTypeId }]);
});

test('a cell that cannot be painted says why', () => {
  const { actions, store, explained, changes } = smallGrid(
    { Ana: 'ML' },
    { lockedThrough: march(1), archived: 'Ana' },
  );
  store.setState({ brush: 'N' });
  [1, 2, 3].forEach((day) => actions.press(anaOn(day)));
  expect(explained).toEqual([
    expect.stringContaining('locked'),
    expect.stringContaining('approved leave'),
    'Ana is archived.',
  ]);
  expect(changes()).toEqual([]);
});

test('a block that shrinks as it is dragged is one step, and goes around leave', () => {
  const { actions, store, row, undo, changes } = smallGrid({ Ana: '..L', Bob: '' });
  store.setState({ brush: 'M' });
  const dragTo = actions.startBlock({ row: 1, column: 1 });
  dragTo({ row: 0, column: 9 });
  dragTo({ row: 0, column: 3 });
  expect([row('Ana'), row('Bob')]).toEqual(['.MLM'.padEnd(31, '.'), '.MMM'.padEnd(31, '.')]);
  undo();
  expect(changes()).toEqual([]);
});

test('a draft that is being saved takes no more changes', () => {
  const { actions, store, changes } = smallGrid({ Ana: '' });
  store.setState({ saving: true });
  actions.assign([anaOn(2, 'M')]);
  expect(changes()).toEqual([]);
});

test('keys assign by letter or number, and stop at the edges', () => {
  const open = smallGrid({ Ana: '', Bob: 'NN' });
  open.actions.moveTo({ row: 0, column: 0 });
  const keys = ['ArrowUp', 'm', 'N', '3', 'End', 'o', 'PageDown', 'Home', 'Delete'];
  expect(keys.filter((key) => !pressKey(open, key, false))).toEqual([]);
  expect(['x', '0', '9', 'Tab'].filter((key) => pressKey(open, key, false))).toEqual([]);
  expect([open.row('Ana'), open.row('Bob')]).toEqual([
    `${'MNV'.padEnd(30, '.')}O`,
    '.N'.padEnd(31, '.'),
  ]);
});

test('clashes are settled either way, and approved leave always stands', () => {
  const changes = [1, 2, 3, 4].map((day) => ({ ...anaOn(day, 'M'), previousTypeId: 'O' }));
  const clashes = [
    { mine: changes[0], theirs: { typeId: 'N', leaveRequestId: null } },
    { mine: changes[1], theirs: undefined },
    { mine: changes[2], theirs: { typeId: 'V', leaveRequestId: 'request' } },
  ];
  expect(settleClashes(changes, clashes, 'theirs')).toEqual([changes[3]]);
  expect(settleClashes(changes, clashes, 'mine')).toEqual([
    { ...changes[0], previousTypeId: 'N' },
    { ...changes[1], previousTypeId: null },
    changes[3],
  ]);
});

test('a draft is the same after it was kept on the device', () => {
  fc.assert(
    fc.property(anyRows, anySteps, (rows, steps) => {
      const { actions, changes } = smallGrid(rows);
      for (const step of steps) actions.assign(step);
      const kept = JSON.stringify(packChanges(changes()));
      expect(inRows(unpackChanges(JSON.parse(kept)))).toEqual(inRows(changes()));
    }),
    { seed: 7 },
  );
});
