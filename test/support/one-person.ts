import {
  addMissedTap,
  byStart,
  deleteEntry,
  editEntry,
  firstTerms,
  instantAt,
  localDate,
  localTime,
  newCompany,
  placeTap,
  toInstant,
  typeEntry,
  USUAL_TERMS,
} from '@tallyshift/core';

export const ZONE = 'America/New_York';

/** `03-02 09:00` or `03-02 09:00:30` of 2026 in New York. Seconds pass through. */
export const at = (when) =>
  typeof when === 'number' ? when : instantAt(`2026-${when.slice(0, 5)}`, when.slice(6), ZONE);

const instant = (when) => when && toInstant(at(when));
const reading = (seconds) => `${localDate(seconds, ZONE).slice(5)} ${localTime(seconds, ZONE)}`;

/** One person's entries, taps and history, kept by the rules of core alone. */
export function onePerson(terms = {}) {
  const sheet = {
    staffId: 'ana',
    company: newCompany('bakery', { timeZone: ZONE, weekStart: 1 }, 'owner', 0),
    terms: firstTerms({ hourlyRate: 20, ...USUAL_TERMS, ...terms }),
    entries: [],
  };
  const log = [];
  const history = [];
  let ids = 0;
  let now = at('12-31 12:00');
  const newId = () => `id-${++ids}`;
  const manager = () => ({ byId: 'manager', at: now });

  function store(update) {
    const replaced = [...update.removedIds, ...update.saved.map((entry) => entry.id)];
    const kept = sheet.entries.filter((entry) => !replaced.includes(entry.id));
    sheet.entries = [...kept, ...update.saved].sort(byStart);
    history.push(...update.history);
    for (const tap of log) tap.spent ||= update.spentTapIds.includes(tap.id);
  }

  function sceneFor(seenAt) {
    const meanwhile = history.filter((line) => line.cause !== 'tap' && line.at >= seenAt);
    const correctedMeanwhile = meanwhile
      .flatMap((line) => [line.before, line.after])
      .filter(Boolean);
    return { sheet, log, correctedMeanwhile };
  }

  const breaksOn = (day, breaks) =>
    breaks.map(([from, to, paid]) => ({
      start: instant(`${day} ${from}`),
      end: instant(`${day} ${to}`),
      paid: paid === 'paid',
    }));

  function arrive(seen) {
    const tap = { id: newId(), via: 'nfc', seenAt: at(seen), arrivedAt: now };
    const author = { at: now, cause: 'tap', byId: null, reason: null };
    const { outcome, spent, update } = placeTap(sceneFor(tap.seenAt), tap, author, newId);
    store(update);
    log.push({ ...tap, reason: outcome.reason, spent });
    return outcome.reason ?? outcome.result;
  }

  return {
    sheet,
    history,
    store,
    setClock: (when) => (now = at(when)),
    /** A tap that was seen then, and arrives at the clock's time. */
    arrive,
    /** A tap that arrives as it is seen. */
    tap: (when) => arrive((now = at(when))),
    addMissed(when) {
      const missed = { id: newId(), staffId: 'ana', at: instant(when), reason: 'Forgot' };
      const { record, update } = addMissedTap(sceneFor(at(when)), missed, manager(), newId);
      store(update);
      log.push(record);
    },
    type(start, end, breaks = []) {
      const id = newId();
      store(
        typeEntry(
          sheet,
          id,
          { start: instant(start), end: instant(end), breaks: breaksOn(start.slice(0, 5), breaks) },
          manager(),
        ),
      );
      return id;
    },
    edit(index, { start, end, breaks }) {
      const entry = sheet.entries[index];
      const times = {
        ...(start && { start: instant(start) }),
        ...(end !== undefined && { end: instant(end) }),
        ...(breaks && { breaks: breaksOn(entry.workDate.slice(5), breaks) }),
      };
      store(editEntry(sheet, entry.id, { ...times, editReason: 'Agreed' }, manager()));
    },
    remove: (index) => store(deleteEntry(sheet, sheet.entries[index].id, 'Mistake', manager())),
    entries: () =>
      sheet.entries.map(({ start, end }) => `${reading(start)} – ${end ? reading(end) : 'open'}`),
  };
}
