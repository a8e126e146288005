import type { IsoDate } from '../calendar/dates';
import { DAY, HOUR, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import { byStart } from './entry';

const STRETCH_GAP = 2 * HOUR;
const NIGHT_REST = 11 * HOUR;

interface Span {
  start: Seconds;
  end: Seconds;
}

interface Stretch<Work> extends Span {
  work: Work[];
  gapSeconds: number;
}

export interface Workday<Work> {
  date: IsoDate;
  end: Seconds;
  stretches: Stretch<Work>[];
}

function stretchesOf<Work extends Span>(spans: Work[]): Stretch<Work>[] {
  const stretches: Stretch<Work>[] = [];
  for (const span of [...spans].sort(byStart)) {
    const last = stretches.at(-1);
    if (last && span.start - last.end < STRETCH_GAP && span.start - last.start < DAY) {
      last.work.push(span);
      last.gapSeconds += span.start - last.end;
      last.end = span.end;
    } else {
      stretches.push({ start: span.start, end: span.end, work: [span], gapSeconds: 0 });
    }
  }
  return stretches;
}

/** Groups one person's work into the days that overtime is counted on. Nothing splits at midnight. */
export function workdaysOf<Work extends Span>(spans: Work[], zone: string): Workday<Work>[] {
  const workdays: Workday<Work>[] = [];
  for (const stretch of stretchesOf(spans)) {
    const date = localDate(stretch.start, zone);
    const passesMidnight = localDate(stretch.end - 1, zone) > date;
    const last = workdays.at(-1);
    // Two nights can start on one date, at 00:02 and at 23:56, and are still two workdays.
    if (last?.date === date && !(passesMidnight && stretch.start - last.end >= NIGHT_REST)) {
      last.stretches.push(stretch);
      last.end = stretch.end;
    } else {
      workdays.push({ date, end: stretch.end, stretches: [stretch] });
    }
  }
  return workdays;
}
