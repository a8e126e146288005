import { termsOn } from '../calendar/dated';
import type { IsoDate } from '../calendar/dates';
import { HOUR, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import { payFor } from '../reports/money';
import { normSeconds, type DatedTerms, type Terms } from '../team/terms';
import { byStart, isCorrected, unpaidSeconds, type CountedEntry, type Entry } from './entry';
import { autoBreakSeconds, payWeekOf, type CountingRules, type PayRules } from './pay-rules';
import { workdaysOf, type Workday } from './workdays';

/** A tapped workday that passes the norm by more than this often hides a forgotten tap. */
const PLAUSIBLE_OVERTIME = 4 * HOUR;

type ClosedEntry = Entry & { end: Seconds };

const isClosed = (entry: Entry): entry is ClosedEntry => entry.end !== null;

/** The regular time that a week has used so far. */
interface Week {
  from: IsoDate;
  regularSeconds: number;
}

/** The part of some seconds that does not fit into what is left. */
const beyond = (left: number, seconds: number) => Math.max(0, seconds - Math.max(0, left));

function countWorkday(
  { date, stretches }: Workday<ClosedEntry>,
  terms: Terms,
  rules: PayRules,
  week: Week,
): CountedEntry[] {
  const norm = normSeconds(terms);
  const weeklyLimit = Math.round((rules.weeklyOvertimeHours ?? Infinity) * HOUR);
  let workedSoFar = 0;

  function count(entry: ClosedEntry, gapSeconds: number): CountedEntry {
    const length = entry.end - entry.start;
    const unpaid =
      entry.breaks.length > 0 ? unpaidSeconds(entry) : autoBreakSeconds(rules, length, gapSeconds);
    const worked = length - unpaid;
    const dailyOvertime = beyond(norm - workedSoFar, worked);
    const overtime =
      dailyOvertime + beyond(weeklyLimit - week.regularSeconds, worked - dailyOvertime);
    workedSoFar += worked;
    week.regularSeconds += worked - overtime;
    // Not a spread, which is ten times slower where it adds fields.
    return Object.assign({}, entry, {
      workDate: date,
      workedSeconds: worked,
      overtimeSeconds: overtime,
      unpaidBreakSeconds: unpaid,
      pay: payFor(worked - overtime, overtime, terms),
      overlong: false,
    });
  }

  const counted = stretches.flatMap(({ work, gapSeconds }) =>
    work.map((entry) => count(entry, gapSeconds)),
  );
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
export function countEntries(
  entries: Entry[],
  terms: DatedTerms[],
  { timeZone, payRules }: CountingRules,
): CountedEntry[] {
  let week: Week | undefined;
  const closed = workdaysOf(entries.filter(isClosed), timeZone).flatMap((workday) => {
    const { from } = payWeekOf(payRules, workday.date);
    if (week?.from !== from) week = { from, regularSeconds: 0 };
    return countWorkday(
      workday,
      termsOn(terms, workday.date),
      termsOn(payRules, workday.date),
      week,
    );
  });
  const open = entries
    .filter((entry) => !isClosed(entry))
    .map((entry) => countOpen(entry, timeZone));
  return [...closed, ...open].sort(byStart);
}
