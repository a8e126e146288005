import type { Notification } from '@tallyshift/core';

export type AlertPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** The device's own alerts, and the moments that it gives the app in the background. */
export interface SystemAlerts {
  permission: () => Promise<AlertPermission>;
  ask: () => Promise<unknown>;
  openSettings?: () => void;
  show: (row: Notification) => Promise<unknown>;
  /** Puts the count on the app's icon. */
  showCount?: (unread: number) => Promise<unknown>;
  /** Also hears of the press that started the app. Gives the function that stops listening. */
  onPress: (listener: (row: Notification) => void) => () => void;
  /** Must be called as the app loads, since the system may start it with no screen. */
  defineBackgroundCheck: (check: () => Promise<void>) => void;
  /** Starts the background checks. */
  start: () => Promise<unknown>;
  /** Ends them, and takes away every alert that still shows. */
  stop: () => Promise<unknown>;
}
