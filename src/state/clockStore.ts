import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '@/src/db/serial';
import { saveSession } from '@/src/db/sessions';
import type { Calculation } from '@/src/domain/calculation';
import {
  advance,
  changeWeather,
  moveStart,
  startSession,
  stopSession,
  type Flight,
  type Session,
  type SessionStart,
} from '@/src/domain/clock/session';
import { startProblem, type StartProblem } from '@/src/domain/clock/startTime';
import { SECOND } from '@/src/domain/time';
import type { Services } from './services';
import type { Storage } from './storage';

/** How often the time seen is stored, so that a set-back shows even across a relaunch. */
const SEEN_SAVE_INTERVAL = 5 * SECOND;

export type Replacement = 'treated-again' | 'wrong-entry';
export type StartFailure = StartProblem | 'not-saved';

interface ClockState {
  running: Session | null;
  /** The latest session, if it auto-stopped during this launch. */
  autoStopped: Session | null;
  deviceTime: number;
  /** The running session's time, which never goes back; without one, the device's. */
  time: number;
  /** Reads the device's time. Settles once anything that follows from it is stored. */
  tick: () => Promise<void>;
  start: (
    start: SessionStart,
    replacing?: Replacement,
  ) => Promise<StartFailure | 'already-running' | null>;
  moveStart: (to: number) => Promise<StartFailure | null>;
  changeWeather: (calculation: Calculation, dataVersion: string) => Promise<boolean>;
  setFlight: (flight: Flight) => Promise<boolean>;
  stop: () => Promise<boolean>;
}

/** A change shows only once it is stored, so the screen never promises what a relaunch would lose. */
export function createClockStore(
  storage: Storage,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
  stored: Session | null,
) {
  const enqueue = createSerialQueue();
  let savedSeenAt = stored?.seenAt ?? 0;

  return createStore<ClockState>((set, get) => {
    /** The running session as of this instant. `time` holds its `seenAt` between changes. */
    function latest(): Session | null {
      const { running, time } = get();
      return running && advance({ ...running, seenAt: time }, clock.now());
    }

    async function commit(sessions: Session[], save = storage.save): Promise<boolean> {
      const saved = await save(async (sql) => {
        for (const session of sessions) await saveSession(sql, session);
      });
      const running = sessions.find(({ stop }) => stop === null) ?? null;
      const newest = sessions.at(-1);
      const autoStopped = newest?.stop?.reason === 'auto-stopped' ? newest : null;
      if (saved) {
        set({
          running,
          autoStopped,
          deviceTime: clock.now(),
          time: running?.seenAt ?? clock.now(),
        });
      }
      return saved;
    }

    const update = (change: (session: Session) => Session, save = storage.save) =>
      enqueue(async () => {
        const session = latest();
        return session !== null && commit([change(session)], save);
      });

    const saveTimeSeen = () =>
      enqueue(async () => {
        const session = latest();
        if (session?.stop) await commit([session]);
        else if (session) await storage.trySave((sql) => saveSession(sql, session));
      });

    return {
      running: stored,
      autoStopped: null,
      deviceTime: clock.now(),
      time: stored?.seenAt ?? clock.now(),

      tick: async () => {
        const session = latest();
        const deviceTime = clock.now();
        const setBack = session?.setBackBy !== get().running?.setBackBy;
        // `running` keeps its identity from tick to tick, so that only the figures redraw.
        set({
          deviceTime,
          time: session?.seenAt ?? deviceTime,
          ...(setBack && { running: session }),
        });
        if (!session) return;
        if (setBack || session.stop || session.seenAt - savedSeenAt >= SEEN_SAVE_INTERVAL) {
          savedSeenAt = session.seenAt;
          await saveTimeSeen();
        }
      },

      start: (start, replacing) =>
        enqueue(async () => {
          const previous = latest();
          if (previous && !previous.stop && !replacing) return 'already-running';
          // A corrected entry is the same treatment, so it keeps the old clock's reckoning of time.
          const continued = replacing === 'wrong-entry' ? previous : null;
          const now = continued?.seenAt ?? clock.now();
          const problem = startProblem(start.appliedAt, now, continued);
          if (problem) return problem;

          const ended = previous
            ? [stopSession(previous, replacing ?? 'stopped', previous.seenAt)]
            : [];
          const session = {
            ...startSession(device.newId(), start, now),
            setBackBy: continued?.setBackBy ?? 0,
            flightNumber: continued?.flightNumber ?? '',
          };
          savedSeenAt = now;
          return (await commit([...ended, session], storage.trySave)) ? null : 'not-saved';
        }),

      moveStart: async (to) => {
        const session = latest();
        const problem = session && startProblem(to, session.seenAt, session);
        if (problem) return problem;
        const saved = await update((now) => moveStart(now, to, now.seenAt), storage.trySave);
        return saved ? null : 'not-saved';
      },

      changeWeather: (calculation, dataVersion) =>
        update((session) =>
          changeWeather(session, { at: session.seenAt, calculation, dataVersion }),
        ),

      setFlight: (flight) => update((session) => ({ ...session, ...flight }), storage.trySave),

      stop: () => update((session) => stopSession(session, 'stopped', session.seenAt)),
    };
  });
}

export type ClockStore = ReturnType<typeof createClockStore>;
