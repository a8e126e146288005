import type { Notification } from '@tallyshift/core';
import type { AlertPermission, SystemAlerts } from '../../mobile/lib/notifications/system-alerts';

/** System alerts whose tray a test can read and press. */
export function alertTray(permission: AlertPermission = 'granted') {
  let listener: ((row: Notification) => void) | undefined;
  let unheard: Notification | undefined;

  const tray = {
    permission,
    /** What the user says to the system's question. */
    answer: 'granted' as AlertPermission,
    timesAsked: 0,
    showing: [] as Notification[],
    iconCount: 0,
    checksInBackground: false,
    /** With the app closed, the press waits for it to start. */
    press(row: Notification) {
      if (listener) listener(row);
      else unheard = row;
    },
  };

  const alerts: SystemAlerts = {
    permission: async () => tray.permission,
    async ask() {
      tray.timesAsked += 1;
      tray.permission = tray.answer;
    },
    show: async (row) => tray.showing.push(row),
    showCount: async (unread) => (tray.iconCount = unread),
    onPress(hear) {
      if (unheard) hear(unheard);
      unheard = undefined;
      listener = hear;
      return () => (listener = undefined);
    },
    defineBackgroundCheck() {},
    start: async () => (tray.checksInBackground = true),
    async stop() {
      unheard = undefined;
      Object.assign(tray, { showing: [], iconCount: 0, checksInBackground: false });
    },
  };
  return { alerts, tray };
}
