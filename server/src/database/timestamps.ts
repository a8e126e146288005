import { toInstant, toSeconds, type Seconds } from '@tallyshift/core';

/** Written with `toInstant`, and read with `toSeconds`. */
export type Timestamp = string;

export const secondsOrNull = (timestamp: string | null) =>
  timestamp === null ? null : toSeconds(timestamp);

export const instantOrNull = (seconds: Seconds | null) =>
  seconds === null ? null : toInstant(seconds);

/** From PostgreSQL's way of writing a timestamp to the API's. */
export const asInstant = (timestamp: string) => toInstant(toSeconds(timestamp));
