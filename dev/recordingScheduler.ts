import type { AlertScheduler, AlertText, Clock, Permission } from '@/src/state/services';

export interface RecordedAlert extends AlertText {
  id: string;
  date: Date;
}

export interface RecordingScheduler extends AlertScheduler {
  getPendingAlerts(): RecordedAlert[];
  getDeliveredAlerts(): RecordedAlert[];
  setPermission(permission: Permission): void;
  simulateTap(): void;
}

/** An in-memory scheduler. Like a phone, it discards an alert that falls due without permission. */
export function createRecordingScheduler(clock: Clock): RecordingScheduler {
  const pendingAlerts = new Map<string, RecordedAlert>();
  const deliveredAlerts: RecordedAlert[] = [];
  const tapListeners = new Set<() => void>();
  let permission: Permission = 'granted';

  function deliverDueAlerts() {
    for (const alert of pendingAlerts.values()) {
      if (alert.date.getTime() > clock.now()) continue;
      pendingAlerts.delete(alert.id);
      if (permission === 'granted') deliveredAlerts.push(alert);
    }
  }

  function getPendingAlerts() {
    deliverDueAlerts();
    return [...pendingAlerts.values()].sort(
      (first, second) => first.date.getTime() - second.date.getTime(),
    );
  }

  return {
    needsAppOpen: false,
    schedule(id, date, text) {
      deliverDueAlerts();
      pendingAlerts.set(id, { id, date, ...text });
      return Promise.resolve();
    },
    cancel(id) {
      deliverDueAlerts();
      pendingAlerts.delete(id);
      return Promise.resolve();
    },
    pending: () => Promise.resolve(getPendingAlerts()),
    dismissDelivered() {
      deliverDueAlerts();
      deliveredAlerts.length = 0;
      return Promise.resolve();
    },
    permission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(),
    onAlertTapped(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    getPendingAlerts,
    getDeliveredAlerts() {
      deliverDueAlerts();
      return [...deliveredAlerts];
    },
    setPermission(nextPermission) {
      deliverDueAlerts();
      permission = nextPermission;
    },
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
}
