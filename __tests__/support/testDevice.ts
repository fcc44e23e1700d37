import { createRecordingScheduler } from '@/dev/recordingScheduler';
import type { Session } from '@/src/domain/clock/session';
import type { DataPackage } from '@/src/domain/dataPackage';
import type { BundledData, Services } from '@/src/state/services';
import { bundledPackage } from './bundledData';
import { START_TIME } from './sessions';
import { createTestDatabase } from './testDatabase';

const toBundledData = (data: DataPackage): BundledData => ({
  version: data.version,
  load: async () => data,
});

/** The state that outlives an app launch: database, time, scheduled alerts and clipboard. */
export async function createTestDevice(dataPackage = bundledPackage) {
  let now = START_TIME;
  let idCount = 0;
  let clipboardText: string | null = '';
  const clock = { now: () => now };
  const database = await createTestDatabase();
  const scheduler = createRecordingScheduler(clock);
  const foregroundListeners = new Set<() => void>();
  const recorded = {
    sharedFiles: [] as { fileName: string; text: string }[],
    vibrationCount: 0,
    wakeLockCount: 0,
  };

  const services: Services = {
    clock,
    scheduler,
    data: toBundledData(dataPackage),
    openDatabase: async () => database.sql,
    PdfView: () => null,
    device: {
      appVersion: '1.0.0',
      newId: () => `session-${++idCount}`,
      vibrate: () => void recorded.vibrationCount++,
      onUpdateReady: () => undefined,
      shareCsv: async (fileName, text) => void recorded.sharedFiles.push({ fileName, text }),
      onForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      keepAwake() {
        recorded.wakeLockCount++;
        return () => void recorded.wakeLockCount--;
      },
      async readClipboard() {
        if (clipboardText === null) throw new Error('Clipboard permission denied');
        return clipboardText;
      },
    },
  };

  return {
    services,
    database,
    scheduler,
    recorded,
    setTime: (time: number) => void (now = time),
    addTime: (duration: number) => void (now += duration),
    /** Null makes the clipboard reject. */
    setClipboard: (text: string | null) => void (clipboardText = text),
    installPackage: (data: DataPackage) => void (services.data = toBundledData(data)),
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    getStoredSessions: (): Session[] =>
      database
        .queryRows<{ json: string }>('SELECT json FROM sessions ORDER BY rowid')
        .map(({ json }) => JSON.parse(json)),
    /** As `HH:mm` in UTC. */
    getPendingAlertTimes: () =>
      scheduler.getPendingAlerts().map(({ date }) => date.toISOString().slice(11, 16)),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
