import { useStore } from 'zustand';
import type { Session } from '@/src/domain/clock/session';
import { statusAt } from '@/src/domain/clock/status';
import { useApp } from '../useApp';

export const useRunningSession = () => useStore(useApp().clock, (state) => state.running);

export const useAutoStoppedSession = () => useStore(useApp().clock, (state) => state.autoStopped);

/** Re-renders when the light changes, not on each tick. */
export const useLight = (session: Session) =>
  useStore(useApp().clock, (state) => statusAt(session, state.time).light);

export function useClockActions() {
  const { clock } = useApp();
  const { stop, setFlight } = clock.getState();
  return { stopClock: () => void stop(), saveFlight: setFlight };
}
