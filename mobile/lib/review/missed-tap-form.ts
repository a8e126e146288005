import {
  dateField,
  HOUR,
  instantAt,
  localDate,
  localTime,
  reasonField,
  RUNNING_LIMIT,
  timeField,
  toSeconds,
  wholeMinute,
  type ReviewItem,
  type Seconds,
} from '@tallyshift/core';
import * as z from '@tallyshift/core/zod';
import { FORGOT_TO_CLOCK_OUT } from '../time/entry-words';
import { asRuleEntry } from './foresee-tap';
import { suggestTap, type WorkHabits } from './suggest-tap';

/** The time and the reason that the form opens with. */
export function proposeTap(
  { kind, at, entry, plannedEnd }: ReviewItem,
  habits: WorkHabits,
  now: Seconds,
) {
  const past = (time: Seconds) => Math.min(time, wholeMinute(now));
  if (!entry) {
    const reason =
      kind === 'held_tap'
        ? 'The tap was held for review'
        : 'The tap was refused after it was saved';
    return { at: past(toSeconds(at)), reason };
  }
  const likely = suggestTap(
    asRuleEntry(entry),
    habits,
    plannedEnd ? toSeconds(plannedEnd) : undefined,
  );
  return {
    at: past(likely),
    reason: likely < toSeconds(entry.start) ? 'Forgot to clock in' : FORGOT_TO_CLOCK_OUT,
  };
}

const moment = z.object({ date: dateField, at: timeField });

/** The proposed time stays exact until it is changed, in a repeated hour too. */
export function typedMoment(typed: z.input<typeof moment>, proposed: Seconds, zone: string) {
  const { data } = moment.safeParse(typed);
  if (!data) return undefined;
  const untouched =
    data.date === localDate(proposed, zone) && data.at === localTime(proposed, zone);
  return untouched ? proposed : instantAt(data.date, data.at, zone);
}

const TOO_LATE = `A tap more than ${RUNNING_LIMIT / HOUR} hours after the start does not end this entry. For a longer shift, edit the entry.`;

export const missedTapSchema = ({ entry }: ReviewItem, proposed: Seconds, zone: string) =>
  moment.extend({ reason: reasonField }).transform(({ reason, ...typed }, context) => {
    const at = typedMoment(typed, proposed, zone) ?? z.NEVER;
    if (entry?.missingClockOut && at - toSeconds(entry.start) > RUNNING_LIMIT) {
      context.addIssue({ code: 'custom', path: ['at'], message: TOO_LATE });
    }
    return { at, reason };
  });
