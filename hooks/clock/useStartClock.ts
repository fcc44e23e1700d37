import { router } from 'expo-router';
import { useState } from 'react';
import type { Calculation } from '@/src/domain/calculation';
import { createProvenance } from '@/src/domain/clock/provenance';
import type { Replacement } from '@/src/state/clockStore';
import { useApp } from '../useApp';
import { useDataSet } from '../useSettings';
import type { SubmitStartTime } from './useStartTimeField';

/** The steps from "Start HOT Clock" to a running clock. `onClose` is called when they end. */
export function useStartClock(calculation: Calculation, onClose: () => void) {
  const { clock, alerts, reference, services } = useApp();
  const { edition } = useDataSet();
  // A snapshot: the session that this flow creates must not count as one to replace.
  const [previousSession, setPreviousSession] = useState(() => clock.getState().running);
  const [replacement, setReplacement] = useState<Replacement>();

  const startClock: SubmitStartTime = async (appliedAt) => {
    // Browsers show the prompt only during the tap. It is not awaited, as it may never be answered.
    void alerts.getState().askPermission();
    const provenance = createProvenance(edition, reference.version, services.clock.now());
    const failure = await clock
      .getState()
      .start({ appliedAt, provenance, calculation }, replacement);
    if (failure === 'already-running') {
      setPreviousSession(clock.getState().running);
      return null;
    }
    if (failure === null) {
      onClose();
      router.navigate('/clock');
    }
    return failure;
  };

  function openWeatherChange() {
    onClose();
    router.navigate({ pathname: '/weather-change', params: { source: 'calculator' } });
  }

  return {
    needsReplacementReason: previousSession !== null && replacement === undefined,
    correctedSession: replacement === 'wrong-entry' ? previousSession : null,
    setReplacement,
    openWeatherChange,
    startClock,
  };
}
