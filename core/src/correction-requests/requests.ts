import { dequal } from 'dequal/lite';
import { manages } from '../accounts/access';
import { toInstant, toSeconds, type Seconds } from '../calendar/instants';
import { found, Refusal } from '../refusal';
import type { Person } from '../team/person';
import { editEntry, typeEntry, type Corrector } from '../time/corrections';
import { showTimes } from '../time/entry-times';
import { NO_UPDATE, type Timesheet } from '../time/timesheet';
import type { CorrectionDecision, CorrectionRequest, NewCorrection } from './api';

type Wish = Pick<CorrectionRequest, 'id' | 'entryId' | 'wanted' | 'note'>;

/** `id` is for the new entry, if the wish is for a missing shift. */
function grant(sheet: Timesheet, { id, entryId, wanted, note }: Wish, corrector: Corrector) {
  const times = { ...wanted, editReason: `On request: ${note}` };
  return entryId
    ? editEntry(sheet, entryId, times, corrector)
    : typeEntry(sheet, id, { ...times, staffId: sheet.staffId }, corrector);
}

function timesNow(sheet: Timesheet, entryId: string | null) {
  const entry = sheet.entries.find(({ id }) => id === entryId);
  return entry ? showTimes(entry) : null;
}

/** The instant that a request's timesheet is loaded around. */
export const earliestStart = ({
  before,
  wanted,
}: Pick<CorrectionRequest, 'before' | 'wanted'>): Seconds =>
  Math.min(toSeconds(wanted.start), toSeconds((before ?? wanted).start));

/** Tries the change at once, so that the person hears now what a manager would be refused later. */
export function askCorrection(
  sheet: Timesheet,
  id: string,
  input: NewCorrection,
  now: Seconds,
): CorrectionRequest {
  const { entryId, start, end, note } = input;
  const before = timesNow(sheet, entryId);
  const wish = {
    id,
    entryId,
    note,
    wanted: { start, end, breaks: input.breaks ?? before?.breaks ?? [] },
  };
  if (dequal(before, wish.wanted))
    throw new Refusal('invalid', { field: 'end', message: 'The entry already has these times.' });
  const { saved } = grant(sheet, wish, { byId: sheet.staffId, at: now });
  return {
    ...wish,
    staffId: sheet.staffId,
    workDate: found(saved.find((entry) => entry.id === (entryId ?? id))).workDate,
    before,
    status: 'pending',
    decidedBy: null,
    decisionNote: null,
    createdAt: toInstant(now),
  };
}

export function decideCorrection(
  sheet: Timesheet,
  request: CorrectionRequest,
  { status, decisionNote }: CorrectionDecision,
  { decider, now, newId }: { decider: Person; now: Seconds; newId: () => string },
) {
  if (status === 'withdrawn' ? decider.id !== request.staffId : !manages(decider, 'time'))
    throw new Refusal('no_access');
  if (request.status !== 'pending')
    throw new Refusal('already_decided', { message: `This request is already ${request.status}.` });
  const decided = { ...request, status, decidedBy: decider.id, decisionNote: decisionNote || null };
  if (status !== 'accepted') return { request: decided, update: NO_UPDATE };

  if (!dequal(timesNow(sheet, request.entryId), request.before)) throw new Refusal('entry_changed');
  const id = request.entryId ?? newId();
  return {
    request: { ...decided, entryId: id },
    update: grant(sheet, { ...request, id }, { byId: decider.id, at: now }),
  };
}
