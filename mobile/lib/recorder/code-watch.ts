import { readToken } from '@tallyshift/core';

/** Longer than a camera takes to find its focus again. */
const OUT_OF_VIEW_MS = 3_000;

/**
 * A camera reads a code many times a second, and the phone renews it as well. Gives a test that
 * passes a person's code once each time it comes into view, and no other QR code at all.
 */
export function watchForCodes(nowMs: () => number): (text: string) => boolean {
  const lastInView = new Map<string, number>();
  return (text) => {
    const staffId = readToken(text)?.staffId;
    if (!staffId) return false;
    const away = nowMs() - (lastInView.get(staffId) ?? -Infinity);
    lastInView.set(staffId, nowMs());
    return away > OUT_OF_VIEW_MS;
  };
}
