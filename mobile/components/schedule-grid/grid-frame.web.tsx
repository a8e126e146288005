import { useLayoutEffect, useRef, useState, type CSSProperties } from 'react';
import { sizes } from '@/constants/theme';
import { useMouseAndKeys } from '@/hooks/use-mouse-and-keys';
import { usePalette } from '@/hooks/use-palette';
import { useWideWindow } from '@/hooks/use-wide-window';
import { ROW_HEIGHT } from '@/lib/schedule/grid-layout';
import type { FrameParts } from './frame-parts';

const MOUSE_TARGET = 30;

export const useLeastDayWidth = (): number =>
  useWideWindow() && matchMedia('(pointer: fine)').matches ? MOUSE_TARGET : sizes.target;

/** One box that scrolls both ways, so that a wheel, a trackpad and both scroll bars work. */
export function GridFrame(parts: FrameParts) {
  const { head, body, foot, bodySize, nameWidth, dayWidth, startColumn } = parts;
  const { card } = usePalette();
  const scroller = useRef<HTMLDivElement>(null);
  const { keys, mouse } = useMouseAndKeys(scroller, parts);
  const [left] = useState(startColumn * dayWidth);
  useLayoutEffect(() => void scroller.current?.scrollTo({ left }), [left]);

  const band: CSSProperties = { display: 'flex', width: nameWidth + bodySize.width };
  const pinned: CSSProperties = { position: 'sticky', zIndex: 2, background: card };
  const side = { ...pinned, zIndex: 1, left: 0, width: nameWidth };
  return (
    <div
      ref={scroller}
      role="application"
      aria-label="Month grid"
      onScroll={({ currentTarget: box }) => {
        parts.onTopRow(Math.floor(box.scrollTop / ROW_HEIGHT));
        parts.onLeftColumn(Math.floor(box.scrollLeft / dayWidth));
      }}
      style={SCROLLER}
      {...keys}
    >
      <div style={{ ...band, ...pinned, top: 0 }}>
        <div style={side}>{head.side}</div>
        {head.days}
      </div>
      <div style={band}>
        <div style={side}>{body.side}</div>
        <div style={{ position: 'relative', ...bodySize }} {...mouse}>
          {body.days}
        </div>
      </div>
      <div style={{ ...band, ...pinned, bottom: 0 }}>
        <div style={side}>{foot.side}</div>
        {foot.days}
      </div>
    </div>
  );
}

// The ring around the cursor's cell shows the focus.
const SCROLLER: CSSProperties = {
  overflow: 'auto',
  overscrollBehaviorX: 'contain',
  scrollbarWidth: 'thin',
  userSelect: 'none',
  outline: 'none',
};
