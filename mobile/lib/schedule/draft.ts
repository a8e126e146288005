import { groupByPerson, type CellPlace, type IsoDate } from '@tallyshift/core';

export type ByDate<Value> = Record<IsoDate, Value>;

/** By staff id. A row that did not change stays the same object, so it is not drawn again. */
export type Rows<Value> = Record<string, ByDate<Value>>;

export interface SavedCell {
  typeId: string;
  /** The approved leave that wrote it. */
  leaveRequestId?: string;
}

/** A type for a cell, or null to empty it. */
export interface Assignment extends CellPlace {
  typeId: string | null;
}

export interface Unsaved extends Assignment {
  /** What the manager saw in the cell, by which the server notices someone else's change. */
  previousTypeId: string | null;
}

export interface GridDraft {
  changes: Rows<Unsaved>;
  /** The changes as they were before each step. */
  earlier: Rows<Unsaved>[];
}

export const NO_DRAFT: GridDraft = { changes: {}, earlier: [] };

/** Sets a value at each place, or removes the one there if `valueAt` gives none. */
function withCells<Value, Place extends CellPlace>(
  rows: Rows<Value>,
  places: Place[],
  valueAt: (place: Place) => Value | undefined,
): Rows<Value> {
  const changed = { ...rows };
  for (const [staffId, own] of groupByPerson(places)) {
    const row = new Map(Object.entries(rows[staffId] ?? {}));
    for (const place of own) {
      const value = valueAt(place);
      if (value) row.set(place.date, value);
      else row.delete(place.date);
    }
    changed[staffId] = Object.fromEntries(row);
  }
  return changed;
}

export const inRows = (changes: Unsaved[]): Rows<Unsaved> =>
  withCells({}, changes, (change) => change);

export const listChanges = (changes: Rows<Unsaved>) =>
  Object.values(changes).flatMap((row) => Object.values(row));

export const typeShown = (saved: SavedCell | undefined, change: Unsaved | undefined) =>
  (change ?? saved)?.typeId ?? null;

export const typeAt = (
  saved: Rows<SavedCell>,
  changes: Rows<Unsaved>,
  { staffId, date }: CellPlace,
) => typeShown(saved[staffId]?.[date], changes[staffId]?.[date]);

/** One step, however many cells it sets. A step that alters nothing leaves nothing to undo. */
export function withStep(
  { changes, earlier }: GridDraft,
  saved: Rows<SavedCell>,
  assignments: Assignment[],
): GridDraft {
  const altering = assignments.filter((cell) => cell.typeId !== typeAt(saved, changes, cell));
  if (altering.length === 0) return { changes, earlier };
  return {
    earlier: [...earlier, changes],
    changes: withCells(changes, altering, ({ staffId, date, typeId }) => {
      const stored = saved[staffId]?.[date]?.typeId ?? null;
      if (typeId === stored) return undefined;
      // An earlier change hides what was stored since, so the manager has still not seen that.
      const hiding = changes[staffId]?.[date];
      const previousTypeId = hiding && hiding.typeId !== stored ? hiding.previousTypeId : stored;
      return { staffId, date, typeId, previousTypeId };
    }),
  };
}

export const withoutLastStep = ({ changes, earlier }: GridDraft): GridDraft => ({
  changes: earlier.at(-1) ?? changes,
  earlier: earlier.slice(0, -1),
});

/** A step that leaves only these changes. */
export const withOnly = ({ changes, earlier }: GridDraft, kept: Unsaved[]): GridDraft => ({
  earlier: [...earlier, changes],
  changes: inRows(kept),
});

export const afterSaving = (saved: Rows<SavedCell>, changes: Assignment[]) =>
  withCells(saved, changes, ({ typeId }) => (typeId ? { typeId } : undefined));
