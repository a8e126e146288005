/** An instant, as whole seconds since 1970 UTC. */
export type Seconds = number;

export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86_400;

export const toSeconds = (instant: string): Seconds => Math.floor(Date.parse(instant) / 1000);

export const toInstant = (seconds: Seconds): string =>
  `${new Date(seconds * 1000).toISOString().slice(0, -5)}Z`;

export const wholeMinute = (seconds: Seconds): Seconds => Math.floor(seconds / MINUTE) * MINUTE;

/** Hours to 2 decimals, half up. A hundredth of an hour is 36 seconds. */
export const toHours = (seconds: number): number => Math.floor((seconds + 18) / 36) / 100;
