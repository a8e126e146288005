import type { IsoDate } from '../calendar/dates';
import type { Notification } from './api';

/** A piece of a notification's text. Dates and times stay apart, so that each reader can write them its way. */
export type TextPart = Notification['parts'][number];

export const wordsPart = (value: string): TextPart => ({ type: 'words', value });
export const datePart = (value: IsoDate): TextPart => ({ type: 'date', value });
export const timePart = (value: string): TextPart => ({ type: 'time', value });

export const joinParts = (
  parts: TextPart[],
  write: Record<'date' | 'time', (value: string) => string>,
) => parts.map(({ type, value }) => (type === 'words' ? value : write[type](value))).join('');

/** One line for mails and other programs, whose locale is not known: `Tue 3 Mar`, `14:00`. */
export const inEnglish = (parts: TextPart[]) =>
  joinParts(parts, {
    date: (date) => new Date(date).toUTCString().slice(0, 11).replace(/, 0?/, ' '),
    time: (time) => time,
  }).replaceAll('\n', ', ');
