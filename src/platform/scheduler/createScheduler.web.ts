import type { AlertScheduler, AlertText, Clock, Permission } from '@/src/state/services';
import { playAlertSound, unlockAudio } from './alertSound.web';

/** A timeout pauses while the device sleeps, so due alerts are also polled at this interval. */
const POLL_INTERVAL_MS = 1000;

interface PendingAlert {
  date: Date;
  text: AlertText;
  timeout: ReturnType<typeof setTimeout>;
}

// Safari on iOS has the Notification API only in an installed web app.
const hasNotificationApi = () => 'Notification' in window;

function getPermission(): Permission {
  if (!hasNotificationApi()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Chromium on Android shows notifications only through a service worker. */
async function showNotification(id: string, { title, body }: AlertText, onClick: () => void) {
  const options = {
    body,
    tag: `${id}:${Date.now()}`,
    icon: '/icon-192.png',
    requireInteraction: true,
  };
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) {
    await registration.showNotification(title, options);
    return;
  }
  new Notification(title, options).addEventListener('click', () => {
    window.focus();
    onClick();
  });
}

export function createScheduler(clock: Clock): AlertScheduler {
  const pendingAlerts = new Map<string, PendingAlert>();
  const tapListeners = new Set<() => void>();
  const emitTap = () => tapListeners.forEach((listener) => listener());

  function removeAlert(id: string) {
    clearTimeout(pendingAlerts.get(id)?.timeout);
    pendingAlerts.delete(id);
  }

  function deliverAlert(id: string, text: AlertText) {
    removeAlert(id);
    if (getPermission() === 'granted') void showNotification(id, text, emitTap);
    playAlertSound();
  }

  setInterval(() => {
    for (const [id, { date, text }] of pendingAlerts) {
      if (date.getTime() <= clock.now()) deliverAlert(id, text);
    }
  }, POLL_INTERVAL_MS);

  // Covers a clock that was restored by a reload, and so had no tap on "Start clock".
  window.addEventListener('click', () => pendingAlerts.size > 0 && unlockAudio(), {
    capture: true,
  });
  // Posted by public/notification-click.js.
  navigator.serviceWorker?.addEventListener('message', (event) => {
    if (event.data === 'notification-click') emitTap();
  });

  return {
    needsAppOpen: true,

    schedule(id, date, text) {
      removeAlert(id);
      // A hidden tab runs an interval only once a minute, but a single timeout within a second.
      const timeout = setTimeout(() => deliverAlert(id, text), date.getTime() - clock.now());
      pendingAlerts.set(id, { date, text, timeout });
      return Promise.resolve();
    },

    cancel: (id) => Promise.resolve(removeAlert(id)),

    pending: () => Promise.resolve([...pendingAlerts].map(([id, { date }]) => ({ id, date }))),

    async dismissDelivered() {
      const registration = await navigator.serviceWorker?.getRegistration();
      if (!registration || !hasNotificationApi()) return;
      for (const notification of await registration.getNotifications()) notification.close();
    },

    permission: () => Promise.resolve(getPermission()),

    async requestPermission() {
      unlockAudio();
      if (hasNotificationApi()) await Notification.requestPermission();
    },

    onAlertTapped(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
