import type { AlertScheduler } from '@/src/state/services';
import type { RecordingScheduler } from './recordingScheduler';

export type SchedulerMode = 'real' | 'recording' | 'denied';

export interface SwitchableScheduler extends AlertScheduler {
  setMode(mode: SchedulerMode): Promise<void>;
}

/** Delegates to `realScheduler` or to `recorder`, as chosen at run time. */
export function createSwitchableScheduler(
  realScheduler: AlertScheduler,
  recorder: RecordingScheduler,
): SwitchableScheduler {
  let active = realScheduler;
  return {
    needsAppOpen: realScheduler.needsAppOpen,
    schedule: (id, date, text) => active.schedule(id, date, text),
    cancel: (id) => active.cancel(id),
    pending: () => active.pending(),
    dismissDelivered: () => active.dismissDelivered(),
    permission: () => active.permission(),
    requestPermission: () => active.requestPermission(),
    onAlertTapped: (listener) => realScheduler.onAlertTapped(listener),

    async setMode(mode) {
      for (const { id } of await active.pending()) await active.cancel(id);
      recorder.setPermission(mode === 'denied' ? 'denied' : 'granted');
      active = mode === 'real' ? realScheduler : recorder;
    },
  };
}
