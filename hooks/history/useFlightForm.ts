import { useState } from 'react';
import { formatDigits } from '@/constants/format/times';
import { TAKE_OFF_PROBLEMS } from '@/constants/history';
import type { Flight, Session } from '@/src/domain/clock/session';
import { resolveTakeOff } from '@/src/domain/clock/startTime';
import { useApp } from '../useApp';
import { useSettings } from '../useSettings';
import { useNonReentrantAction } from '../useNonReentrantAction';

/** Resolves to whether `flight` was stored. */
export type SaveFlight = (flight: Flight) => Promise<boolean>;

export function useFlightForm(session: Session, saveFlight: SaveFlight, onClose: () => void) {
  const { clock } = useApp().services;
  const { timeZone } = useSettings();
  const initialTakeOffText =
    session.takeOffAt === null ? '' : formatDigits(session.takeOffAt, timeZone);
  const [flightNumber, setFlightNumber] = useState(session.flightNumber);
  const [takeOffText, setTakeOffText] = useState(initialTakeOffText);
  const [error, setError] = useState<string | null>(null);

  const submitFlight = useNonReentrantAction(async () => {
    // Unedited text is not parsed again: a local time can be ambiguous when daylight saving ends.
    const { at, problem } =
      takeOffText === initialTakeOffText
        ? { at: session.takeOffAt, problem: null }
        : resolveTakeOff(takeOffText, timeZone, session, clock.now() + session.setBackBy);
    if (problem) {
      setError(TAKE_OFF_PROBLEMS[problem]);
      return;
    }
    const isSaved = await saveFlight({ flightNumber: flightNumber.trim(), takeOffAt: at });
    if (isSaved) onClose();
    else setError(TAKE_OFF_PROBLEMS['not-saved']);
  });

  function changeTakeOffText(text: string) {
    setTakeOffText(text);
    setError(null);
  }

  return { flightNumber, setFlightNumber, takeOffText, changeTakeOffText, error, submitFlight };
}
