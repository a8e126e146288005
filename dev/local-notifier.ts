import type { Notifier } from '@tallyshift/core';

/**
 * The local channel, which prints what a push service would be handed. The server has stored each row
 * by then, and an open app raises its badge and its alert from that row.
 */
export const localNotifier = (print: (line: string) => void): Notifier => ({
  register: async (staffId) => print(`Notifier: registered ${staffId}`),
  send: async (staffId, kind, refId) => print(`Notifier: ${kind} for ${staffId} (${refId})`),
});
