import { useState } from 'react';
import { useApp } from '@/hooks/useApp';
import { saveSession } from '@/src/db/sessions';
import type { OffsetClock } from './offsetClock';
import type { RecordedAlert, RecordingScheduler } from './recordingScheduler';
import { createSampleSessions } from './sampleHistory';
import type { SchedulerMode, SwitchableScheduler } from './switchableScheduler';

export interface DevServices {
  clock: OffsetClock;
  scheduler: SwitchableScheduler;
  recorder: RecordingScheduler;
}

export function useDevControls({ clock, scheduler, recorder }: DevServices) {
  const app = useApp();
  const [offset, setOffset] = useState(clock.getOffset);
  const [schedulerMode, setSchedulerMode] = useState<SchedulerMode>('real');
  const [sampleCount, setSampleCount] = useState(0);
  const [alertLog, setAlertLog] = useState<Record<string, RecordedAlert[]>>({});

  async function refreshApp() {
    await app.clock.getState().tick();
    await app.alerts.getState().sync();
    setAlertLog({ Delivered: recorder.getDeliveredAlerts(), Pending: recorder.getPendingAlerts() });
  }

  async function changeOffset(nextOffset: number) {
    clock.setOffset(nextOffset);
    setOffset(nextOffset);
    await refreshApp();
  }

  async function changeSchedulerMode(mode: SchedulerMode) {
    setSchedulerMode(mode);
    await scheduler.setMode(mode);
    await refreshApp();
  }

  async function loadSampleHistory(count: number) {
    const sessions = createSampleSessions(app.reference, count, clock.now());
    const isSaved = await app.storage.save(async (sql) => {
      for (const session of sessions) await saveSession(sql, session);
    });
    await app.history.getState().reload();
    if (isSaved) setSampleCount(count);
  }

  return {
    offset,
    schedulerMode,
    sampleCount,
    alertLog,
    refreshApp,
    changeOffset,
    changeSchedulerMode,
    loadSampleHistory,
  };
}
