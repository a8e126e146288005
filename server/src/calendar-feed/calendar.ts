import {
  feedEvents,
  type Cell,
  type Member,
  type ScheduleTypes,
  type Seconds,
} from '@tallyshift/core';
import ical from 'ical-generator';

const REFRESH_SECONDS = 3600;

const asDate = (at: Seconds) => new Date(at * 1000);

// The library does not escape the calendar's name, and no title needs a control character.
const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, ' ');

export const writeCalendar = (member: Member, cells: Cell[], types: ScheduleTypes, now: Seconds) =>
  ical({
    name: oneLine(member.company.name),
    prodId: { company: 'Tallyshift', product: 'Schedule' },
    ttl: REFRESH_SECONDS,
    events: feedEvents(member, cells, types).map(({ id, title, allDay, start, end }) => ({
      id,
      allDay,
      summary: oneLine(title),
      start: asDate(start),
      end: asDate(end),
      stamp: asDate(now),
    })),
  }).toString();
