import { IANAZone } from 'luxon';
import { utcDate, type IsoDate } from './dates';
import { DAY, MINUTE, toInstant, toSeconds, type Seconds } from './instants';

export const isTimeZone = (zone: string): boolean => IANAZone.isValidZone(zone);

/** A phone knows only the zones of its last system update. These older ones keep the same time. */
const OLDER_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function lookUpOffset(at: Seconds, zone: string) {
  const known = IANAZone.create(zone).isValid ? zone : (OLDER_ZONES[zone] ?? zone);
  return IANAZone.create(known).offset(at * 1000) * MINUTE;
}

// A look-up is slow, so each UTC day's offset is kept. Null marks a day on which the clocks change.
const dayOffsets = new Map<string, Map<number, number | null>>();

function offsetAt(at: Seconds, zone: string): number {
  let offsets = dayOffsets.get(zone);
  if (!offsets) dayOffsets.set(zone, (offsets = new Map()));
  const day = Math.floor(at / DAY);
  if (!offsets.has(day)) {
    const first = lookUpOffset(day * DAY, zone);
    offsets.set(day, first === lookUpOffset((day + 1) * DAY, zone) ? first : null);
  }
  return offsets.get(day) ?? lookUpOffset(at, zone);
}

/** What the zone's clocks show, as the instant at which UTC clocks show the same. */
export const wallClock = (at: Seconds, zone: string): Seconds => at + offsetAt(at, zone);

export const localDate = (at: Seconds, zone: string): IsoDate => utcDate(wallClock(at, zone));

/** `HH:mm` */
export const localTime = (at: Seconds, zone: string): string =>
  toInstant(wallClock(at, zone)).slice(11, 16);

/** A time that the clocks skip moves forward, and one that they repeat is the earlier of the two. */
export function instantAt(date: IsoDate, time: string, zone: string): Seconds {
  const reading = toSeconds(`${date}T${time}Z`);
  const byOldOffset = reading - offsetAt(reading - DAY, zone);
  const byNewOffset = reading - offsetAt(reading + DAY, zone);
  return [byOldOffset, byNewOffset].find((at) => wallClock(at, zone) === reading) ?? byOldOffset;
}
