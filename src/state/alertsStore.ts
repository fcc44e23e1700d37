import { createStore } from 'zustand/vanilla';
import { formatAlertText, TEST_ALERT_TEXT } from '@/constants/alerts';
import { savePreferences } from '@/src/db/preferences';
import { createSerialQueue } from '@/src/db/serial';
import { planAlerts } from '@/src/domain/clock/alertPlan';
import { SECOND } from '@/src/domain/time';
import type { ClockStore } from './clockStore';
import { matchAlerts, TEST_ALERT_ID, type ExpectedAlert } from './matchAlerts';
import type { Permission, Services } from './services';
import type { SettingsStore } from './settingsStore';
import type { Storage } from './storage';

const TEST_ALERT_DELAY = 3 * SECOND;

export type Delivery = Permission | 'failed';

interface AlertsState {
  /** Null until the device has been asked. */
  delivery: Delivery | null;
  bannerSeen: boolean;
  /** Makes the device's alerts match the running session. */
  sync: () => Promise<void>;
  /** Prompts if the device still allows it. Nothing should wait on the answer. */
  askPermission: () => Promise<void>;
  sendTest: () => Promise<Delivery>;
  dismissBanner: () => void;
}

export function createAlertsStore(
  storage: Storage,
  { scheduler, clock }: Pick<Services, 'scheduler' | 'clock'>,
  stores: { clock: ClockStore; settings: SettingsStore },
  bannerSeen: boolean,
) {
  const enqueue = createSerialQueue();

  function getExpectedAlerts(): ExpectedAlert[] {
    const { running } = stores.clock.getState();
    const { alertMode, timeZone } = stores.settings.getState().settings;
    if (!running) return [];
    return planAlerts(running, alertMode, clock.now()).map((alert) => ({
      ...alert,
      text: formatAlertText(alert, running.calculation.treatment, timeZone),
    }));
  }

  async function deliveryAfter(scheduled: boolean): Promise<Delivery> {
    const permission = await scheduler.permission().catch(() => 'failed' as const);
    return permission === 'granted' && !scheduled ? 'failed' : permission;
  }

  return createStore<AlertsState>((set, get) => {
    function setBannerSeen(seen: boolean) {
      if (seen === get().bannerSeen) return;
      set({ bannerSeen: seen });
      void storage.trySave((sql) => savePreferences(sql, { alertsBannerSeen: seen }));
    }

    return {
      delivery: null,
      bannerSeen,

      // Scheduled with or without permission: it may be granted while the app is closed.
      sync: () =>
        enqueue(async () => {
          const delivery = await deliveryAfter(
            await matchAlerts(scheduler, clock, getExpectedAlerts()),
          );
          set({ delivery });
          // If alerts are lost again, that is news again.
          if (delivery === 'granted') setBannerSeen(false);
        }),

      askPermission: async () => {
        await scheduler.requestPermission().catch(() => undefined);
        await get().sync();
      },

      sendTest: async () => {
        await get().askPermission();
        const date = new Date(clock.now() + TEST_ALERT_DELAY);
        const [sent] = await Promise.allSettled([
          scheduler.schedule(TEST_ALERT_ID, date, TEST_ALERT_TEXT),
        ]);
        return deliveryAfter(sent.status === 'fulfilled');
      },

      dismissBanner: () => setBannerSeen(true),
    };
  });
}
