import { HOUR, toInstant, toSeconds } from '../calendar/instants';
import { LIMITS } from '../limits';
import type { EntryTimes } from './entry';

interface Times<Instant> {
  start: Instant;
  end: Instant | null;
  breaks: { start: Instant; end: Instant; paid: boolean }[];
}

const converter =
  <From, To>(convert: (instant: From) => To) =>
  ({ start, end, breaks }: Times<From>): Times<To> => ({
    start: convert(start),
    end: end === null ? null : convert(end),
    breaks: breaks.map((pause) => ({
      start: convert(pause.start),
      end: convert(pause.end),
      paid: pause.paid,
    })),
  });

/** From the API's instants to seconds. */
export const readTimes = converter(toSeconds);

/** From seconds to the API's instants. */
export const showTimes = converter(toInstant);

export const TOO_MANY_BREAKS = `An entry can have at most ${LIMITS.breaksPerEntry} breaks.`;

/** What is wrong with these times in themselves, each beside the field to mend. */
export function timesProblems({ start, end, breaks }: EntryTimes) {
  const latestEnd = start + LIMITS.entryHours * HOUR;
  const problem = (message: string, ...path: (string | number)[]) => [{ path, message }];
  if (end !== null && end <= start) return problem('The end must be after the start.', 'end');
  if (end !== null && end > latestEnd) {
    return problem(`An entry can be at most ${LIMITS.entryHours} hours long.`, 'end');
  }
  if (breaks.length > LIMITS.breaksPerEntry) return problem(TOO_MANY_BREAKS, 'breaks');
  return breaks.flatMap((pause, index) => {
    const beside = (field: string, message: string) => problem(message, 'breaks', index, field);
    if (pause.end <= pause.start) return beside('end', 'A break must end after it starts.');
    if (pause.start < start) return beside('start', 'A break must lie inside the entry.');
    if (pause.end > (end ?? latestEnd)) return beside('end', 'A break must lie inside the entry.');
    const clashes = breaks
      .slice(0, index)
      .some((other) => other.start < pause.end && pause.start < other.end);
    return clashes ? beside('start', 'Breaks cannot overlap.') : [];
  });
}
