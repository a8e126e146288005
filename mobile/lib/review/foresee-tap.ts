import {
  byStart,
  countEntries,
  firstTerms,
  isCorrected,
  placeTap,
  readTimes,
  USUAL_TERMS,
  type Company,
  type Entry,
  type EntryTimes,
  type LoggedTap,
  type Seconds,
  type TimeEntry,
} from '@tallyshift/core';

/** An entry of the API as the rules take it. Its taps get ids of their own, which no reply carries. */
export const asRuleEntry = (entry: TimeEntry): Entry => ({
  id: entry.id,
  staffId: entry.staffId,
  ...readTimes(entry),
  source: entry.source,
  editedBy: entry.editedBy,
  editReason: entry.editReason,
  startTap: entry.startVia && { id: `${entry.id} start`, via: entry.startVia },
  endTap: entry.endVia && { id: `${entry.id} end`, via: entry.endVia },
});

function tapsOf(entry: Entry): LoggedTap[] {
  const logged = (mark: Entry['startTap'], seenAt: Seconds | null) =>
    mark && seenAt ? [{ ...mark, seenAt, reason: null, spent: isCorrected(entry) }] : [];
  return [...logged(entry.startTap, entry.start), ...logged(entry.endTap, entry.end)];
}

// Pairing does not depend on pay.
const ANY_TERMS = firstTerms({ ...USUAL_TERMS, hourlyRate: 0 });

/** The entries that a tap at this time would make or change. None if it would not count. */
export function foreseeTap(entries: Entry[], at: Seconds, company: Company): EntryTimes[] {
  let made = 0;
  const { update } = placeTap(
    {
      sheet: {
        staffId: '',
        company,
        terms: ANY_TERMS,
        entries: countEntries(entries, ANY_TERMS, company),
      },
      log: entries.flatMap(tapsOf),
      correctedMeanwhile: [],
    },
    { id: 'missed', via: 'added', seenAt: at, arrivedAt: at },
    { at, cause: 'missed_tap', byId: null, reason: null },
    () => `new ${++made}`,
  );
  return update.history.flatMap(({ after }) => after ?? []).sort(byStart);
}
