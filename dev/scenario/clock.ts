export type SettableClock = ReturnType<typeof settableClock>;

/** Stands still until it is moved. It starts on Monday 2 March 2026, at 08:00 in New York. */
export function settableClock(start = '2026-03-02T13:00:00Z') {
  let milliseconds = Date.parse(start);
  return {
    now: () => milliseconds,
    seconds: () => Math.floor(milliseconds / 1000),
    set(instant: string) {
      milliseconds = Date.parse(instant);
    },
    reset() {
      milliseconds = Date.parse(start);
    },
    advance(seconds: number) {
      milliseconds += seconds * 1000;
    },
  };
}
