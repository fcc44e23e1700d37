import { createStore } from 'zustand/vanilla';
import {
  deletePastSession,
  deletePastSessions,
  loadPastSession,
  loadPastSessions,
  saveSession,
} from '@/src/db/sessions';
import type { Flight, Session } from '@/src/domain/clock/session';
import type { Services } from './services';
import type { Storage } from './storage';

const PAGE_SIZE = 20;

interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** The newest past sessions: as many as have been scrolled to. */
  sessions: Session[];
  hasMore: boolean;
  reload: () => Promise<void>;
  loadMore: () => Promise<void>;
  find: (id: string) => Promise<Session | null>;
  setFlight: (session: Session, flight: Flight) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
  clear: () => Promise<boolean>;
  exportCsv: () => Promise<void>;
}

export function createHistoryStore(
  storage: Storage,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
) {
  return createStore<HistoryState>((set, get) => {
    // `kept` is read inside the database's queue, so that two loads never add the same page.
    const loadAfter = (kept: () => Session[]) =>
      storage
        .read(async (sql) => {
          const page = await loadPastSessions(sql, PAGE_SIZE, kept().at(-1));
          set({
            status: 'ready',
            sessions: [...kept(), ...page],
            hasMore: page.length === PAGE_SIZE,
          });
        })
        .catch(() => set({ status: 'failed' }));

    async function thenShow(saving: Promise<boolean>, change: (sessions: Session[]) => Session[]) {
      const saved = await saving;
      if (saved) set({ sessions: change(get().sessions) });
      return saved;
    }

    return {
      status: 'loading',
      sessions: [],
      hasMore: false,

      reload: () => loadAfter(() => []),

      loadMore: async () => {
        if (get().hasMore) await loadAfter(() => get().sessions);
      },

      find: (id) => storage.read((sql) => loadPastSession(sql, id)),

      setFlight: (session, flight) =>
        thenShow(
          storage.trySave((sql) => saveSession(sql, { ...session, ...flight })),
          (sessions) =>
            sessions.map((one) => (one.id === session.id ? { ...one, ...flight } : one)),
        ),

      remove: (id) =>
        thenShow(
          storage.save((sql) => deletePastSession(sql, id)),
          (sessions) => sessions.filter((session) => session.id !== id),
        ),

      clear: () => thenShow(storage.save(deletePastSessions), () => []),

      exportCsv: async () => {
        // Loaded on demand, which keeps the CSV library out of the web entry bundle.
        const { createHistoryCsv } = await import('./historyCsv');
        const { fileName, text } = await createHistoryCsv(storage, clock.now());
        await device.shareCsv(fileName, text);
      },
    };
  });
}
