import type { CellPlace } from '@tallyshift/core';
import { createStore } from 'zustand';
import { NO_DRAFT, type GridDraft } from '@/lib/schedule/draft';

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

export const createGridStore = () => createStore<GridState>(() => ({ ...NO_DRAFT, saving: false }));

export type GridStore = ReturnType<typeof createGridStore>;
