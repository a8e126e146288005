import * as z from '@tallyshift/core/zod';
import { countDays } from '../calendar/dates';
import { toInstant, toSeconds } from '../calendar/instants';
import { LIMITS } from '../limits';

export const idField = z.guid('This is not a valid id.').toLowerCase();

export const idParams = z.object({ id: idField });

// PostgreSQL can store neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

const textField = (missing: string, minLength: 0 | 1, maxLength: number) =>
  z
    .string(missing)
    .trim()
    .overwrite((text) => (VISIBLE.test(text) ? text : ''))
    .min(minLength, missing)
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable character.')
    .meta({ maxLength });

export const nameField = textField('Enter a name.', 1, LIMITS.nameLength);

export const reasonField = textField('Give a reason.', 1, LIMITS.noteLength);

export const noteField = textField('A note is text.', 0, LIMITS.noteLength);

const BAD_WEEKDAY = 'Choose a weekday, from 0 (Sunday) to 6.';
export const weekdayField = z.int(BAD_WEEKDAY).min(0, BAD_WEEKDAY).max(6, BAD_WEEKDAY);

export const workDaysField = z
  .array(weekdayField)
  .min(1, 'Choose at least one day.')
  .max(7, 'Choose at most 7 days.')
  .overwrite((days) => [...new Set(days)].sort())
  .nullable();

/** A yes or no for each module: a person's permissions, or the company's switches. */
export const moduleFlags = z.object({
  time: z.boolean(),
  schedule: z.boolean(),
  leave: z.boolean(),
});

const YEAR_OUT_OF_RANGE = 'Use a date in the years 2000 to 2100.';
const inYearRange = (text: string) =>
  text >= LIMITS.firstDate && text.slice(0, 10) <= LIMITS.lastDate;

export const dateField = z.iso
  .date({ error: 'Enter a real date.', abort: true })
  .refine(inYearRange, YEAR_OUT_OF_RANGE);

const BAD_INSTANT = 'Enter a real date and time.';

/** ISO 8601 may leave out the seconds, and an offset's colon or minutes. The check needs them all. */
const writtenInFull = (instant: string) =>
  instant
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`);

/** Any offset comes in, and UTC in whole seconds comes out. */
export const anyInstantField = z
  .string(BAD_INSTANT)
  .overwrite(writtenInFull)
  .meta({ format: 'date-time' })
  .pipe(z.iso.datetime({ offset: true, error: BAD_INSTANT, abort: true }))
  .transform((text) => toInstant(toSeconds(text)));

export const instantField = anyInstantField.refine(inYearRange, YEAR_OUT_OF_RANGE);

/** A time of day as people type it (`9:00`, `9.00`), read as `HH:mm`. */
export const timeField = z
  .string('Enter a time.')
  .trim()
  .regex(/^([01]?\d|2[0-3])[:.][0-5]\d$/, 'Enter a time, such as 9:00.')
  .transform((text) => text.replace('.', ':').padStart(5, '0'));

export const checkPeriodOf =
  (maxDays: number) =>
  ({ from, to }: { from?: string; to?: string }, context: z.RefinementCtx) => {
    if (!from || !to) return;
    const refuse = (message: string) => context.addIssue({ code: 'custom', path: ['to'], message });
    if (from > to) refuse('The last day cannot be before the first.');
    else if (countDays({ from, to }) > maxDays) refuse(`Choose at most ${maxDays} days.`);
  };

export const checkPeriod = checkPeriodOf(LIMITS.periodDays);

/** Replies are built from checked values, so these only name the format for the API's readers. */
export const shown = {
  id: z.string().meta({ format: 'uuid' }),
  date: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
};
