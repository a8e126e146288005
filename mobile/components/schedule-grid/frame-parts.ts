import type { ReactNode } from 'react';
import type { Widths } from '@/lib/schedule/grid-layout';

/** What stays at the left, and the days that scroll past it. */
interface Band {
  side: ReactNode;
  days: ReactNode;
}

export interface FrameParts extends Widths {
  head: Band;
  body: Band;
  foot: Band;
  bodySize: { width: number; height: number };
  startColumn: number;
  onTopRow: (row: number) => void;
  onLeftColumn: (column: number) => void;
}
