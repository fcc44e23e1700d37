import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { floorToMinute } from '@/src/domain/time';
import type { ClockStore } from '@/src/state/clockStore';
import { useApp } from '../useApp';

const skipSubscription = () => () => undefined;

/** Subscribes to the one-second tick only while the enclosing screen is focused. */
function useTick(selector: (state: ReturnType<ClockStore['getState']>) => number): number {
  const { clock } = useApp();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? clock.subscribe : skipSubscription, () =>
    selector(clock.getState()),
  );
}

/** The running session's time, which is monotonic. Without a session, the device time. */
export const useSessionTime = () => useTick((state) => state.time);

export const useSessionMinute = () => useTick((state) => floorToMinute(state.time));

export const useDeviceMinute = () => useTick((state) => floorToMinute(state.deviceTime));
