import { useEffect } from 'react';
import { useStore } from 'zustand';
import { stateAdvice, stateName } from '@/constants/clock';
import { statusAt } from '@/src/domain/clock/status';
import type { ClockStore } from '@/src/state/clockStore';
import { useApp } from '../useApp';

type ClockState = ReturnType<ClockStore['getState']>;

const getStatus = ({ running, time }: ClockState) => running && statusAt(running, time);

/** Returns the running clock's state as a sentence, and vibrates when its light changes. */
export function useStateAnnouncement(): string | null {
  const { clock, services } = useApp();

  useEffect(
    () =>
      clock.subscribe((state, previous) => {
        const isSameSession = state.running?.id === previous.running?.id;
        const hasLightChanged = getStatus(state)?.light !== getStatus(previous)?.light;
        if (isSameSession && hasLightChanged) services.device.vibrate();
      }),
    [clock, services],
  );

  return useStore(clock, (state) => {
    const status = getStatus(state);
    return status && `${stateName(status)}. ${stateAdvice(status)}`;
  });
}
