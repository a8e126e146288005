import {
  found,
  MINUTE,
  toInstant,
  toSeconds,
  type EntryEdit,
  type TimeEntry,
} from '@tallyshift/core';
import type { FirstName } from './cast';
import type { Story } from './story';

const minutesIn = ({ start }: TimeEntry, minutes: number) =>
  toInstant(toSeconds(start) + minutes * MINUTE);

export function timeChapter({ on, phoneOf }: Story) {
  const { api } = phoneOf('Marcus');

  /** Marcus edits the person's latest entry that is in this state. */
  const correct = (
    offset: number,
    who: FirstName,
    state: 'closed' | 'forgotten',
    edit: (entry: TimeEntry) => EntryEdit,
  ) =>
    on(offset, '11:20', async () => {
      const { items } = await api.listEntries({ staffId: phoneOf(who).id });
      const entry = found(
        items.find((each) => (state === 'closed' ? each.end : each.missingClockOut)),
      );
      await api.editEntry({ id: entry.id, ...edit(entry) });
    });

  correct(-44, 'Yusuf', 'closed', (entry) => ({
    start: minutesIn(entry, -25),
    editReason: 'Unloaded the flour delivery before clocking in',
  }));
  correct(-27, 'Hana', 'forgotten', (entry) => ({
    end: minutesIn(entry, 515),
    editReason: 'Forgot to clock out',
  }));
  correct(-10, 'Tomasz', 'closed', (entry) => ({
    breaks: [{ start: minutesIn(entry, 240), end: minutesIn(entry, 270), paid: true }],
    editReason: 'Watched the ovens through his break',
  }));
  correct(-2, 'Ana', 'closed', (entry) => ({
    breaks: [{ start: minutesIn(entry, 270), end: minutesIn(entry, 345), paid: false }],
    editReason: 'Longer lunch for the dentist',
  }));
  on(-1, '10:05', async () => {
    const ana = phoneOf('Ana').api;
    const { items } = await ana.listEntries();
    const { id, start, end } = found(items.find((entry) => entry.end && !entry.editedBy));
    await ana.askCorrection({
      entryId: id,
      start,
      end: toInstant(toSeconds(found(end)) + 35 * MINUTE),
      note: 'I tapped out, and then stayed to box the wedding order',
    });
  });
  // A delegate's change to his own time goes to the owner for review.
  correct(-1, 'Marcus', 'closed', (entry) => ({
    start: minutesIn(entry, -40),
    editReason: 'Let the oven technician in early',
  }));
}
