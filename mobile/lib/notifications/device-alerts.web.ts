import type { Notification as InboxRow } from '@tallyshift/core';
import type { SystemAlerts } from './system-alerts';

const CHECK_EVERY_MS = 60_000;
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

const showing = new Set<Notification>();
const listeners = new Set<(row: InboxRow) => void>();
let backgroundCheck: (() => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

export const deviceAlerts: SystemAlerts = {
  async permission() {
    // Android's browsers have the class, but show an alert only through a service worker.
    const supported =
      isSecureContext && 'Notification' in window && !navigator.userAgent.includes('Android');
    return supported ? PERMISSIONS[Notification.permission] : 'unsupported';
  },

  ask: () => Notification.requestPermission(),

  async show(row) {
    const alert = new Notification(row.title, { body: row.text, tag: row.id });
    showing.add(alert);
    alert.onclose = () => showing.delete(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      listeners.forEach((listener) => listener(row));
    };
  },

  onPress(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  defineBackgroundCheck: (check) => (backgroundCheck = check),

  async start() {
    timer ??= setInterval(() => {
      // A check that fails is made up for by the next.
      if (document.hidden) backgroundCheck?.().catch(() => undefined);
    }, CHECK_EVERY_MS);
  },

  async stop() {
    clearInterval(timer);
    timer = undefined;
    showing.forEach((alert) => alert.close());
  },
};
