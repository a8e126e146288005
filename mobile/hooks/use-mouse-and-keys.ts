import { cellId } from '@tallyshift/core';
import { useRef, type HTMLAttributes, type MouseEvent, type RefObject } from 'react';
import { useStore } from 'zustand';
import { pressKey } from '@/lib/schedule/grid-keys';
import {
  clampTo,
  FOOT_HEIGHT,
  HEAD_HEIGHT,
  ROW_HEIGHT,
  spotAt,
  type Spot,
  type Widths,
} from '@/lib/schedule/grid-layout';
import { useOpenGrid } from './use-open-grid';

type Handlers = HTMLAttributes<HTMLDivElement>;

/** In a browser: `keys` go on the grid's scrolling box, and `mouse` on the box of its cells. */
export function useMouseAndKeys(
  scroller: RefObject<HTMLDivElement | null>,
  { nameWidth, dayWidth }: Widths,
) {
  const open = useOpenGrid();
  const { actions, store } = open;
  const cursor = useStore(store, (state) => state.cursor);
  const drag = useRef<{ at: Spot; paintTo: (to: Spot) => void }>(null);

  const cursorSpot = () => actions.spotOf(store.getState().cursor);

  function revealCursor(box: HTMLDivElement) {
    const spot = cursorSpot();
    if (!spot) return;
    const [x, y] = [spot.column * dayWidth, spot.row * ROW_HEIGHT];
    const width = box.clientWidth - nameWidth;
    const height = box.clientHeight - HEAD_HEIGHT - FOOT_HEIGHT;
    box.scrollTo({
      left: clampTo(box.scrollLeft, x + dayWidth - width, x),
      top: clampTo(box.scrollTop, y + ROW_HEIGHT - height, y),
    });
  }

  function spotUnder({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    return spotAt(clientX - left, clientY - top, dayWidth);
  }

  // The focus stays on the box, since a cell that scrolls out of view is unmounted.
  const keys: Handlers = {
    tabIndex: 0,
    'aria-activedescendant': cursor && actions.spotOf(cursor) && cellId(cursor),
    onFocus({ target, currentTarget: box }) {
      if (target === box && !cursorSpot())
        actions.moveTo(
          spotAt(box.scrollLeft + dayWidth / 2, box.scrollTop + ROW_HEIGHT / 2, dayWidth),
        );
    },
    // Tab has brought the focus here, and the ring that shows it may have been scrolled away.
    onKeyUp({ key, target, currentTarget: box }) {
      if (key === 'Tab' && target === box) revealCursor(box);
    },
    onKeyDown(event) {
      const { key, shiftKey, ctrlKey, metaKey, altKey, target, currentTarget } = event;
      if (target !== currentTarget || ctrlKey || metaKey || altKey) return;
      if (!pressKey(open, key, shiftKey)) return;
      event.preventDefault();
      revealCursor(currentTarget);
    },
  };

  const mouse: Handlers = {
    // Passed on, not prevented: a browser that saw no focus by mouse rings the sheet's first button.
    onFocus: () => scroller.current?.focus(),
    onMouseDown(event) {
      if (event.button !== 0) return;
      const at = spotUnder(event);
      const paintTo = actions.startBlock((event.shiftKey && cursorSpot()) || at);
      if (event.shiftKey) paintTo(at);
      else if (!cursorSpot()) actions.moveTo(at);
      drag.current = { at, paintTo };
      addEventListener('mouseup', () => (drag.current = null), { once: true });
    },
    onMouseMove(event) {
      const at = spotUnder(event);
      const last = drag.current;
      if (!last || (last.at.row === at.row && last.at.column === at.column)) return;
      drag.current = { ...last, at };
      last.paintTo(at);
    },
  };

  return { keys, mouse };
}
