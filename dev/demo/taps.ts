import {
  addDays,
  HOUR,
  instantAt,
  MINUTE,
  toInstant,
  toSeconds,
  type IsoDate,
  type Seconds,
} from '@tallyshift/core';
import { hash } from 'node:crypto';
import type { Colleague } from '../scenario';
import { SHIFTS, type Part } from './cast';
import { FIRST_DAY, type Story } from './story';

const FEWEST_IN_NOW = 3;

/** From 0 to 1, and always the same for the same words. */
const luck = (...words: unknown[]) => hash('md5', words.join(), 'buffer').readUInt16BE() / 0xffff;

function plannedSpan({ shift }: Part, date: IsoDate, zone: string) {
  const { start, end } = SHIFTS[shift];
  return {
    start: instantAt(date, start, zone),
    end: instantAt(end > start ? date : addDays(date, 1), end, zone),
  };
}

/** Around the planned times, now and then with overtime. The driver goes home between rounds. */
function tapTimes(person: Part, date: IsoDate, zone: string): Seconds[] {
  const { start, end } = plannedSpan(person, date, zone);
  const staysOn = luck(person.name, date) < 0.12 ? (0.5 + 1.5 * luck(date)) * HOUR : 0;
  const between = person.shift === 'Rounds' ? [start + 4.5 * HOUR, start + 8.5 * HOUR] : [];
  return [start, ...between, end + staysOn].map((time) =>
    Math.round(time + (luck(person.name, time) * 11 - 8) * MINUTE),
  );
}

export async function tapsChapter({ bakery, staff, now, timeZone, day, on, when, phoneOf }: Story) {
  const recorder = await bakery.addRecorder('Bakehouse door');
  const { api } = bakery.owner;
  const tap = (phone: Colleague, ts: Seconds) =>
    recorder.api.sendTap({ token: bakery.tokenOf(phone, { ts }), seenAt: toInstant(ts) });
  const whoHas = async (kind: 'shift' | 'off', date: IsoDate) => {
    const { items } = await api.listCells({ from: date, to: date });
    return staff.filter(({ id }) =>
      items.some((cell) => cell.staffId === id && cell.kind === kind),
    );
  };

  // Hana forgets to clock out of her first shift from each of these days on.
  const lapses = [day(-30), day(-4)];

  function work(person: Story['staff'][number], date: IsoDate) {
    const { id: staffId, firstName, phone } = person;
    if (!phone) {
      const { start, end } = plannedSpan(person, date, timeZone);
      const entry = { staffId, start: toInstant(start), end: toInstant(end) };
      return when(end + 9 * HOUR, () => phoneOf('Marcus').api.createEntry(entry));
    }
    const times = tapTimes(person, date, timeZone);
    // Ana's next tap is the newcomer's to make, and it should say "Started".
    if (firstName === 'Ana' && times.some((time) => time > now - 2 * MINUTE)) return;
    if (firstName === 'Hana' && lapses[0] && date >= lapses[0]) {
      lapses.shift();
      times.pop();
    }
    for (const time of times) when(time, () => tap(phone, time));
  }

  for (let offset = FIRST_DAY; offset <= 0; offset++) {
    on(offset, '03:00', async () => {
      for (const person of await whoHas('shift', day(offset))) work(person, day(offset));
    });
  }

  // Whatever the hour, a few people are at work: those who have rested came in to help.
  when(now, async () => {
    const { items } = await api.listEntries({ from: day(-1) });
    const recent = items.filter(({ end }) => !end || toSeconds(end) > now - 5 * HOUR);
    const away = await whoHas('off', day(0));
    const helpers = staff
      .filter((person) => person.firstName !== 'Ana' && !away.includes(person))
      .filter(({ id }) => !recent.some((entry) => entry.staffId === id))
      .flatMap(({ phone }) => phone ?? [])
      .slice(0, Math.max(0, FEWEST_IN_NOW - recent.filter(({ end }) => !end).length));
    for (const [index, phone] of helpers.entries())
      await tap(phone, now - (38 + index * 27) * MINUTE);
  });
}
