import { dequal } from 'dequal/lite';
import { changeDated, termsOn } from '../calendar/dated';
import { addDays, type IsoDate } from '../calendar/dates';
import { toInstant, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import { LIMITS } from '../limits';
import { found, Refusal } from '../refusal';
import { checkUnlocked, isLocked, lockRefusal } from '../time/lock';
import { payWeekOf } from '../time/pay-rules';
import type { Company, CompanyChange, NewCompany } from './company-api';

/** A call can name no company but the caller's. */
export const ownCompany = (company: Company, id: string) =>
  found(company.id === id ? company : null);

/** A company shows the rules that were set last, even before they take effect. */
export function withPayRules(payRules: Company['payRules']) {
  const { weekStart, weeklyOvertimeHours, autoBreak } = found(payRules.at(-1));
  return { payRules, weekStart, weeklyOvertimeHours, autoBreak };
}

export const newCompany = (
  id: string,
  input: NewCompany,
  ownerId: string,
  now: Seconds,
): Company => ({
  ...input,
  id,
  ownerId,
  ...withPayRules([
    {
      from: LIMITS.firstDate,
      weekStart: input.weekStart,
      weeklyOvertimeHours: null,
      autoBreak: null,
    },
  ]),
  modules: { time: true, schedule: true, leave: true },
  lockedThrough: null,
  hidePayFromDelegates: false,
  hasRecorderPin: false,
  createdAt: toInstant(now),
});

function changePayRules({ payRules }: Company, change: CompanyChange, today: IsoDate) {
  const { weekStart, weeklyOvertimeHours, autoBreak, termsFrom } = change;
  const changed = changeDated(payRules, { weeklyOvertimeHours, autoBreak }, termsFrom, today);
  // A new week start waits for the week's end, and until then sending today's takes it back.
  return changeDated(changed, { weekStart }, termsFrom, addDays(payWeekOf(payRules, today).to, 1));
}

/** These hold for every date, so a change would reach into a locked period. */
const UNDATED_SETTINGS = ['timeZone', 'currency'] as const;

export function changeCompany(company: Company, change: CompanyChange, now: Seconds): Company {
  const { termsFrom, ...settings } = change;
  const today = localDate(now, change.timeZone ?? company.timeZone);
  const modules = { ...company.modules, ...change.modules };
  const changed = {
    ...company,
    ...settings,
    modules,
    ...withPayRules(changePayRules(company, change, today)),
  };

  if (!Object.values(modules).includes(true)) {
    throw new Refusal('invalid', { field: 'modules', message: 'Keep at least one module on.' });
  }
  if (isLocked(changed, today))
    throw new Refusal('invalid', {
      field: 'lockedThrough',
      message: 'Only past days can be locked.',
    });
  // One call may move the lock back and change what that frees, or change first and then lock.
  if (termsFrom && isLocked(company, termsFrom)) checkUnlocked(changed, termsFrom, 'termsFrom');
  const undated = UNDATED_SETTINGS.find((field) => changed[field] !== company[field]);
  if (undated && company.lockedThrough && changed.lockedThrough)
    throw lockRefusal(changed, undated);
  return changed;
}

/** The first date whose stored figures a change of settings outdates, if there is one. */
export function firstDateOutdated(before: Company, after: Company): IsoDate | undefined {
  if (before.timeZone !== after.timeZone) return LIMITS.firstDate;
  const rulesOn = ({ payRules }: Company, date: IsoDate) => ({
    ...termsOn(payRules, date),
    from: date,
  });
  const dates = [...before.payRules, ...after.payRules].map((rules) => rules.from).sort();
  return dates.find((date) => !dequal(rulesOn(before, date), rulesOn(after, date)));
}

export function checkNoneRunning(
  company: Company,
  running: { staffName: string; workDate: IsoDate }[],
) {
  const covered = running.find((entry) => isLocked(company, entry.workDate));
  if (!covered) return;
  const message = `${covered.staffName} has been clocked in since ${covered.workDate}. Lock once that entry has ended.`;
  throw new Refusal('entry_running', { field: 'lockedThrough', message });
}
