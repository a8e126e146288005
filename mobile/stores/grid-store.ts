import type { CellPlace } from '@tallyshift/core';
import { createStore } from 'zustand';
import { inRows, NO_DRAFT, type GridDraft, type Unsaved } from '@/lib/schedule/draft';

export interface GridState extends GridDraft {
  /** The type that a press paints. Null erases, and with no brush a press opens the cell's sheet. */
  brush?: string | null;
  /** The cell that was pressed or moved to last. */
  cursor?: CellPlace;
  /** The cell whose sheet is open. */
  opened?: CellPlace;
  /** The draft is on its way to the server, and must stay as it was sent. */
  saving: boolean;
}

export const createGridStore = (resumed: Unsaved[] = []) =>
  createStore<GridState>(() => ({ ...NO_DRAFT, changes: inRows(resumed), saving: false }));

export type GridStore = ReturnType<typeof createGridStore>;
