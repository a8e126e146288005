import { termsOn } from '../calendar/dated';
import { HOUR, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import { payFor } from '../reports/money';
import { normSeconds, type DatedTerms, type Terms } from '../team/terms';
import {
  byStart,
  isCorrected,
  unpaidSeconds,
  workedSeconds,
  type CountedEntry,
  type Entry,
} from './entry';
import { workdaysOf, type Workday } from './workdays';

/** A tapped workday that passes the norm by more than this often hides a forgotten tap. */
const PLAUSIBLE_OVERTIME = 4 * HOUR;

const isClosed = (entry: Entry): entry is Entry & { end: Seconds } => entry.end !== null;

function countWorkday({ date, work }: Workday<Entry>, terms: Terms): CountedEntry[] {
  const norm = normSeconds(terms);
  let workedSoFar = 0;
  const counted = work.map((entry) => {
    const worked = workedSeconds(entry);
    workedSoFar += worked;
    const overtime = Math.min(worked, Math.max(0, workedSoFar - norm));
    return {
      ...entry,
      workDate: date,
      workedSeconds: worked,
      overtimeSeconds: overtime,
      unpaidBreakSeconds: unpaidSeconds(entry),
      pay: payFor(worked - overtime, overtime, terms),
      overlong: false,
    };
  });
  const lastTapped = counted.findLast((entry) => !isCorrected(entry));
  if (lastTapped) lastTapped.overlong = workedSoFar > norm + PLAUSIBLE_OVERTIME;
  return counted;
}

const countOpen = (entry: Entry, zone: string): CountedEntry => ({
  ...entry,
  workDate: localDate(entry.start, zone),
  workedSeconds: 0,
  overtimeSeconds: 0,
  unpaidBreakSeconds: 0,
  pay: 0n,
  overlong: false,
});

/** Gives each of one person's entries its workday, hours, overtime and exact pay. */
export const countEntries = (entries: Entry[], terms: DatedTerms[], zone: string): CountedEntry[] =>
  [
    ...workdaysOf(entries.filter(isClosed), zone).flatMap((workday) =>
      countWorkday(workday, termsOn(terms, workday.date)),
    ),
    ...entries.filter((entry) => !isClosed(entry)).map((entry) => countOpen(entry, zone)),
  ].sort(byStart);
