import {
  addDays,
  dateField,
  DAY,
  HOUR,
  instantAt,
  localDate,
  localTime,
  reasonField,
  showTimes,
  timeField,
  timesProblems,
  toSeconds,
  wallClock,
  wholeMinute,
  type Break,
  type EntryTimes,
  type EntryWithPlan,
  type IsoDate,
  type Seconds,
} from '@tallyshift/core';
import * as z from '@tallyshift/core/zod';

const typedTimes = z
  .object({
    date: dateField,
    start: timeField,
    open: z.boolean(),
    end: z.string(),
    /** Null while it follows from the times. */
    endDate: z.string().nullable(),
    breaks: z.array(
      z.object({
        start: timeField,
        end: timeField,
        paid: z.boolean(),
        storedIndex: z.number().nullable(),
      }),
    ),
  })
  .superRefine(({ open, end, endDate }, context) => {
    if (open) return;
    const { error } = z
      .object({ end: timeField, endDate: dateField.nullable() })
      .safeParse({ end, endDate });
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
  });

type TypedTimes = z.output<typeof typedTimes>;

export interface EntryFormValues extends TypedTimes {
  staffId: string;
  editReason: string;
}

/** The instants at which the clocks show this: two in a repeated hour. A stored one keeps its seconds. */
function readingsOf(date: IsoDate, time: string, zone: string, stored?: Seconds | null): Seconds[] {
  if (stored && localDate(stored, zone) === date && localTime(stored, zone) === time)
    return [stored];
  const first = instantAt(date, time, zone);
  const soonAfter = first + 3 * HOUR;
  const second = soonAfter - (wallClock(soonAfter, zone) - wallClock(first, zone));
  return localTime(second, zone) === time ? [first, second] : [first];
}

function placeTimes(typed: TypedTimes, zone: string, stored?: EntryTimes): EntryTimes {
  const start = Math.min(...readingsOf(typed.date, typed.start, zone, stored?.start));
  const dateKept = stored && localDate(stored.start, zone) === typed.date;

  /** The first such time from `after` on, which carries a night shift into the next day. */
  const place = (time: string, after: Seconds, was?: Seconds | null, date?: IsoDate | null) => {
    if (dateKept && !date && was && localTime(was, zone) === time) return was;
    const dates = date ? [date] : [0, 1].map((days) => addDays(localDate(after, zone), days));
    const readings = dates.flatMap((day) => readingsOf(day, time, zone, was));
    return readings.find((at) => at >= wholeMinute(after)) ?? Math.max(...readings);
  };

  const placeBreak = ({ storedIndex, paid, ...pause }: TypedTimes['breaks'][number]): Break => {
    const was = storedIndex === null ? undefined : stored?.breaks[storedIndex];
    const onSecondDay = stored && was && was.start - stored.start >= DAY;
    const from = place(pause.start, onSecondDay ? start + DAY : start, was?.start);
    return { start: from, end: place(pause.end, from, was?.end), paid };
  };

  return {
    start,
    end: typed.open ? null : place(timeField.parse(typed.end), start, stored?.end, typed.endDate),
    breaks: typed.breaks.map(placeBreak),
  };
}

export const blankEntryForm = (date: IsoDate, staffId = '', start = ''): EntryFormValues => ({
  staffId,
  date,
  start,
  open: false,
  end: '',
  endDate: null,
  breaks: [],
  editReason: '',
});

export function filledEntryForm(
  staffId: string,
  { start, end, breaks }: EntryTimes,
  zone: string,
): EntryFormValues {
  const spansADay =
    end !== null && wallClock(end, zone) - wallClock(wholeMinute(start), zone) >= DAY - HOUR;
  return {
    ...blankEntryForm(localDate(start, zone), staffId, localTime(start, zone)),
    open: end === null,
    end: end === null ? '' : localTime(end, zone),
    endDate: spansADay ? localDate(end, zone) : null,
    breaks: breaks.map((pause, storedIndex) => ({
      start: localTime(pause.start, zone),
      end: localTime(pause.end, zone),
      paid: pause.paid,
      storedIndex,
    })),
  };
}

/** What turns an open entry's form into one that ends it. An end that lies ahead is not offered. */
export function plannedEnding({ plannedEnd }: EntryWithPlan, zone: string, now: Seconds) {
  const over = plannedEnd && toSeconds(plannedEnd) <= now;
  return { open: false, end: over ? localTime(toSeconds(plannedEnd), zone) : '' };
}

/** The times as far as they are typed, for the figures that follow the typing. */
export function timesSoFar(
  values: EntryFormValues,
  zone: string,
  stored?: EntryTimes,
): EntryTimes | undefined {
  const breaks = values.breaks.filter((pause) => pause.start && pause.end);
  const { data } = typedTimes.safeParse({ ...values, breaks });
  return data && placeTimes(data, zone, stored);
}

/** Unless told otherwise, a new entry may go without a reason, and an edit may not. */
export const entryFormSchema = (
  zone: string,
  stored?: EntryTimes,
  { needsReason = stored !== undefined } = {},
) =>
  typedTimes
    .safeExtend({
      staffId: z.string().min(1, 'Choose a person.'),
      editReason: z
        .string()
        .transform((text) => (needsReason ? text : text.trim() || undefined))
        .pipe(reasonField.optional()),
    })
    .transform(({ staffId, editReason, ...typed }, context) => {
      const times = placeTimes(typed, zone, stored);
      timesProblems(times).forEach((problem) => context.addIssue({ code: 'custom', ...problem }));
      return { staffId, editReason, times };
    });

export type TypedEntry = z.output<ReturnType<typeof entryFormSchema>>;

/** An edit names only what it changes, so that it cannot undo a tap that came while the form was open. */
export function changedTimes(stored: EntryTimes, times: EntryTimes) {
  const [before, after] = [showTimes(stored), showTimes(times)];
  const listed = ({ breaks }: typeof before) =>
    breaks
      .map((pause) => JSON.stringify(pause))
      .sort()
      .join();
  return {
    ...(after.start !== before.start && { start: after.start }),
    ...(after.end !== before.end && { end: after.end }),
    ...(listed(after) !== listed(before) && { breaks: after.breaks }),
  };
}
